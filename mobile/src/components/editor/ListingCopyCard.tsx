import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  listSubmittedListings,
  useDuplicateListingMutation,
  useOwnerListingsQuery,
} from '../../api/ownerListings';
import { showErrorToast, showToast } from '../../lib/toasts';
import { useIsOnline } from '../../stores/connectionStore';
import { usePalette } from '../../theme/PaletteProvider';
import { AppText } from '../common/AppText';
import { CheckboxRow } from '../common/CheckboxRow';
import { Divider } from '../common/Divider';
import { IconCard } from '../common/IconCard';
import { Sheet } from '../common/Sheet';
import { ShowMoreButton } from '../common/ShowMoreButton';
import { OwnerListingRow } from '../ownerListings/OwnerListingRow';

interface ListingCopyCardProps {
  onCreate(draftId: string): void;
}

/** Starts a draft from one of the owner's listings. Renders nothing offline, or without a listing. */
export function ListingCopyCard({ onCreate }: ListingCopyCardProps): ReactElement | null {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const listingsQuery = useOwnerListingsQuery();
  const duplicateMutation = useDuplicateListingMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [shouldCopyPhotos, setShouldCopyPhotos] = useState(false);
  const listings = listSubmittedListings(listingsQuery);
  const pendingListingId = duplicateMutation.isPending && duplicateMutation.variables.listingId;
  if (!isOnline || listings.length === 0) return null;

  function handleSuccess({ id }: { id: string }): void {
    setIsSheetOpen(false);
    showToast('success', 'Copied. Change what is different.');
    onCreate(id);
  }

  function copyListing(listingId: string): void {
    if (duplicateMutation.isPending) return;
    duplicateMutation.mutate(
      { listingId, shouldCopyPhotos },
      { onSuccess: handleSuccess, onError: showErrorToast }
    );
  }

  const spinner = <ActivityIndicator aria-label="Copying" color={palette.brand} />;
  return (
    <>
      <Divider />
      <IconCard
        icon="copy-outline"
        title="Copy one of your listings"
        subtitle="For another flat or room like it"
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title="Copy a listing">
        <AppText color="textMuted">
          The new listing starts with the same address, details and price.
        </AppText>
        <CheckboxRow
          label="Copy its photos too"
          isChecked={shouldCopyPhotos}
          onChange={setShouldCopyPhotos}
        />
        <Divider />
        {listings.map((listing) => (
          <OwnerListingRow
            key={listing.id}
            listing={listing}
            trailing={listing.id === pendingListingId ? spinner : undefined}
            onPress={() => copyListing(listing.id)}
          />
        ))}
        <ShowMoreButton query={listingsQuery} />
      </Sheet>
    </>
  );
}
