import type { CalendarDate } from '@zaure/domain/calendarDates';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database, Transaction } from '../../lib/database';
import type { Bookings } from '../../lib/database.generated';
import { createNotFoundError } from '../../lib/httpError';
import { prepareQuery } from '../../lib/preparedQuery';
import { generateBookingReference } from './bookingReference';

export type BookingRow = Selectable<Bookings>;
export type BookingChanges = Partial<Omit<BookingRow, 'id' | 'sequenceNumber'>>;
export type HoldRow = Pick<BookingRow, 'id' | 'listingId' | 'startDate' | 'periodCount'>;

/** Returns the id of the booking. */
export async function insertBooking(
  transaction: Transaction,
  booking: Omit<Insertable<Bookings>, 'reference'>
): Promise<string> {
  const row = await transaction
    .insertInto('bookings')
    .values({ ...booking, reference: generateBookingReference() })
    .onConflict((conflict) => conflict.column('reference').doNothing())
    .returning('id')
    .executeTakeFirst();
  // No row is returned when another booking has the same random reference.
  return row?.id ?? insertBooking(transaction, booking);
}

export function findBooking(
  database: Database,
  bookingId: string
): Promise<BookingRow | undefined> {
  return database.selectFrom('bookings').selectAll().where('id', '=', bookingId).executeTakeFirst();
}

/** Throws a 404 if the booking does not exist. */
export function lockBooking(transaction: Transaction, bookingId: string): Promise<BookingRow> {
  return transaction
    .selectFrom('bookings')
    .selectAll()
    .where('id', '=', bookingId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('booking'));
}

export function updateBooking(
  transaction: Transaction,
  bookingId: string,
  changes: BookingChanges
): Promise<BookingRow> {
  return transaction
    .updateTable('bookings')
    .set(changes)
    .where('id', '=', bookingId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

// A prepared query can use a partial index only when its condition is a literal.
const queryLiveHolds = prepareQuery<{ tenantId: string; now: Date }, HoldRow>(
  (bindArgument, database) =>
    database
      .selectFrom('bookings')
      .select(['id', 'listingId', 'startDate', 'periodCount'])
      .where('tenantId', '=', bindArgument('tenantId'))
      .where('closedAt', 'is', null)
      .where('status', '=', sql.lit('pending_payment'))
      .where('holdExpiresAt', '>', bindArgument('now'))
);

export function listLiveHolds(database: Database, tenantId: string, now: Date): Promise<HoldRow[]> {
  return queryLiveHolds(database, { tenantId, now });
}

const queryExpiredListingHolds = prepareQuery<{ listingId: string; now: Date }, { id: string }>(
  (bindArgument, database) =>
    database
      .selectFrom('bookings')
      .select('id')
      .where('listingId', '=', bindArgument('listingId'))
      .where('status', '=', sql.lit('pending_payment'))
      .where('holdExpiresAt', '<=', bindArgument('now'))
);

export function listExpiredListingHolds(
  database: Database,
  listingId: string,
  now: Date
): Promise<{ id: string }[]> {
  return queryExpiredListingHolds(database, { listingId, now });
}

/** Whether the tenant booked and paid for a night of `hold` again after `hold` expired. */
export async function hasReplacementBooking(
  database: Database,
  hold: BookingRow
): Promise<boolean> {
  const row = await database
    .selectFrom('bookings')
    .select('id')
    .where('tenantId', '=', hold.tenantId)
    .where('listingId', '=', hold.listingId)
    .where('createdAt', '>=', hold.holdExpiresAt)
    .where('startDate', '<', hold.endDate)
    .where('endDate', '>', hold.startDate)
    .where('paidAt', 'is not', null)
    .where('closedAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

export function listExpiredHolds(database: Database, now: Date): Promise<{ id: string }[]> {
  return database
    .selectFrom('bookings')
    .select('id')
    .where('status', '=', 'pending_payment')
    .where('holdExpiresAt', '<=', now)
    .execute();
}

export function listExpiredRequests(database: Database, now: Date): Promise<{ id: string }[]> {
  return database
    .selectFrom('bookings')
    .select('id')
    .where('status', '=', 'requested')
    .where('responseDueAt', '<=', now)
    .execute();
}

export function listEndedStays(database: Database, today: CalendarDate): Promise<{ id: string }[]> {
  return database
    .selectFrom('bookings')
    .select('id')
    .where('status', '=', 'confirmed')
    .where('endDate', '<', today)
    .execute();
}
