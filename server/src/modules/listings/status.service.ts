import {
  canSubmitListing,
  listMissingItems,
  type MissingItem,
  type OwnerListing,
} from '@zaure/domain/listingDrafts';
import type { ServerContext } from '../../lib/context';
import { HttpError } from '../../lib/httpError';
import { enqueueJob } from '../../lib/jobQueue';
import { listPhotos } from '../photos/photos.repository';
import { SEND_SEARCH_ALERTS_JOB } from '../savedSearches/alerts.service';
import { updateListing } from './listings.repository';
import { runWithOwnListing } from './ownership.service';
import { getOwnerListing } from './viewing.service';
import { assertOwnerActive } from './visibility.service';

// Each function accepts a listing that already has its target status, so it is idempotent.

function createIncompleteError(missingItems: MissingItem[]): HttpError {
  const fieldErrors = Object.fromEntries(
    missingItems.map(({ field, message }) => [field, message])
  );
  return new HttpError(
    400,
    'listing_incomplete',
    Object.values(fieldErrors).join(' '),
    fieldErrors
  );
}

export async function submitListing(
  context: ServerContext,
  ownerId: string,
  listingId: string
): Promise<OwnerListing> {
  await runWithOwnListing(context, ownerId, listingId, async (transaction, listing) => {
    if (listing.status === 'pending') return;
    if (!canSubmitListing(listing.status)) {
      throw new HttpError(409, 'already_verified', 'This listing is already verified.');
    }
    const photos = await listPhotos(transaction, listingId);
    const missingItems = listMissingItems(listing, photos.length);
    if (missingItems.length > 0) throw createIncompleteError(missingItems);

    const submittedAt = context.clock.getCurrentTime();
    await updateListing(transaction, listingId, { status: 'pending', submittedAt });
  });
  return getOwnerListing(context, ownerId, listingId);
}

export async function pauseListing(
  context: ServerContext,
  ownerId: string,
  listingId: string
): Promise<OwnerListing> {
  await runWithOwnListing(context, ownerId, listingId, async (transaction, listing) => {
    if (listing.status === 'paused') return;
    if (listing.status !== 'verified') {
      throw new HttpError(409, 'not_verified', 'Only a verified listing can be paused.');
    }
    await updateListing(transaction, listingId, { status: 'paused' });
  });
  return getOwnerListing(context, ownerId, listingId);
}

export async function resumeListing(
  context: ServerContext,
  ownerId: string,
  listingId: string
): Promise<OwnerListing> {
  await runWithOwnListing(context, ownerId, listingId, async (transaction, listing) => {
    if (listing.status === 'verified') return;
    if (listing.status !== 'paused') {
      throw new HttpError(409, 'not_paused', 'Only a paused listing can be resumed.');
    }
    await assertOwnerActive(transaction, listing);
    await updateListing(transaction, listingId, { status: 'verified' });
    await enqueueJob(transaction, SEND_SEARCH_ALERTS_JOB, listingId);
  });
  return getOwnerListing(context, ownerId, listingId);
}
