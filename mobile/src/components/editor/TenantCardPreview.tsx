import type { OwnerListing } from '@zaure/domain/listingDrafts';
import type { ListingSummary } from '@zaure/domain/listings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '../../theme/shadows';
import { Notice } from '../common/Notice';
import { ListingCardContent } from '../listings/ListingCard';

/** The search card that the listing has once it is verified. */
export function TenantCardPreview({ listing }: { listing: OwnerListing }): ReactElement {
  const { title, type, location, priceKobo, priceUnit } = listing;
  if (!title || !type || !location || !priceKobo || !priceUnit) {
    return (
      <Notice icon="eye-outline" message="Add the area, a title and a price to see a preview." />
    );
  }

  const summary: ListingSummary = {
    ...listing,
    status: 'verified',
    title,
    type,
    location,
    latitude: location.latitude,
    longitude: location.longitude,
    priceKobo,
    priceUnit,
    coverPhoto: listing.photos[0] ?? null,
  };
  return (
    <View accessible style={SHADOWS.card} className="rounded-sheet bg-surface">
      <View className="overflow-hidden rounded-sheet">
        <ListingCardContent listing={summary} />
      </View>
    </View>
  );
}
