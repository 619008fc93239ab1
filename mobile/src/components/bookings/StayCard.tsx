import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@zaure/domain/bookings';
import { formatFullAddress, formatLocation } from '@zaure/domain/locations';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '../../theme/shadows';
import { CopyButton } from '../common/CopyButton';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { ListingRow } from '../listings/ListingRow';
import { StayDates } from './StayDates';

/** The listing, the check-in and check-out times, and the address once the viewer may see it. */
export function StayCard({ booking }: { booking: Booking }): ReactElement {
  const navigation = useNavigation();
  const { listing, address, cancellationReason } = booking;
  const locationText = formatLocation(listing.location);
  const addressHint = cancellationReason ? undefined : 'Full address once confirmed';

  return (
    <View style={SHADOWS.card} className="gap-3 rounded-card bg-surface p-4">
      <ListingRow
        listing={listing}
        onPress={() => navigation.navigate('Listing', { listingId: listing.id })}
      />
      <Divider />
      <StayDates booking={booking} />
      <Divider />
      <ListRow
        title={address ?? locationText}
        subtitle={address ? locationText : addressHint}
        leading={<Icon name="location-outline" color="brand" />}
        trailing={
          address ? (
            <CopyButton name="address" text={formatFullAddress(address, listing.location)} />
          ) : undefined
        }
        className={address ? '-mr-2.5' : 'mr-0'}
      />
    </View>
  );
}
