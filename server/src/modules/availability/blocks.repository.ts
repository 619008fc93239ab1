import type { CalendarDate } from '@zaure/domain/calendarDates';
import { sql } from 'kysely';
import type { Transaction } from '../../lib/database';
import { prepareQuery } from '../../lib/preparedQuery';
import type { BookingRow } from '../bookings/bookings.repository';

// Every function here requires that `transaction` has locked the listing.

const queryBookingBlockInsert = prepareQuery<{ bookingId: string; now: Date }, { id: number }>(
  (bindArgument) => sql`
    INSERT INTO availability_blocks (listing_id, date, reason, booking_id, room_index)
    SELECT listing_id, night, 'booking', booking_id, (
      SELECT candidate FROM generate_series(0, room_count - 1) AS candidate
      WHERE candidate NOT IN (
        SELECT room_index FROM availability_blocks
        WHERE listing_id = nights.listing_id AND date = night AND room_index IS NOT NULL
      )
      LIMIT 1
    )
    FROM (
      SELECT bookings.id AS booking_id, listing_id, room_count,
        start_date + generate_series(0, end_date - start_date - 1) AS night
      FROM bookings JOIN listings ON listings.id = listing_id
      WHERE bookings.id = ${bindArgument('bookingId')}
        AND is_listing_available(listing_id, daterange(start_date, end_date), ${bindArgument('now')})
    ) AS nights
    RETURNING id
  `
);

/**
 * Takes a free room for every night of the booking, or takes none and returns false. The holds that
 * expired by `now` must already be released, because their blocks still occupy room indexes.
 */
export async function insertBookingBlocks(
  transaction: Transaction,
  bookingId: string,
  now: Date
): Promise<boolean> {
  const blocks = await queryBookingBlockInsert(transaction, { bookingId, now });
  return blocks.length > 0;
}

export async function deleteBookingBlocks(
  transaction: Transaction,
  booking: BookingRow
): Promise<void> {
  // The listing and the dates select by index, so bookingId needs no index of its own.
  await transaction
    .deleteFrom('availabilityBlocks')
    .where('listingId', '=', booking.listingId)
    .where('date', '>=', booking.startDate)
    .where('date', '<', booking.endDate)
    .where('bookingId', '=', booking.id)
    .execute();
}

export async function insertOwnerBlocks(
  transaction: Transaction,
  listingId: string,
  dates: CalendarDate[]
): Promise<void> {
  await transaction
    .insertInto('availabilityBlocks')
    .values(dates.map((date) => ({ listingId, date, reason: 'owner' })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteOwnerBlocks(
  transaction: Transaction,
  listingId: string,
  dates: CalendarDate[]
): Promise<void> {
  await transaction
    .deleteFrom('availabilityBlocks')
    .where('listingId', '=', listingId)
    .where('date', 'in', dates)
    .where('reason', '=', 'owner')
    .execute();
}
