import { useNavigation } from '@react-navigation/native';
import type { OwnerListing, OwnerListingSummary } from '@zaure/domain/listingDrafts';
import { useState, type ReactElement } from 'react';
import { useListingActionMutation } from '../../api/ownerListings';
import { showErrorToast, showToast } from '../../lib/toasts';
import { Menu } from '../common/Menu';
import { OfflineHint } from '../common/OfflineHint';
import { Sheet } from '../common/Sheet';
import { DeleteDraftSheet, PauseListingSheet } from './ConfirmationSheets';
import { formatListingTitle } from './draftLabels';
import { ListingActionRow } from './ListingActionRow';

type Confirmation = 'pause' | 'delete';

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
  const duplicateMutation = useListingActionMutation('duplicate');
  const [confirmation, setConfirmation] = useState<Confirmation>();
  const closeConfirmation = (): void => setConfirmation(undefined);

  function openConfirmation(nextConfirmation: Confirmation): void {
    onClose();
    setConfirmation(nextConfirmation);
  }

  function handleDuplicated(draft: OwnerListing): void {
    onClose();
    showToast('success', 'Copy saved as a draft.');
    navigation.navigate('ListingEditor', { listingId: draft.id });
  }

  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose} title={formatListingTitle(listing)}>
        <Menu>
          <ListingActionRow
            icon="copy-outline"
            title="Duplicate"
            subtitle="Start a draft with the same details and photos"
            isLoading={duplicateMutation.isPending}
            onPress={() =>
              duplicateMutation.mutate(listing.id, {
                onSuccess: handleDuplicated,
                onError: showErrorToast,
              })
            }
          />
          {listing.status === 'verified' && (
            <ListingActionRow
              icon="pause-circle-outline"
              title="Pause"
              subtitle="Stop taking new bookings for now"
              onPress={() => openConfirmation('pause')}
            />
          )}
          {listing.status === 'draft' && (
            <ListingActionRow
              isDestructive
              icon="trash-outline"
              title="Delete"
              subtitle="Remove this draft and its photos"
              onPress={() => openConfirmation('delete')}
            />
          )}
        </Menu>
        <OfflineHint action="change this listing" />
      </Sheet>
      <PauseListingSheet
        listing={listing}
        isOpen={confirmation === 'pause'}
        onClose={closeConfirmation}
      />
      <DeleteDraftSheet
        listing={listing}
        isOpen={confirmation === 'delete'}
        onClose={closeConfirmation}
      />
    </>
  );
}
