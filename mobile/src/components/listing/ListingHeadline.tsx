import { useNavigation } from '@react-navigation/native';
import type { Listing } from '@zaure/domain/listings';
import { formatLocation } from '@zaure/domain/locations';
import { formatCount } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Icon, type IconName } from '../common/Icon';
import { formatBedroomCount, LISTING_TYPE_DISPLAY } from '../listings/listingLabels';
import { RatingLabel } from '../listings/RatingLabel';
import { StayRuleBadges } from '../minimumStay/StayRuleBadges';

function ReviewsLink({ listing }: { listing: Listing }): ReactElement {
  const navigation = useNavigation();
  if (listing.ratingCount === 0) return <RatingLabel listing={listing} />;

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('ListingReviews', { listingId: listing.id })}
      hitSlop={12}
      className="flex-row items-center gap-1 active:opacity-60">
      <RatingLabel listing={listing} />
      <AppText aria-hidden variant="small" weight="bold">
        ·
      </AppText>
      <AppText aria-hidden variant="small" weight="bold" className="underline">
        {formatCount(listing.ratingCount, 'review')}
      </AppText>
    </Pressable>
  );
}

function FactTile({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <View className="flex-1 items-center gap-1 rounded-field bg-surfaceSubtle px-0.5 py-3">
      <Icon name={icon} color="brand" />
      <AppText
        variant="small"
        weight="semibold"
        maxFontSizeMultiplier={1.3}
        className="text-center">
        {label}
      </AppText>
    </View>
  );
}

/** The badges, rating, title, area and room counts. */
export function ListingHeadline({ listing }: { listing: Listing }): ReactElement {
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-y-2 pb-2.5 pt-3">
        <View className="flex-row items-center gap-2">
          {listing.status === 'verified' && (
            <Badge tone="success" icon="shield-checkmark" label="Verified" />
          )}
          <Badge tone="brand" label={LISTING_TYPE_DISPLAY[listing.type].label} />
        </View>
        <ReviewsLink listing={listing} />
      </View>
      <AppText role="heading" variant="title">
        {listing.title}
      </AppText>
      <View className="mt-1.5 flex-row items-center gap-1">
        <Icon name="location-outline" size={16} color="textMuted" />
        <AppText variant="small" color="textMuted" className="flex-1">
          {formatLocation(listing.location)}
        </AppText>
      </View>
      <StayRuleBadges listing={listing} className="mt-3" />
      <View className="mt-4 flex-row gap-2">
        <FactTile icon="bed-outline" label={formatBedroomCount(listing.bedroomCount)} />
        <FactTile icon="water-outline" label={formatCount(listing.bathroomCount, 'bath')} />
        <FactTile icon="people-outline" label={formatCount(listing.maxGuests, 'guest')} />
      </View>
    </View>
  );
}
