import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useBookingsQuery } from '../../api/bookings';
import { BookingListItem } from '../../components/bookings/BookingListItem';
import { TenantNextAction } from '../../components/bookings/TenantNextAction';
import { EmptyView, type EmptyViewProps } from '../../components/common/EmptyView';
import { PagedList } from '../../components/common/PagedList';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SignedOutView } from '../../components/common/SignedOutView';
import { CardListSkeleton } from '../../components/common/Skeletons';
import { TabHeader } from '../../components/common/TabHeader';
import { TenantInspectionsCard } from '../../components/inspections/TenantInspectionsCard';
import { useCurrentUser } from '../../stores/sessionStore';

const SEGMENTS = ['upcoming', 'past'] as const;
type TenantSegment = (typeof SEGMENTS)[number];

const SEGMENT_LABELS: Record<TenantSegment, string> = { upcoming: 'Upcoming', past: 'Past' };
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
  const navigation = useNavigation();
  const [segment, setSegment] = useState<TenantSegment>('upcoming');
  const bookingsQuery = useBookingsQuery('tenant', segment);
  const openSearch = (): void => navigation.navigate('Tabs', { screen: 'Search' });

  return (
    <>
      <View className="px-6 pb-1">
        <SegmentedControl
          label="Bookings to show"
          options={SEGMENTS}
          optionLabels={SEGMENT_LABELS}
          value={segment}
          onChange={setSegment}
        />
      </View>
      <PagedList
        key={segment}
        query={bookingsQuery}
        header={segment === 'upcoming' ? <TenantInspectionsCard /> : undefined}
        skeleton={<CardListSkeleton />}
        emptyView={
          <EmptyView
            {...EMPTY_STATES[segment]}
            action={{ label: 'Find a place', onPress: openSearch }}
          />
        }
        renderItem={(booking) => (
          <BookingListItem booking={booking} viewerRole="tenant">
            <TenantNextAction booking={booking} />
          </BookingListItem>
        )}
      />
    </>
  );
}

export function TenantBookingsScreen(): ReactElement {
  const isSignedIn = useCurrentUser() !== undefined;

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
