import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useBookingQuery } from '../../api/bookings';
import { BookingContent } from '../../components/bookings/BookingContent';
import { QueryFallback } from '../../components/common/QueryFallback';
import { SkeletonBlock, SkeletonGroup, SkeletonRow } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

function BookingSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonBlock className="h-[60px] w-[60px] self-center rounded-full" />
      <SkeletonBlock className="h-6 w-1/2 self-center rounded-full" />
      <SkeletonBlock className="h-52 rounded-card" />
      <SkeletonRow />
      <SkeletonRow />
    </SkeletonGroup>
  );
}

/** Serves the tenant and the owner. An unpaid booking opens with its payment sheet. */
export function BookingOverviewScreen({
  route,
}: StaticScreenProps<{ bookingId: string }>): ReactElement {
  const { bookingId } = route.params;
  const bookingQuery = useBookingQuery(bookingId);
  useRefetchOnFocus(bookingQuery);

  if (bookingQuery.data === undefined) {
    return (
      <>
        <StackHeader title="Booking" />
        <QueryFallback query={bookingQuery} skeleton={<BookingSkeleton />} />
      </>
    );
  }
  return (
    <BookingContent key={bookingId} booking={bookingQuery.data} onRefresh={bookingQuery.refetch} />
  );
}
