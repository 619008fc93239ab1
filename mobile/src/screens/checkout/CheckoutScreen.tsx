import type { StaticScreenProps } from '@react-navigation/native';
import type { Stay } from '@zaure/domain/stays';
import type { ReactElement } from 'react';
import { useListingQuery } from '../../api/listings';
import { CheckoutForm } from '../../components/checkout/CheckoutForm';
import { QueryFallback } from '../../components/common/QueryFallback';
import { SkeletonBlock, SkeletonGroup, SkeletonRow } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';

type CheckoutScreenProps = StaticScreenProps<{
  listingId: string;
  stay: Stay;
  guestCount?: number;
}>;

function CheckoutSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonBlock className="h-[76px] rounded-card" />
      <SkeletonBlock className="h-36 rounded-card" />
      <SkeletonBlock className="h-32 rounded-card" />
      <SkeletonRow />
      <SkeletonRow />
    </SkeletonGroup>
  );
}

/** Shows a quote. The booking and its hold are created when the tenant presses Pay. */
export function CheckoutScreen({ route }: CheckoutScreenProps): ReactElement {
  const { listingId, stay, guestCount = 1 } = route.params;
  const listingQuery = useListingQuery(listingId);

  return (
    <>
      <StackHeader title="Confirm and pay" />
      {listingQuery.data ? (
        <CheckoutForm
          listing={listingQuery.data}
          initialStay={stay}
          initialGuestCount={guestCount}
        />
      ) : (
        <QueryFallback query={listingQuery} skeleton={<CheckoutSkeleton />} />
      )}
    </>
  );
}
