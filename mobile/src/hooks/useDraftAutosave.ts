import { listChangedFields, type OwnerListing } from '@zaure/domain/listingDrafts';
import { useEffect, useEffectEvent } from 'react';
import { useUpdateListingMutation } from '../api/ownerListings';
import { parseEdits } from '../lib/editorValidation';
import type { ListingEdits } from '../lib/editorValues';
import { useIsOnline } from '../stores/connectionStore';
import { useDebouncedValue } from './useDebouncedValue';

const AUTOSAVE_DELAY_MS = 1_500;

/**
 * Saves a draft's valid edits when typing pauses and on reconnect. A submitted listing is saved
 * only on request, so that tenants and admins never see half-typed text. A failure is not shown:
 * the edits stay on the phone, and the next requested save reports its own result.
 */
export function useDraftAutosave(listing: OwnerListing, edits: ListingEdits): void {
  const updateMutation = useUpdateListingMutation();
  const debouncedEdits = useDebouncedValue(edits, AUTOSAVE_DELAY_MS);
  const isEnabled = useIsOnline() && listing.status === 'draft';

  const saveDraft = useEffectEvent(() => {
    const { input } = parseEdits(listing, edits);
    if (listChangedFields(listing, input).length === 0) return;
    updateMutation.mutate({ listingId: listing.id, input });
  });

  useEffect(() => {
    if (isEnabled) saveDraft();
  }, [debouncedEdits, isEnabled]);
}
