import { useNavigation } from '@react-navigation/native';
import type { OwnerListingSummary } from '@zaure/domain/listingDrafts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../common/Card';
import { ListingRow } from '../listings/ListingRow';
import { RemovalButton } from '../moderation/RemovalButton';
import { formatListingTitle } from '../ownerListings/draftLabels';
import { ListingStatusBadge } from '../ownerListings/ListingStatusBadge';

export function AdminListingCard({ listing }: { listing: OwnerListingSummary }): ReactElement {
  const navigation = useNavigation();
  const { id: listingId, status } = listing;
  const canTakeDown = status === 'verified' || status === 'paused';

  function openListing(): void {
    navigation.navigate(status === 'pending' ? 'Verification' : 'Listing', { listingId });
  }

  return (
    <Card className="gap-3 p-3">
      <ListingRow
        isLarge
        listing={{ ...listing, title: formatListingTitle(listing) }}
        // Only its owner can open a draft.
        onPress={status === 'draft' ? undefined : openListing}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <ListingStatusBadge status={status} />
        {canTakeDown && <RemovalButton contentType="listing" contentId={listingId} />}
      </View>
    </Card>
  );
}
