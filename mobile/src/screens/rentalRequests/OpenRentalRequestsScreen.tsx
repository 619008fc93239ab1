import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useOpenRentalRequestsQuery } from '../../api/rentalRequests';
import { EmptyView } from '../../components/common/EmptyView';
import { PagedList } from '../../components/common/PagedList';
import { CardListSkeleton } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';
import { AreaChips } from '../../components/rentalRequests/AreaChips';
import { OpenRequestCard } from '../../components/rentalRequests/OpenRequestCard';

export function OpenRentalRequestsScreen({
  route,
}: StaticScreenProps<{ locationId?: number } | undefined>): ReactElement {
  const [locationId, setLocationId] = useState(route.params?.locationId);
  const requestsQuery = useOpenRentalRequestsQuery(locationId);

  const emptyView = locationId ? (
    <EmptyView
      icon="megaphone"
      title="No requests in this area"
      message="Nobody is looking here right now. Try a nearby LGA."
      action={{ label: 'Show all areas', onPress: () => setLocationId(undefined) }}
    />
  ) : (
    <EmptyView
      icon="megaphone"
      title="No open requests"
      message="When tenants post what they are looking for, you can respond here."
    />
  );

  return (
    <>
      <StackHeader title="Rental requests" />
      <AreaChips selectedId={locationId} onChange={setLocationId} />
      <PagedList
        key={locationId}
        query={requestsQuery}
        skeleton={<CardListSkeleton />}
        emptyView={emptyView}
        renderItem={(rentalRequest) => <OpenRequestCard rentalRequest={rentalRequest} />}
      />
    </>
  );
}
