import type { ListingType } from '@zaure/domain/listings';
import type { PriceUnit } from '@zaure/domain/pricing';
import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database, Transaction } from '../../lib/database';
import type { Listings } from '../../lib/database.generated';
import { createNotFoundError } from '../../lib/httpError';

export type ListingRow = Selectable<Listings>;
export type ListingChanges = Updateable<Listings>;

export interface SubmittedListingRow extends ListingRow {
  title: string;
  type: ListingType;
  description: string;
  address: string;
  locationId: number;
  latitude: number;
  longitude: number;
  approximateLatitude: number;
  approximateLongitude: number;
  priceKobo: number;
  priceUnit: PriceUnit;
  submittedAt: Date;
}

/** listings_submitted_check guarantees the fields of every listing that is not a draft. */
export function isSubmittedListing<Row extends ListingRow>(
  row: Row
): row is Row & SubmittedListingRow {
  return row.status !== 'draft';
}

export function findListing(
  database: Database,
  listingId: string
): Promise<ListingRow | undefined> {
  return database.selectFrom('listings').selectAll().where('id', '=', listingId).executeTakeFirst();
}

/**
 * Serializes bookings, owner blocks and edits for listingId, and throws a 404 if it does not exist.
 * FOR NO KEY UPDATE does not block inserts that only refer to the listing.
 */
export function lockListing(transaction: Transaction, listingId: string): Promise<ListingRow> {
  return transaction
    .selectFrom('listings')
    .selectAll()
    .where('id', '=', listingId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('listing'));
}

export function insertListing(
  transaction: Transaction,
  listing: Insertable<Listings>
): Promise<ListingRow> {
  return transaction
    .insertInto('listings')
    .values(listing)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateListing(
  transaction: Transaction,
  listingId: string,
  changes: ListingChanges
): Promise<void> {
  await transaction.updateTable('listings').set(changes).where('id', '=', listingId).execute();
}

export async function deleteListing(transaction: Transaction, listingId: string): Promise<void> {
  await transaction.deleteFrom('listings').where('id', '=', listingId).execute();
}
