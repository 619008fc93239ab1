import type { StaticScreenProps } from '@react-navigation/native';
import type { Stay } from '@zaure/domain/stays';
import type { ReactElement } from 'react';
import { useListingQuery } from '../../api/listings';
import { CheckoutForm } from '../../components/checkout/CheckoutForm';
import { QueryFallback } from '../../components/common/QueryFallback';
import { CardListSkeleton } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';

type CheckoutScreenProps = StaticScreenProps<{
  listingId: string;
  stay: Stay;
  guestCount?: number;
}>;

/** Only quotes. The booking and its hold are created by Pay. */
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
        <QueryFallback query={listingQuery} skeleton={<CardListSkeleton />} />
      )}
    </>
  );
}
