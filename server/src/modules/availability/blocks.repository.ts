import { countNights, type CalendarDate } from '@zaure/domain/calendarDates';
import { sql } from 'kysely';
import type { Transaction } from '../../lib/database';
import type { BookingRow } from '../bookings/bookings.repository';
import type { ListingRow } from '../listings/listings.repository';
import { isListingAvailable } from './availability.repository';

// Every function here requires that `transaction` has locked the listing.

/**
 * Takes a free room for every night of `booking`, or takes none and returns false. The holds that
 * expired by `now` must already be released, because their blocks still occupy room indexes.
 */
export async function insertBookingBlocks(
  transaction: Transaction,
  listing: ListingRow,
  booking: BookingRow,
  now: Date
): Promise<boolean> {
  const { numAffectedRows } = await sql`
    INSERT INTO availability_blocks (listing_id, date, reason, booking_id, room_index)
    SELECT ${listing.id}, night, 'booking', ${booking.id}, (
      SELECT candidate FROM generate_series(0, ${listing.roomCount - 1}::integer) AS candidate
      WHERE candidate NOT IN (
        SELECT room_index FROM availability_blocks
        WHERE listing_id = ${listing.id} AND date = night AND room_index IS NOT NULL
      )
      LIMIT 1
    )
    FROM (
      SELECT ${booking.startDate}::date + generate_series(0, ${countNights(booking) - 1}::integer)
    ) AS nights (night)
    WHERE ${isListingAvailable({ ...booking, roomCount: listing.roomCount }, now)}
  `.execute(transaction);
  return Boolean(numAffectedRows);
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
