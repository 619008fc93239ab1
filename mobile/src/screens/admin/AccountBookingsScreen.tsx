import type { StaticScreenProps } from '@react-navigation/native';
import {
  SEGMENTS_BY_BOOKING_ROLE,
  type BookingRole,
  type BookingSegment,
} from '@zaure/domain/bookings';
import { useState, type ReactElement } from 'react';
import { useAccountBookingsQuery } from '../../api/adminAccounts';
import { AdminBookingCard } from '../../components/admin/AdminBookingCard';
import { BOOKING_SEGMENT_LABELS } from '../../components/bookings/bookingLabels';
import { EmptyView } from '../../components/common/EmptyView';
import { SegmentedList } from '../../components/common/SegmentedList';
import { StackHeader } from '../../components/common/StackHeader';

export function AccountBookingsScreen({
  route,
}: StaticScreenProps<{ userId: string; role: BookingRole }>): ReactElement {
  const { userId, role } = route.params;
  const isOwner = role === 'owner';
  const [segment, setSegment] = useState<BookingSegment>(isOwner ? 'confirmed' : 'upcoming');
  const bookingsQuery = useAccountBookingsQuery(userId, { role, segment });

  return (
    <>
      <StackHeader title={isOwner ? 'Guests’ bookings' : 'Stays'} />
      <SegmentedList
        segments={{
          label: 'Bookings to show',
          options: SEGMENTS_BY_BOOKING_ROLE[role],
          optionLabels: BOOKING_SEGMENT_LABELS,
          value: segment,
          onChange: setSegment,
        }}
        className="pt-4"
        query={bookingsQuery}
        renderItem={(booking) => <AdminBookingCard booking={booking} />}
        emptyView={
          <EmptyView
            icon="calendar"
            title={`No ${segment} bookings`}
            message="Try another list, or look a booking up by its reference."
          />
        }
      />
    </>
  );
}
