import type { ListingSummary } from '@zaure/domain/listings';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { findPowerLabel } from '../livingConditions/powerLabels';
import { AvailableFromCaption } from '../minimumStay/AvailableFromCaption';
import { ListingCardFrame } from './ListingCardFrame';
import { ListingCardPhoto } from './ListingCardPhoto';
import { ListingCardPrice } from './ListingCardPrice';
import { RatingLabel } from './RatingLabel';

interface ListingCardCompactProps {
  listing: ListingSummary;
  distanceKm?: number | null;
}

/** The fixed-width card of a carousel. */
export const ListingCardCompact = memo(function ListingCardCompact({
  listing,
  distanceKm,
}: ListingCardCompactProps): ReactElement {
  return (
    <ListingCardFrame listing={listing} layout="compact">
      <ListingCardPhoto
        listing={listing}
        distanceKm={distanceKm}
        powerLabel={findPowerLabel(listing)}
      />
      <View className="px-3 pb-3 pt-2.5">
        <AppText weight="bold" numberOfLines={1}>
          {listing.title}
        </AppText>
        <View className="flex-row items-center gap-2 pb-1">
          <AppText variant="small" color="textMuted" numberOfLines={1} className="flex-1">
            {listing.location.name}
          </AppText>
          <RatingLabel listing={listing} />
        </View>
        <ListingCardPrice listing={listing} />
        <AvailableFromCaption listing={listing} />
      </View>
    </ListingCardFrame>
  );
});
