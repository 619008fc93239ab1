import type { ServerContext } from '../../lib/context';
import type { Database, Transaction } from '../../lib/database';
import { createNotFoundError } from '../../lib/httpError';
import { findListing, lockListing, type ListingRow } from './listings.repository';

/** Another owner's listing is a 404. */
export async function getOwnListing(
  database: Database,
  ownerId: string,
  listingId: string
): Promise<ListingRow> {
  const listing = await findListing(database, listingId);
  if (listing?.ownerId !== ownerId) throw createNotFoundError('listing');
  return listing;
}

/** Runs `callback` in a transaction that has locked the listing. Another owner's listing is a 404. */
export function runWithOwnListing<Result>(
  context: ServerContext,
  ownerId: string,
  listingId: string,
  callback: (transaction: Transaction, listing: ListingRow) => Promise<Result>
): Promise<Result> {
  return context.database.transaction().execute(async (transaction) => {
    const listing = await lockListing(transaction, listingId);
    if (listing.ownerId !== ownerId) throw createNotFoundError('listing');
    return callback(transaction, listing);
  });
}
