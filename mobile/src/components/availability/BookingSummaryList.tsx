import type { BookingSummary } from '@zaure/domain/bookings';
import { useState, type ReactElement } from 'react';
import { BookingStatusBadge } from '../bookings/BookingStatusBadge';
import { TextButton } from '../common/TextButton';
import { BookingSummaryRow } from '../ownerBookings/BookingSummaryRow';

// A hotel can have hundreds of bookings in a month, and this list is not virtualized.
const PAGE_SIZE = 10;

interface BookingSummaryListProps {
  bookings: BookingSummary[];
  onOpenBooking(bookingId: string): void;
}

export function BookingSummaryList({
  bookings,
  onOpenBooking,
}: BookingSummaryListProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <>
      {bookings.slice(0, visibleCount).map((booking) => (
        <BookingSummaryRow
          key={booking.id}
          booking={booking}
          trailing={<BookingStatusBadge booking={booking} />}
          onOpenBooking={onOpenBooking}
        />
      ))}
      {bookings.length > visibleCount && (
        <TextButton
          label="Show more guests"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
