import type { Selectable, Updateable } from 'kysely';
import type { Database, Transaction } from '../../lib/database';
import type { CalendarExports } from '../../lib/database.generated';

export type ExportRow = Selectable<CalendarExports>;

export function findExport(database: Database, listingId: string): Promise<ExportRow | undefined> {
  return database
    .selectFrom('calendarExports')
    .selectAll()
    .where('listingId', '=', listingId)
    .executeTakeFirst();
}

/** Keeps exportedBookingIds, because other sites still hold what they read with the old token. */
export function upsertExportToken(
  transaction: Transaction,
  listingId: string,
  token: string
): Promise<ExportRow> {
  return transaction
    .insertInto('calendarExports')
    .values({ listingId, token })
    .onConflict((conflict) => conflict.column('listingId').doUpdateSet({ token, lastReadAt: null }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateExport(
  database: Database,
  listingId: string,
  changes: Updateable<CalendarExports>
): Promise<void> {
  await database
    .updateTable('calendarExports')
    .set(changes)
    .where('listingId', '=', listingId)
    .execute();
}
