import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useRentalRequestQuery } from '../../api/rentalRequests';
import { QueryFallback } from '../../components/common/QueryFallback';
import { SkeletonBlock, SkeletonGroup, SkeletonRow } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';
import { OwnerRequestView } from '../../components/rentalRequests/OwnerRequestView';
import { TenantRequestView } from '../../components/rentalRequests/TenantRequestView';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { hasErrorCode } from '../../lib/errors';
import { useCurrentUser } from '../../stores/sessionStore';

function RentalRequestSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonBlock className="h-6 w-32 rounded-full" />
      <SkeletonBlock className="h-6 w-3/4 rounded-full" />
      <SkeletonBlock className="h-5 w-1/2 rounded-full" />
      <SkeletonRow />
      <SkeletonBlock className="h-72 rounded-card" />
    </SkeletonGroup>
  );
}

export function RentalRequestScreen({
  route,
}: StaticScreenProps<{ rentalRequestId: string }>): ReactElement {
  const user = useCurrentUser();
  const requestQuery = useRentalRequestQuery(route.params.rentalRequestId);
  useRefetchOnFocus(requestQuery);

  // The cache can still hold a request that the server has since hidden.
  const isHidden = hasErrorCode(requestQuery.error, 'not_found');
  const rentalRequest = isHidden ? undefined : requestQuery.data;
  const isOwnRequest = user !== undefined && rentalRequest?.tenant.id === user.id;
  const RequestView = isOwnRequest ? TenantRequestView : OwnerRequestView;

  return (
    <>
      <StackHeader title={isOwnRequest ? 'Your request' : 'Rental request'} />
      {rentalRequest ? (
        <RequestView key={rentalRequest.id} rentalRequest={rentalRequest} />
      ) : (
        <QueryFallback query={requestQuery} skeleton={<RentalRequestSkeleton />} />
      )}
    </>
  );
}
