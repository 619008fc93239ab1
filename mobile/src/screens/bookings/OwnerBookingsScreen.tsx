import { useNavigation } from '@react-navigation/native';
import { OWNER_RESPONSE_HOURS, type Booking } from '@zaure/domain/bookings';
import { useState, type ReactElement } from 'react';
import { useBookingsQuery } from '../../api/bookings';
import { useDashboardQuery } from '../../api/dashboard';
import { BOOKING_SEGMENT_LABELS } from '../../components/bookings/bookingLabels';
import { BookingListItem } from '../../components/bookings/BookingListItem';
import { BookingListSkeleton } from '../../components/bookings/BookingListSkeleton';
import { EmptyView, type EmptyViewProps } from '../../components/common/EmptyView';
import { SegmentedList } from '../../components/common/SegmentedList';
import { CardListSkeleton } from '../../components/common/Skeletons';
import { TabHeader } from '../../components/common/TabHeader';
import { BookingRequestCard } from '../../components/ownerBookings/BookingRequestCard';
import {
  OWNER_SEGMENTS,
  setOwnerSegment,
  useOwnerSegment,
  type OwnerSegment,
} from '../../stores/ownerSegmentStore';

const EMPTY_STATES: Record<OwnerSegment, EmptyViewProps> = {
  pending: {
    icon: 'checkmark-done-circle',
    title: 'Nothing to answer',
    message: `When a tenant pays for an apartment, you have ${OWNER_RESPONSE_HOURS} hours to accept or decline here.`,
    action: { label: 'See confirmed bookings', onPress: () => setOwnerSegment('confirmed') },
  },
  confirmed: {
    icon: 'calendar',
    title: 'No confirmed bookings',
    message: 'Clear photos and an open calendar help tenants choose your place.',
  },
  past: {
    icon: 'time',
    title: 'No past bookings',
    message: 'Completed, cancelled and declined bookings are kept here.',
  },
};

function renderBooking(booking: Booking): ReactElement {
  if (booking.status === 'requested') return <BookingRequestCard booking={booking} />;
  return <BookingListItem booking={booking} viewerRole="owner" />;
}

export function OwnerBookingsScreen(): ReactElement {
  const navigation = useNavigation();
  const requestCount = useDashboardQuery().data?.requests.count;
  // Short-lets and hotels get no requests, so their owners' Pending segment is always empty.
  const [initialSegment] = useState<OwnerSegment>(requestCount === 0 ? 'confirmed' : 'pending');
  const segment = useOwnerSegment() ?? initialSegment;
  const countSuffix = requestCount ? ` (${requestCount})` : '';
  const bookingsQuery = useBookingsQuery('owner', segment);
  const defaultAction = {
    label: 'See your listings',
    onPress: () => navigation.navigate('Tabs', { screen: 'OwnerListings' }),
  };

  return (
    <>
      <TabHeader title="Bookings" />
      <SegmentedList
        segments={{
          label: 'Bookings to show',
          options: OWNER_SEGMENTS,
          optionLabels: {
            ...BOOKING_SEGMENT_LABELS,
            pending: BOOKING_SEGMENT_LABELS.pending + countSuffix,
          },
          value: segment,
          onChange: setOwnerSegment,
        }}
        query={bookingsQuery}
        renderItem={renderBooking}
        skeleton={segment === 'pending' ? <CardListSkeleton /> : <BookingListSkeleton />}
        emptyView={<EmptyView action={defaultAction} {...EMPTY_STATES[segment]} />}
      />
    </>
  );
}
