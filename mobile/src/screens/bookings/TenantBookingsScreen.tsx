import type { Booking } from '@zaure/domain/bookings';
import { useState, type ReactElement } from 'react';
import { useBookingsQuery } from '../../api/bookings';
import { BOOKING_SEGMENT_LABELS } from '../../components/bookings/bookingLabels';
import { BookingListItem } from '../../components/bookings/BookingListItem';
import { BookingListSkeleton } from '../../components/bookings/BookingListSkeleton';
import { TenantNextAction } from '../../components/bookings/TenantNextAction';
import { EmptyView, type EmptyViewProps } from '../../components/common/EmptyView';
import { SegmentedList } from '../../components/common/SegmentedList';
import { SignedOutView } from '../../components/common/SignedOutView';
import { TabHeader } from '../../components/common/TabHeader';
import { TenantInspectionsCard } from '../../components/inspections/TenantInspectionsCard';
import { useSearchAction } from '../../hooks/useSearchAction';
import { useIsSignedIn } from '../../stores/sessionStore';

const SEGMENTS = ['upcoming', 'past'] as const;
type TenantSegment = (typeof SEGMENTS)[number];

const EMPTY_STATES: Record<TenantSegment, EmptyViewProps> = {
  upcoming: {
    icon: 'calendar',
    title: 'No upcoming bookings',
    message: 'When you book a place, its dates and address show here.',
  },
  past: {
    icon: 'time',
    title: 'No past bookings',
    message: 'Finished and cancelled stays show here.',
  },
};

function TenantBookingList(): ReactElement {
  const [segment, setSegment] = useState<TenantSegment>('upcoming');
  const bookingsQuery = useBookingsQuery('tenant', segment);
  const searchAction = useSearchAction('Find a place');

  return (
    <SegmentedList<Booking, TenantSegment>
      segments={{
        label: 'Bookings to show',
        options: SEGMENTS,
        optionLabels: BOOKING_SEGMENT_LABELS,
        value: segment,
        onChange: setSegment,
      }}
      query={bookingsQuery}
      skeleton={<BookingListSkeleton />}
      header={segment === 'upcoming' ? <TenantInspectionsCard /> : undefined}
      emptyView={<EmptyView {...EMPTY_STATES[segment]} action={searchAction} />}
      renderItem={(booking) => (
        <BookingListItem booking={booking} viewerRole="tenant">
          <TenantNextAction booking={booking} />
        </BookingListItem>
      )}
    />
  );
}

export function TenantBookingsScreen(): ReactElement {
  const isSignedIn = useIsSignedIn();

  return (
    <>
      <TabHeader title="Bookings" />
      {isSignedIn ? (
        <TenantBookingList />
      ) : (
        <SignedOutView
          icon="calendar"
          title="Your stays, in one place"
          message="Sign in to see your dates, addresses and receipts."
        />
      )}
    </>
  );
}
