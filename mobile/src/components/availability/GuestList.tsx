import type { BookingSummary } from '@zaure/domain/bookings';
import { useState, type ReactElement } from 'react';
import { BookingStatusBadge } from '../bookings/BookingStatusBadge';
import { TextButton } from '../common/TextButton';
import { GuestRow } from '../ownerBookings/GuestRow';

// A hotel can have hundreds of bookings in a month, and this list is not virtualized.
const PAGE_SIZE = 10;

interface GuestListProps {
  bookings: BookingSummary[];
  onOpenBooking(bookingId: string): void;
}

export function GuestList({ bookings, onOpenBooking }: GuestListProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <>
      {bookings.slice(0, visibleCount).map((booking) => (
        <GuestRow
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
