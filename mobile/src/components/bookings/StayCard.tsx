import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@zaure/domain/bookings';
import { formatLagosTime, getLagosDate } from '@zaure/domain/calendarDates';
import { formatLocation } from '@zaure/domain/locations';
import { getCheckInTime, getCheckOutTime } from '@zaure/domain/stays';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '../../theme/shadows';
import { formatStayDate, getStayEventLabels } from '../checkout/stayLabels';
import { AppText } from '../common/AppText';
import { CopyButton } from '../common/CopyButton';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { ListingRow } from '../listings/ListingRow';

function StayTime({ label, instant }: { label: string; instant: Date }): ReactElement {
  return (
    <View accessible className="flex-1">
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText weight="bold">
        {formatStayDate(getLagosDate(instant))}, {formatLagosTime(instant, 'h\u00A0a')}
      </AppText>
    </View>
  );
}

/** The listing, the check-in and check-out times, and the address once the viewer may see it. */
export function StayCard({ booking }: { booking: Booking }): ReactElement {
  const navigation = useNavigation();
  const { listing, address, cancellationReason } = booking;
  const locationText = formatLocation(listing.location);
  const eventLabels = getStayEventLabels(booking.priceUnit);
  const addressHint = cancellationReason ? undefined : 'Full address once confirmed';

  return (
    <View style={SHADOWS.card} className="gap-3 rounded-card bg-surface p-4">
      <ListingRow
        listing={listing}
        onPress={() => navigation.navigate('Listing', { listingId: listing.id })}
      />
      <Divider />
      <View className="flex-row gap-2">
        <StayTime label={eventLabels.start} instant={getCheckInTime(booking.startDate)} />
        <StayTime label={eventLabels.end} instant={getCheckOutTime(booking.endDate)} />
      </View>
      <Divider />
      <ListRow
        title={address ?? locationText}
        subtitle={address ? locationText : addressHint}
        leading={<Icon name="location-outline" color="brand" />}
        trailing={
          address ? <CopyButton name="address" text={`${address}, ${locationText}`} /> : undefined
        }
        className="-mr-2.5"
      />
    </View>
  );
}
