import {
  SEGMENTS_BY_BOOKING_ROLE,
  type BookingRole,
  type BookingSegment,
} from '@zaure/domain/bookings';
import { formatDateRange } from '@zaure/domain/calendarDates';
import type { TicketBooking } from '@zaure/domain/support';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useBookingsQuery } from '../../api/bookings';
import { listLoadedItems } from '../../api/pagination';
import { useActiveRole } from '../../stores/preferencesStore';
import { OfflineHint } from '../common/OfflineHint';
import { OptionRow } from '../common/OptionRow';
import { SelectField } from '../common/SelectField';
import { Sheet } from '../common/Sheet';
import { ShowMoreButton } from '../common/ShowMoreButton';
import { SkeletonGroup, SkeletonRow } from '../common/Skeletons';
import { TextButton } from '../common/TextButton';

interface BookingFieldProps {
  selectedBooking: TicketBooking | undefined;
  onSelect(booking: TicketBooking | undefined): void;
}

interface BookingOptionsProps extends BookingFieldProps {
  viewerRole: BookingRole;
  segment: BookingSegment;
}

function BookingOptions({
  viewerRole,
  segment,
  selectedBooking,
  onSelect,
}: BookingOptionsProps): ReactElement {
  const bookingsQuery = useBookingsQuery(viewerRole, segment);
  const bookings = bookingsQuery.data && listLoadedItems(bookingsQuery.data);

  if (bookingsQuery.isLoading) {
    return (
      <SkeletonGroup className="py-3">
        <SkeletonRow />
      </SkeletonGroup>
    );
  }
  if (!bookings) {
    const label = `Load your ${segment} bookings`;
    return <TextButton icon="refresh" label={label} onPress={bookingsQuery.refetch} />;
  }
  return (
    <>
      {bookings.map((booking) => (
        <OptionRow
          key={booking.id}
          title={booking.listing.title}
          subtitle={`${booking.reference} · ${formatDateRange(booking)}`}
          isSelected={booking.id === selectedBooking?.id}
          onSelect={() => onSelect(booking)}
        />
      ))}
      <ShowMoreButton query={bookingsQuery} />
    </>
  );
}

/** Chooses one of the user's bookings in the active mode, or none. */
export function BookingField({ selectedBooking, onSelect }: BookingFieldProps): ReactElement {
  const viewerRole = useActiveRole();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleSelect(booking: TicketBooking | undefined): void {
    setIsSheetOpen(false);
    onSelect(booking);
  }

  return (
    <>
      <SelectField
        label="Booking (optional)"
        icon="calendar-outline"
        placeholder="Choose a booking"
        valueText={selectedBooking?.listing.title}
        hint={selectedBooking && formatDateRange(selectedBooking)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isFullHeight
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Which booking?">
        <View role="radiogroup" aria-label="Booking" className="gap-2">
          <OptionRow
            title="Not about a booking"
            isSelected={!selectedBooking}
            onSelect={() => handleSelect(undefined)}
          />
          {SEGMENTS_BY_BOOKING_ROLE[viewerRole].map((segment) => (
            <BookingOptions
              key={segment}
              viewerRole={viewerRole}
              segment={segment}
              selectedBooking={selectedBooking}
              onSelect={handleSelect}
            />
          ))}
        </View>
        <OfflineHint action="see all your bookings" />
      </Sheet>
    </>
  );
}
