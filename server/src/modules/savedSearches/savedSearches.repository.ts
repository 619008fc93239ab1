import type { SavedSearch } from '@zaure/domain/savedSearches';
import { sql, type Insertable } from 'kysely';
import type { Database, Transaction } from '../../lib/database';
import type { SavedSearches } from '../../lib/database.generated';
import { selectLocation } from '../locations/locations.repository';

export interface SavedSearchRow extends Omit<SavedSearch, 'createdAt'> {
  createdAt: Date;
}

const SAVED_SEARCH_COLUMNS = [
  'id',
  'filters',
  'isAlertEnabled',
  'createdAt',
  selectLocation('savedSearches.locationId').as('location'),
] as const;

export function listSavedSearches(database: Database, userId: string): Promise<SavedSearchRow[]> {
  return database
    .selectFrom('savedSearches')
    .select(SAVED_SEARCH_COLUMNS)
    .where('userId', '=', userId)
    .orderBy('sequenceNumber', 'desc')
    .execute();
}

/** When the user already saved the same filters, only isAlertEnabled changes. */
export function upsertSavedSearch(
  transaction: Transaction,
  savedSearch: Insertable<SavedSearches>
): Promise<SavedSearchRow> {
  return transaction
    .insertInto('savedSearches')
    .values(savedSearch)
    .onConflict((conflict) =>
      conflict
        .expression(sql`user_id, lower(filters::text)`)
        .doUpdateSet({ isAlertEnabled: savedSearch.isAlertEnabled })
    )
    .returning(SAVED_SEARCH_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Returns undefined when userId has no such saved search. */
export function updateAlertSetting(
  database: Database,
  userId: string,
  savedSearchId: string,
  isAlertEnabled: boolean
): Promise<SavedSearchRow | undefined> {
  return database
    .updateTable('savedSearches')
    .set({ isAlertEnabled })
    .where('id', '=', savedSearchId)
    .where('userId', '=', userId)
    .returning(SAVED_SEARCH_COLUMNS)
    .executeTakeFirst();
}

/** Returns false when userId has no such saved search. */
export async function deleteSavedSearch(
  database: Database,
  userId: string,
  savedSearchId: string
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('savedSearches')
    .where('id', '=', savedSearchId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
