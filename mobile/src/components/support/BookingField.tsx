import {
  SEGMENTS_BY_BOOKING_ROLE,
  type BookingRole,
  type BookingSegment,
} from '@zaure/domain/bookings';
import { formatDateRange } from '@zaure/domain/calendarDates';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useBookingQuery, useBookingsQuery } from '../../api/bookings';
import { listLoadedItems } from '../../api/pagination';
import { useActiveRole } from '../../stores/preferencesStore';
import { OfflineHint } from '../common/OfflineHint';
import { OptionRow } from '../common/OptionRow';
import { SelectField } from '../common/SelectField';
import { Sheet } from '../common/Sheet';
import { ShowMoreButton } from '../common/ShowMoreButton';
import { SkeletonGroup, SkeletonRow } from '../common/Skeletons';
import { TextButton } from '../common/TextButton';

const FIELD_PROPS = {
  label: 'Booking (optional)',
  icon: 'calendar-outline',
  placeholder: 'Choose a booking',
} as const;

interface BookingFieldProps {
  bookingId: string | null;
  onSelect(bookingId: string | null): void;
}

interface BookingOptionsProps extends BookingFieldProps {
  viewerRole: BookingRole;
  segment: BookingSegment;
}

function BookingOptions({
  viewerRole,
  segment,
  bookingId,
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
          isSelected={booking.id === bookingId}
          onSelect={() => onSelect(booking.id)}
        />
      ))}
      <ShowMoreButton query={bookingsQuery} />
    </>
  );
}

interface SelectedBookingFieldProps {
  bookingId: string;
  onPress(): void;
}

function SelectedBookingField({ bookingId, onPress }: SelectedBookingFieldProps): ReactElement {
  const booking = useBookingQuery(bookingId).data;

  return (
    <SelectField
      {...FIELD_PROPS}
      valueText={booking?.listing.title ?? 'Your booking'}
      hint={booking && formatDateRange(booking)}
      onPress={onPress}
    />
  );
}

/** Chooses one of the user's bookings in the active mode, or none. */
export function BookingField({ bookingId, onSelect }: BookingFieldProps): ReactElement {
  const viewerRole = useActiveRole();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);

  function handleSelect(selectedId: string | null): void {
    setIsSheetOpen(false);
    onSelect(selectedId);
  }

  return (
    <>
      {bookingId ? (
        <SelectedBookingField bookingId={bookingId} onPress={openSheet} />
      ) : (
        <SelectField {...FIELD_PROPS} valueText={undefined} onPress={openSheet} />
      )}
      <Sheet
        isFullHeight
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Which booking?">
        <View role="radiogroup" aria-label="Booking" className="gap-2">
          <OptionRow
            title="Not about a booking"
            isSelected={!bookingId}
            onSelect={() => handleSelect(null)}
          />
          {SEGMENTS_BY_BOOKING_ROLE[viewerRole].map((segment) => (
            <BookingOptions
              key={segment}
              viewerRole={viewerRole}
              segment={segment}
              bookingId={bookingId}
              onSelect={handleSelect}
            />
          ))}
        </View>
        <OfflineHint action="see all your bookings" />
      </Sheet>
    </>
  );
}
