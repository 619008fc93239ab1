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

/** Street names come from addresses, past ones too, so a name that no listing uses is deleted. */
export function deleteUnusedStreets(database: Database): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    // Waits for any transaction that is indexing a listing under an existing street.
    await sql`LOCK TABLE streets IN SHARE ROW EXCLUSIVE MODE`.execute(transaction);
    // min() reads one index entry per street, where NOT EXISTS would scan all of search_entries.
    await sql`
      DELETE FROM streets
      WHERE (SELECT min(max_guests) FROM search_entries WHERE scope_id = streets.id) IS NULL
    `.execute(transaction);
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
