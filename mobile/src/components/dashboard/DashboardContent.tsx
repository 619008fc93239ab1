import { useNavigation } from '@react-navigation/native';
import type { Dashboard } from '@zaure/domain/dashboard';
import { formatCount } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { setOwnerSegment, type OwnerSegment } from '../../stores/ownerSegmentStore';
import { IconCard } from '../common/IconCard';
import { OwnerInspectionsSection } from '../inspections/OwnerInspectionsSection';
import { RentalDemandCard } from '../rentalRequests/RentalDemandCard';
import { BookingCountTile } from './BookingCountTile';
import { BookingRequestsSection } from './BookingRequestsSection';
import { EarningsHero } from './EarningsHero';
import { PayoutAlert } from './PayoutAlert';
import { UnverifiedListingsSection } from './UnverifiedListingsSection';

function formatRating({ ratingAverage, ratingCount }: Dashboard): string {
  if (ratingCount === 0) return 'Guests review after their stay';
  return `${ratingAverage.toFixed(1)} from ${formatCount(ratingCount, 'guest')}`;
}

export function DashboardContent({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const navigation = useNavigation();
  // An owner who is not earning has no guests to expect, so the listings to finish come first.
  const isEarning = dashboard.earnedThisMonthKobo > 0 || dashboard.nextPayout !== null;
  const unverifiedListings = <UnverifiedListingsSection listings={dashboard.unverifiedListings} />;

  function openBookings(segment: OwnerSegment): void {
    setOwnerSegment(segment);
    navigation.navigate('Tabs', { screen: 'OwnerBookings' });
  }

  return (
    <>
      <EarningsHero dashboard={dashboard} />
      <BookingRequestsSection
        requests={dashboard.requests}
        onSeeAll={() => openBookings('pending')}
      />
      {!isEarning && unverifiedListings}
      <PayoutAlert dashboard={dashboard} />
      <OwnerInspectionsSection />
      <View className="flex-row gap-3">
        <BookingCountTile
          icon="log-in-outline"
          tone="success"
          title="Arriving today"
          emptyMessage="Nobody checks in today."
          group={dashboard.arrivals}
          onSeeAll={() => openBookings('confirmed')}
        />
        <BookingCountTile
          icon="log-out-outline"
          title="Leaving today"
          emptyMessage="Nobody checks out today."
          group={dashboard.departures}
          onSeeAll={() => openBookings('confirmed')}
        />
      </View>
      <RentalDemandCard />
      <IconCard
        icon="star-outline"
        tone="warning"
        title="Reviews"
        subtitle={formatRating(dashboard)}
        onPress={() => navigation.navigate('OwnerReviews')}
      />
      {isEarning && unverifiedListings}
    </>
  );
}
