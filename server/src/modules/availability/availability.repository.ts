import type { CalendarDay } from '@zaure/domain/availability';
import { getLagosDate, type CalendarDate, type DateRange } from '@zaure/domain/calendarDates';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../../lib/database';

/** A value, or an expression on the row of an outer query. */
type Operand<Value> = Value | Expression<Value>;

interface ListingNights {
  listingId: Operand<string>;
  startDate: Operand<CalendarDate>;
  endDate: Operand<CalendarDate>;
}

interface AvailabilityCriteria extends ListingNights {
  roomCount: Operand<number>;
}

export type OccupiedDayRow = Omit<CalendarDay, 'availableRoomCount'>;

/** An expired hold stops counting at once, although its blocks are deleted later. */
function selectLiveBlocks(nights: ListingNights, now: Date): RawBuilder<unknown> {
  return sql`(
    SELECT block.date, block.reason, hold.id IS NOT NULL AS is_held
    FROM availability_blocks AS block
    LEFT JOIN bookings AS hold ON hold.id = block.booking_id
      AND hold.listing_id = block.listing_id AND hold.status = 'pending_payment'
    WHERE block.listing_id = ${nights.listingId}
      AND block.date >= ${nights.startDate} AND block.date < ${nights.endDate}
      AND (hold.id IS NULL OR hold.hold_expires_at > ${now})
  ) AS live_blocks`;
}

function selectUnavailableDates(
  criteria: AvailabilityCriteria,
  now: Date
): RawBuilder<{ date: CalendarDate }> {
  return sql`
    SELECT date FROM ${selectLiveBlocks(criteria, now)}
    GROUP BY date
    HAVING bool_or(reason <> 'booking') OR count(*) >= ${criteria.roomCount}
    ORDER BY date
  `;
}

/** A SQL predicate: every night from startDate up to endDate has a free room. */
export function isListingAvailable(criteria: AvailabilityCriteria, now: Date): RawBuilder<boolean> {
  return sql`NOT EXISTS (${selectUnavailableDates(criteria, now)})`;
}

export async function listUnavailableDates(
  database: Database,
  listing: { id: string; roomCount: number },
  { startDate, endDate }: DateRange,
  now: Date
): Promise<CalendarDate[]> {
  const criteria = { listingId: listing.id, roomCount: listing.roomCount, startDate, endDate };
  const { rows } = await selectUnavailableDates(criteria, now).execute(database);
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
    FROM ${selectLiveBlocks({ listingId, ...range }, now)}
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
