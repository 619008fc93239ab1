import type { ListingSummary } from '@zaure/domain/listings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FactLabel } from '../common/FactLabel';
import { ListRow } from '../common/ListRow';
import { PhotoImage } from '../common/PhotoImage';
import { findPowerLabel } from '../livingConditions/powerLabels';
import { AvailableFromCaption } from '../minimumStay/AvailableFromCaption';
import { ListingCardFrame, type RequestedStay } from './ListingCardFrame';
import { ListingCardPrice } from './ListingCardPrice';
import { formatListingSubtitle } from './listingLabels';
import { RatingLabel } from './RatingLabel';

interface ListingCardHorizontalProps {
  listing: ListingSummary;
  stay?: RequestedStay;
}

/** A short card with the photo beside the text, which leaves the map visible. */
export function ListingCardHorizontal({ listing, stay }: ListingCardHorizontalProps): ReactElement {
  const powerLabel = findPowerLabel(listing);

  return (
    <ListingCardFrame listing={listing} stay={stay} layout="horizontal">
      <PhotoImage photo={listing.coverPhoto} variant="thumbnail" className="w-1/3" />
      <ListRow
        title={listing.title}
        maxTitleLines={1}
        subtitle={formatListingSubtitle(listing)}
        className="flex-1 px-3 py-4">
        <View className="items-start gap-0.5 pt-0.5">
          <View className="flex-row flex-wrap items-center gap-x-3">
            <RatingLabel isCountShown listing={listing} />
            {powerLabel !== undefined && <FactLabel icon="flash-outline" text={powerLabel} />}
          </View>
          <AvailableFromCaption listing={listing} />
          <ListingCardPrice listing={listing} dates={stay} />
        </View>
      </ListRow>
    </ListingCardFrame>
  );
}
