import type { Insertable } from 'kysely';
import type { Database, Transaction } from '../../lib/database';
import type { WishlistItems } from '../../lib/database.generated';
import { selectListingSummary, type ListingSummaryRow } from '../listings/summaries.repository';

interface WishlistItemRow {
  sequenceNumber: number;
  listing: ListingSummaryRow;
}

/** Lists the most recently saved first. */
export function listWishlistItems(
  database: Database,
  userId: string,
  rowCount: number,
  beforeSequenceNumber = Number.MAX_SAFE_INTEGER
): Promise<WishlistItemRow[]> {
  return database
    .selectFrom('wishlistItems')
    .select(['sequenceNumber', selectListingSummary('wishlistItems.listingId').as('listing')])
    .where('userId', '=', userId)
    .where('sequenceNumber', '<', beforeSequenceNumber)
    .orderBy('sequenceNumber', 'desc')
    .limit(rowCount)
    .execute();
}

export async function listWishlistListingIds(
  database: Database,
  userId: string
): Promise<string[]> {
  const rows = await database
    .selectFrom('wishlistItems')
    .select('listingId')
    .where('userId', '=', userId)
    .execute();
  return rows.map(({ listingId }) => listingId);
}

export async function insertWishlistItem(
  transaction: Transaction,
  item: Insertable<WishlistItems>
): Promise<void> {
  await transaction.insertInto('wishlistItems').values(item).execute();
}

export async function deleteWishlistItem(
  database: Database,
  userId: string,
  listingId: string
): Promise<void> {
  await database
    .deleteFrom('wishlistItems')
    .where('userId', '=', userId)
    .where('listingId', '=', listingId)
    .execute();
}
