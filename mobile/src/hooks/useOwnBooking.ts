import { calculateQuote, type Booking } from '@zaure/domain/bookings';
import type { Listing } from '@zaure/domain/listings';
import { useBookingsQuery } from '../api/bookings';
import { listLoadedItems } from '../api/pagination';
import type { StayChoice } from './useStayChoice';

/** The viewer's booking that makes the selection unavailable or, with no selection, their hold. */
export function useOwnBooking(
  listing: Listing,
  { selection, isTaken }: StayChoice
): Booking | undefined {
  const bookingsQuery = useBookingsQuery('tenant', 'upcoming');
  const bookings = listLoadedItems(bookingsQuery.data).filter(
    ({ listingId }) => listingId === listing.id
  );
  const { startDate, periodCount = listing.minPeriodCount } = selection;
  if (!startDate) return bookings.find(({ status }) => status === 'pending_payment');
  if (!isTaken) return undefined;

  const { endDate } = calculateQuote(listing, { startDate, periodCount });
  return bookings.find((booking) => booking.startDate < endDate && startDate < booking.endDate);
}
