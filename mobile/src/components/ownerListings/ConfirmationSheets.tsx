import type { OwnerListingSummary } from '@zaure/domain/listingDrafts';
import type { ReactElement } from 'react';
import { useDeleteDraftMutation, useListingActionMutation } from '../../api/ownerListings';
import { showToast } from '../../lib/toasts';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { formatListingTitle } from './draftLabels';

interface ListingSheetProps {
  listing: OwnerListingSummary;
  isOpen: boolean;
  onClose(): void;
}

export function PauseListingSheet({ listing, ...sheetProps }: ListingSheetProps): ReactElement {
  const pauseMutation = useListingActionMutation('pause');

  function handlePaused(): void {
    sheetProps.onClose();
    showToast('success', 'Listing paused.');
  }

  return (
    <ConfirmationSheet
      {...sheetProps}
      variant="primary"
      title="Pause this listing?"
      message={`Tenants will not find or book “${formatListingTitle(listing)}” until you resume it. The bookings it already has will go ahead.`}
      confirmLabel="Pause listing"
      mutation={pauseMutation}
      onConfirm={() => pauseMutation.mutate(listing.id, { onSuccess: handlePaused })}
    />
  );
}

export function DeleteDraftSheet({ listing, ...sheetProps }: ListingSheetProps): ReactElement {
  const deleteMutation = useDeleteDraftMutation();

  function handleDeleted(): void {
    sheetProps.onClose();
    showToast('success', 'Draft deleted.');
  }

  return (
    <ConfirmationSheet
      {...sheetProps}
      title="Delete this draft?"
      message={`“${formatListingTitle(listing)}” and its photos will be deleted. You cannot undo this.`}
      confirmLabel="Delete draft"
      cancelLabel="Keep draft"
      mutation={deleteMutation}
      onConfirm={() => deleteMutation.mutate(listing.id, { onSuccess: handleDeleted })}
    />
  );
}
