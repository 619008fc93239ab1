// An inactive owner has no verified listing, so search, detail and booking need no check of their own.
import type { Transaction } from '../../lib/database';
import { HttpError } from '../../lib/httpError';
import { enqueueJob } from '../../lib/jobQueue';
import { getUser, type UserRow } from '../accounts/users.repository';
import { SEND_RESTORED_LISTING_ALERTS_JOB } from '../savedSearches/alerts.service';
import type { ListingRow } from './listings.repository';
import { hideVerifiedListings, restoreHiddenListings } from './visibility.repository';

function isAccountActive(user: UserRow): boolean {
  return !user.suspendedAt && !user.deletionRequestedAt && !user.erasedAt;
}

/** Call it with the updated row, in the transaction that sets suspendedAt or deletionRequestedAt. */
export async function updateListingVisibility(
  transaction: Transaction,
  owner: UserRow
): Promise<void> {
  if (!isAccountActive(owner)) return hideVerifiedListings(transaction, owner.id);

  await restoreHiddenListings(transaction, owner.id);
  await enqueueJob(transaction, SEND_RESTORED_LISTING_ALERTS_JOB, owner.id);
}

/** Call it under the lock of `listing`, before its status becomes verified. */
export async function assertOwnerActive(
  transaction: Transaction,
  listing: ListingRow
): Promise<void> {
  const owner = await getUser(transaction, listing.ownerId);
  if (isAccountActive(owner)) return;
  const stateText = owner.suspendedAt ? 'suspended' : 'being deleted';
  const message = `This listing cannot go live while its owner’s account is ${stateText}.`;
  throw new HttpError(409, 'owner_inactive', message);
}
