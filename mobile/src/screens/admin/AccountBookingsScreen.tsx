import type { StaticScreenProps } from '@react-navigation/native';
import {
  SEGMENTS_BY_BOOKING_ROLE,
  type BookingRole,
  type BookingSegment,
} from '@zaure/domain/bookings';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAccountBookingsQuery } from '../../api/adminAccounts';
import { AdminBookingCard } from '../../components/admin/AdminBookingCard';
import { EmptyView } from '../../components/common/EmptyView';
import { PagedList } from '../../components/common/PagedList';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { CardListSkeleton } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';

const SEGMENT_LABELS: Record<BookingSegment, string> = {
  upcoming: 'Upcoming',
  pending: 'Pending',
  confirmed: 'Confirmed',
  past: 'Past',
};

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
      <View className="px-6 pb-1 pt-4">
        <SegmentedControl
          label="Bookings to show"
          options={SEGMENTS_BY_BOOKING_ROLE[role]}
          optionLabels={SEGMENT_LABELS}
          value={segment}
          onChange={setSegment}
        />
      </View>
      <PagedList
        key={segment}
        query={bookingsQuery}
        renderItem={(booking) => <AdminBookingCard booking={booking} />}
        skeleton={<CardListSkeleton />}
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
