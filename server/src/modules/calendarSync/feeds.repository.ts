import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database, Transaction } from '../../lib/database';
import type { CalendarFeeds } from '../../lib/database.generated';

export type FeedRow = Selectable<CalendarFeeds>;

export function findFeed(database: Database, feedId: string): Promise<FeedRow | undefined> {
  return database
    .selectFrom('calendarFeeds')
    .selectAll()
    .where('id', '=', feedId)
    .executeTakeFirst();
}

export function listFeeds(database: Database, listingId: string): Promise<FeedRow[]> {
  return database
    .selectFrom('calendarFeeds')
    .selectAll()
    .where('listingId', '=', listingId)
    .orderBy('sequenceNumber')
    .execute();
}

export function insertFeed(
  transaction: Transaction,
  feed: Insertable<CalendarFeeds>
): Promise<FeedRow> {
  return transaction
    .insertInto('calendarFeeds')
    .values(feed)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateFeed(
  transaction: Transaction,
  feedId: string,
  changes: Updateable<CalendarFeeds>
): Promise<void> {
  await transaction.updateTable('calendarFeeds').set(changes).where('id', '=', feedId).execute();
}

/** The deletion cascades to the feed's blocks and overlaps. */
export async function deleteFeed(transaction: Transaction, feedId: string): Promise<void> {
  await transaction.deleteFrom('calendarFeeds').where('id', '=', feedId).execute();
}

/** Reschedules the most overdue feeds and returns them. Concurrent callers get different feeds. */
export function claimDueFeeds(
  database: Database,
  { now, nextSyncAt, limit }: { now: Date; nextSyncAt: Date; limit: number }
): Promise<{ id: string }[]> {
  return database
    .with('dueFeeds', (query) =>
      query
        .selectFrom('calendarFeeds')
        .select('id')
        .where('nextSyncAt', '<=', now)
        .orderBy('nextSyncAt')
        .limit(limit)
        .forNoKeyUpdate()
        .skipLocked()
    )
    .updateTable('calendarFeeds')
    .from('dueFeeds')
    .set({ nextSyncAt })
    .whereRef('calendarFeeds.id', '=', 'dueFeeds.id')
    .returning('calendarFeeds.id')
    .execute();
}
