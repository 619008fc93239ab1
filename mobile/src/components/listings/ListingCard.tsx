import type { ListingSummary } from '@zaure/domain/listings';
import { formatCount } from '@zaure/domain/text';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { FactLabel } from '../common/FactLabel';
import { findPowerLabel } from '../livingConditions/powerLabels';
import { StayRuleBadges } from '../minimumStay/StayRuleBadges';
import { ListingCardFrame, type RequestedStay } from './ListingCardFrame';
import { ListingCardPhoto } from './ListingCardPhoto';
import { ListingCardPrice } from './ListingCardPrice';
import { formatBedroomCount, formatFurnishing, formatListingSubtitle } from './listingLabels';
import { RatingLabel } from './RatingLabel';

/** The stated power or, without it, what tenants of that price unit ask about next. */
function FeaturedFact({ listing }: { listing: ListingSummary }): ReactElement {
  const powerLabel = findPowerLabel(listing);
  if (powerLabel) return <FactLabel icon="flash-outline" text={powerLabel} />;
  if (listing.priceUnit === 'night') {
    return <FactLabel icon="people-outline" text={formatCount(listing.maxGuests, 'guest')} />;
  }
  return <FactLabel icon="cube-outline" text={formatFurnishing(listing)} />;
}

interface ListingCardProps {
  listing: ListingSummary;
  stay?: RequestedStay;
  distanceKm?: number | null;
}

export function ListingCardContent({ listing, stay, distanceKm }: ListingCardProps): ReactElement {
  const isListed = listing.status === 'verified';

  return (
    <>
      <ListingCardPhoto isLarge listing={listing} distanceKm={distanceKm} />
      <View className="gap-1 px-4 pb-3.5 pt-3">
        <View className="flex-row items-start gap-3">
          <AppText variant="subheading" numberOfLines={2} className="flex-1">
            {listing.title}
          </AppText>
          {isListed && (
            <View className="pt-0.5">
              <RatingLabel listing={listing} />
            </View>
          )}
        </View>
        <AppText variant="small" color="textMuted" numberOfLines={1}>
          {formatListingSubtitle(listing)}
        </AppText>
        <View className="flex-row flex-wrap gap-x-3 pb-1">
          <FactLabel icon="bed-outline" text={formatBedroomCount(listing.bedroomCount)} />
          <FactLabel icon="water-outline" text={formatCount(listing.bathroomCount, 'bath')} />
          <FeaturedFact listing={listing} />
        </View>
        <StayRuleBadges listing={listing} className="pb-1" />
        {isListed ? (
          <ListingCardPrice isLarge listing={listing} dates={stay} />
        ) : (
          <AppText variant="small" weight="bold" color="textMuted">
            This place cannot be booked right now.
          </AppText>
        )}
      </View>
    </>
  );
}

/** The full-width card of a vertical list. */
export const ListingCard = memo(function ListingCard(props: ListingCardProps): ReactElement {
  return (
    <ListingCardFrame listing={props.listing} stay={props.stay} layout="large">
      <ListingCardContent {...props} />
    </ListingCardFrame>
  );
});
