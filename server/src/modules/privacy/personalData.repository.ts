import { sql } from 'kysely';
import type { Database, Transaction } from '../../lib/database';
import type { UserRow } from '../accounts/users.repository';
import { createErasureStatements } from './erasureStatements';
import { createExportQueries } from './exportQueries';

export function listOwnerPhotos(
  database: Database,
  ownerId: string
): Promise<{ id: string; listingId: string }[]> {
  return database
    .selectFrom('photos')
    .innerJoin('listings', 'listings.id', 'photos.listingId')
    .select(['photos.id', 'listingId'])
    .where('listings.ownerId', '=', ownerId)
    .execute();
}

/** The rows of userId by table name, read from one snapshot. */
export function listExportRows(
  database: Database,
  userId: string
): Promise<Record<string, object[]>> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const rowsByTable: Record<string, object[]> = {};
      for (const [tableName, query] of Object.entries(createExportQueries(userId))) {
        if (query) rowsByTable[tableName] = (await query.execute(transaction)).rows;
      }
      return rowsByTable;
    });
}

/** `transaction` holds the row lock of `user`. */
export async function eraseUserRows(
  transaction: Transaction,
  user: UserRow,
  now: Date
): Promise<void> {
  // Listings are locked before any statement locks a booking, as in every other transaction.
  await sql`SELECT FROM listings WHERE owner_id = ${user.id} FOR NO KEY UPDATE`.execute(
    transaction
  );
  for (const statement of Object.values(createErasureStatements(user, now)).flat()) {
    await statement.execute(transaction);
  }
}
