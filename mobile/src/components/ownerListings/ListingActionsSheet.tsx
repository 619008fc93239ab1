import { useNavigation } from '@react-navigation/native';
import type { OwnerListing, OwnerListingSummary } from '@zaure/domain/listingDrafts';
import type { ReactElement } from 'react';
import {
  useDeleteDraftMutation,
  useDuplicateListingMutation,
  useListingActionMutation,
} from '../../api/ownerListings';
import { useMutationSheet } from '../../hooks/useMutationSheet';
import { showErrorToast, showToast } from '../../lib/toasts';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { Menu } from '../common/Menu';
import { OfflineHint } from '../common/OfflineHint';
import { Sheet } from '../common/Sheet';
import { formatListingTitle } from './draftLabels';
import { ListingActionRow } from './ListingActionRow';
import { OwnerListingRow } from './OwnerListingRow';

interface ListingActionsSheetProps {
  listing: OwnerListingSummary;
  isOpen: boolean;
  onClose(): void;
}

export function ListingActionsSheet({
  listing,
  isOpen,
  onClose,
}: ListingActionsSheetProps): ReactElement {
  const navigation = useNavigation();
  const duplicateMutation = useDuplicateListingMutation();
  const pauseMutation = useListingActionMutation('pause');
  const deleteMutation = useDeleteDraftMutation();
  const pauseSheet = useMutationSheet(pauseMutation);
  const deleteSheet = useMutationSheet(deleteMutation);
  const title = formatListingTitle(listing);

  function replaceSheet(nextSheet: { open(): void }): void {
    onClose();
    nextSheet.open();
  }

  function handleDuplicateSuccess(draft: OwnerListing): void {
    onClose();
    showToast('success', 'Copy saved as a draft.');
    navigation.navigate('ListingEditor', { listingId: draft.id });
  }

  function duplicateListing(): void {
    duplicateMutation.mutate(
      { listingId: listing.id, shouldCopyPhotos: true },
      { onSuccess: handleDuplicateSuccess, onError: showErrorToast }
    );
  }

  function handlePauseSuccess(): void {
    pauseSheet.close();
    showToast('success', 'Listing paused.');
  }

  function handleDeleteSuccess(): void {
    deleteSheet.close();
    showToast('success', 'Draft deleted.');
  }

  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose} title="More options">
        <OwnerListingRow listing={listing} />
        <Menu>
          <ListingActionRow
            icon="copy-outline"
            title="Make a copy"
            subtitle="Start a draft with the same details and photos"
            isLoading={duplicateMutation.isPending}
            onPress={duplicateListing}
          />
          {listing.status === 'verified' && (
            <ListingActionRow
              icon="pause-circle-outline"
              title="Pause"
              subtitle="Stop taking new bookings for now"
              onPress={() => replaceSheet(pauseSheet)}
            />
          )}
          {listing.status === 'draft' && (
            <ListingActionRow
              isDestructive
              icon="trash-outline"
              title="Delete"
              subtitle="Remove this draft and its photos"
              onPress={() => replaceSheet(deleteSheet)}
            />
          )}
        </Menu>
        <OfflineHint action="change this listing" />
      </Sheet>
      <ConfirmationSheet
        {...pauseSheet.props}
        variant="primary"
        title="Pause this listing?"
        message={`Tenants will not find or book “${title}” until you resume it. The bookings it already has will go ahead.`}
        confirmLabel="Pause listing"
        onConfirm={() => pauseMutation.mutate(listing.id, { onSuccess: handlePauseSuccess })}
      />
      <ConfirmationSheet
        {...deleteSheet.props}
        title="Delete this draft?"
        message={`“${title}” and its photos will be deleted. You cannot undo this.`}
        confirmLabel="Delete draft"
        cancelLabel="Keep draft"
        onConfirm={() => deleteMutation.mutate(listing.id, { onSuccess: handleDeleteSuccess })}
      />
    </>
  );
}
