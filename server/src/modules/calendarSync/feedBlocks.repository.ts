import type { CalendarDate } from '@zaure/domain/calendarDates';
import type { Database, Transaction } from '../../lib/database';
import type { FeedRow } from './feeds.repository';

/** Returns the nights that feedId blocks, in ascending order. */
export async function listFeedDates(database: Database, feedId: string): Promise<CalendarDate[]> {
  const blocks = await database
    .selectFrom('availabilityBlocks')
    .select('date')
    .where('feedId', '=', feedId)
    .orderBy('date')
    .execute();
  return blocks.map(({ date }) => date);
}

/** Requires that `transaction` has locked the listing. */
export async function replaceFeedBlocks(
  transaction: Transaction,
  { id: feedId, listingId }: FeedRow,
  dates: CalendarDate[]
): Promise<void> {
  await transaction.deleteFrom('availabilityBlocks').where('feedId', '=', feedId).execute();
  if (dates.length === 0) return;
  await transaction
    .insertInto('availabilityBlocks')
    .values(dates.map((date) => ({ listingId, feedId, date, reason: 'external' })))
    .execute();
}
