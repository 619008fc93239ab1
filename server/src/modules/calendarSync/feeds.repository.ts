import { sql, type Insertable, type RawBuilder, type Selectable, type Updateable } from 'kysely';
import type { Database, Transaction } from '../../lib/database';
import type { CalendarFeeds } from '../../lib/database.generated';

export type FeedRow = Selectable<CalendarFeeds>;

interface OwnedFeedRow extends FeedRow {
  ownerId: string;
}

interface ClaimOptions {
  now: Date;
  nextSyncAt: Date;
  excludedOwnerIds: string[];
}

function selectOwnerId(): RawBuilder<string> {
  return sql`(SELECT owner_id FROM listings WHERE listings.id = calendar_feeds.listing_id)`;
}

export function findFeed(database: Database, feedId: string): Promise<OwnedFeedRow | undefined> {
  return database
    .selectFrom('calendarFeeds')
    .selectAll()
    .select(selectOwnerId().as('ownerId'))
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

/** Reschedules the most overdue feed and returns it. Concurrent callers get different feeds. */
export function claimDueFeed(
  database: Database,
  { now, nextSyncAt, excludedOwnerIds }: ClaimOptions
): Promise<Pick<OwnedFeedRow, 'id' | 'ownerId'> | undefined> {
  return database
    .with('dueFeed', (query) =>
      query
        .selectFrom('calendarFeeds')
        .select('id')
        .where('nextSyncAt', '<=', now)
        .where(sql<boolean>`${selectOwnerId()} <> ALL (${excludedOwnerIds})`)
        .orderBy('nextSyncAt')
        .limit(1)
        .forNoKeyUpdate()
        .skipLocked()
    )
    .updateTable('calendarFeeds')
    .from('dueFeed')
    .set({ nextSyncAt })
    .whereRef('calendarFeeds.id', '=', 'dueFeed.id')
    .returning(['calendarFeeds.id', selectOwnerId().as('ownerId')])
    .executeTakeFirst();
}
