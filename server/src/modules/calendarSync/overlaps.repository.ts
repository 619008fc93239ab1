import type { Selectable } from 'kysely';
import type { Database, Transaction } from '../../lib/database';
import type { CalendarOverlaps } from '../../lib/database.generated';
import {
  BOOKING_SUMMARY_SELECTION,
  type BookingSummaryRow,
} from '../bookings/bookingSummaries.repository';

type OverlapRow = Selectable<CalendarOverlaps>;

export function listOverlaps(database: Database, feedId: string): Promise<OverlapRow[]> {
  return database.selectFrom('calendarOverlaps').selectAll().where('feedId', '=', feedId).execute();
}

export async function upsertOverlap(transaction: Transaction, overlap: OverlapRow): Promise<void> {
  await transaction
    .insertInto('calendarOverlaps')
    .values(overlap)
    .onConflict((conflict) => conflict.columns(['feedId', 'bookingId']).doUpdateSet(overlap))
    .execute();
}

export async function deleteOverlapsExcept(
  transaction: Transaction,
  feedId: string,
  bookingIds: string[]
): Promise<void> {
  await transaction
    .deleteFrom('calendarOverlaps')
    .where('feedId', '=', feedId)
    .$if(bookingIds.length > 0, (query) => query.where('bookingId', 'not in', bookingIds))
    .execute();
}

/** A cancelled booking is omitted at once, although its overlap is deleted by the next sync. */
export function listConflictingBookings(
  database: Database,
  feedId: string
): Promise<BookingSummaryRow[]> {
  return database
    .selectFrom('calendarOverlaps')
    .innerJoin('bookings', 'bookings.id', 'calendarOverlaps.bookingId')
    .select(BOOKING_SUMMARY_SELECTION)
    .where('feedId', '=', feedId)
    .where('isConflict', '=', true)
    .where('bookings.status', 'in', ['requested', 'confirmed'])
    .orderBy('bookings.startDate')
    .execute();
}
