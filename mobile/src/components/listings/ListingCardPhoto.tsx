import type { ListingSummary } from '@zaure/domain/listings';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GRADIENTS, type ColorName } from '../../theme/colors';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { PhotoImage } from '../common/PhotoImage';

interface PhotoLabelProps {
  icon: IconName;
  iconColor: ColorName;
  text: string;
}

function PhotoLabel({ icon, iconColor, text }: PhotoLabelProps): ReactElement {
  return (
    <View className="min-h-[26px] flex-row items-center gap-1 rounded-full bg-photoControl px-2.5">
      <Icon name={icon} size={14} color={iconColor} />
      <AppText variant="caption" weight="extrabold" color="navy">
        {text}
      </AppText>
    </View>
  );
}

// The distance is to an approximate pin, so it is never shown in metres.
function formatDistance(distanceKm: number): string {
  return distanceKm < 1 ? 'Under 1 km away' : `${distanceKm.toFixed(1)} km away`;
}

interface ListingCardPhotoProps {
  listing: Pick<ListingSummary, 'coverPhoto' | 'status'>;
  distanceKm?: number | null;
  /** For a card with no row of facts. */
  powerLabel?: string;
  isLarge?: boolean;
}

export function ListingCardPhoto({
  listing,
  distanceKm = null,
  powerLabel,
  isLarge = false,
}: ListingCardPhotoProps): ReactElement {
  const isListed = listing.status === 'verified';

  return (
    <PhotoImage
      photo={listing.coverPhoto}
      variant={isLarge ? 'card' : 'thumbnail'}
      className={isLarge ? 'aspect-[1.61] w-full' : 'h-[140px]'}>
      {isListed ? (
        <LinearGradient colors={GRADIENTS.photoTint} className="absolute inset-x-0 bottom-0 h-9" />
      ) : (
        <View className="absolute inset-0 bg-scrim" />
      )}
      <View className="absolute left-3 right-12 top-3 flex-row flex-wrap gap-1.5">
        {!isListed && <PhotoLabel icon="eye-off" iconColor="navy" text="No longer listed" />}
        {isListed && isLarge && (
          <PhotoLabel icon="shield-checkmark" iconColor="successSolid" text="Verified" />
        )}
        {distanceKm !== null && (
          <PhotoLabel icon="navigate" iconColor="brandSolid" text={formatDistance(distanceKm)} />
        )}
      </View>
      {powerLabel !== undefined && (
        <View className="absolute bottom-2.5 left-3">
          <PhotoLabel icon="flash" iconColor="brandSolid" text={powerLabel} />
        </View>
      )}
    </PhotoImage>
  );
}
