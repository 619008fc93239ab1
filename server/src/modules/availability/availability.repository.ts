import type { CalendarDay } from '@zaure/domain/availability';
import { getLagosDate, type CalendarDate, type DateRange } from '@zaure/domain/calendarDates';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../../lib/database';

export type OccupiedDayRow = Omit<CalendarDay, 'availableRoomCount'>;

function toSqlRange({ startDate, endDate }: DateRange): RawBuilder<unknown> {
  return sql`daterange(${startDate}, ${endDate})`;
}

/** A SQL predicate: the listing has a free room on every night of the daterange `nights`. */
export function isListingAvailable(
  listingId: Expression<string>,
  nights: Expression<unknown>,
  now: Date
): RawBuilder<boolean> {
  // Most listings have no block in `nights`, which one row of a much smaller table shows.
  return sql`(
    NOT EXISTS (
      SELECT FROM listing_blocked_ranges ranges
      WHERE ranges.listing_id = ${listingId} AND ranges.nights && ${nights}
    )
    OR is_listing_available(${listingId}, ${nights}, ${now})
  )`;
}

export async function listUnavailableDates(
  database: Database,
  listingId: string,
  range: DateRange,
  now: Date
): Promise<CalendarDate[]> {
  const { rows } = await sql<{ date: CalendarDate }>`
    SELECT date FROM list_unavailable_dates(${listingId}, ${toSqlRange(range)}, ${now}) ORDER BY date
  `.execute(database);
  return rows.map(({ date }) => date);
}

/** Returns the days of `range` that have a block of any reason. */
export async function listOccupiedDays(
  database: Database,
  listingId: string,
  range: DateRange,
  now: Date
): Promise<OccupiedDayRow[]> {
  const { rows } = await sql<OccupiedDayRow>`
    SELECT
      date,
      bool_or(reason = 'owner') AS has_owner_block,
      bool_or(reason = 'external') AS has_external_block,
      count(*) FILTER (WHERE reason = 'booking' AND NOT is_held) AS booked_room_count,
      count(*) FILTER (WHERE is_held) AS held_room_count
    FROM list_live_blocks(${listingId}, ${toSqlRange(range)}, ${now})
    GROUP BY date
    ORDER BY date
  `.execute(database);
  return rows;
}

/**
 * The most rooms that are taken on one night from today on. A hold counts until it is released,
 * because a payment can still confirm it.
 */
export async function getMaxBookedRoomCount(
  database: Database,
  listingId: string,
  now: Date
): Promise<number> {
  const fullestNight = await database
    .selectFrom('availabilityBlocks')
    .select((builder) => builder.fn.countAll<number>().as('roomCount'))
    .where('listingId', '=', listingId)
    .where('date', '>=', getLagosDate(now))
    .where('reason', '=', 'booking')
    .groupBy('date')
    .orderBy('roomCount', 'desc')
    .limit(1)
    .executeTakeFirst();
  return fullestNight?.roomCount ?? 0;
}
