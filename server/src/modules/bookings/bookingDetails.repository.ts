import type { BookingRole, BookingSegment } from '@zaure/domain/bookings';
import type { Coordinates } from '@zaure/domain/locations';
import { sql, type NotNull, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../lib/database';
import type { DB } from '../../lib/database.generated';
import { prepareQuery } from '../../lib/preparedQuery';
import { selectPublicUser, type PublicUserRow } from '../accounts/users.repository';
import { selectListingSummary, type ListingSummaryRow } from '../listings/summaries.repository';
import { selectCurrentPayment, type NestedPaymentRow } from '../payments/payments.repository';
import { selectRefunds, type NestedRefundRow } from '../payments/refunds.repository';
import type { BookingRow } from './bookings.repository';

export interface BookingDetailRow extends BookingRow {
  listing: ListingSummaryRow;
  privateLocation: Coordinates & { address: string };
  tenant: PublicUserRow;
  owner: PublicUserRow;
  payment: NestedPaymentRow | null;
  refunds: NestedRefundRow[];
  hasReview: boolean;
  problemTicketId: string | null;
}

/** A query on `bookings` whose rows toBooking accepts. */
export function selectBookingDetails(
  database: Database
): SelectQueryBuilder<DB, 'bookings', BookingDetailRow> {
  return database
    .selectFrom('bookings')
    .selectAll('bookings')
    .select((builder) => [
      selectListingSummary('bookings.listingId').as('listing'),
      jsonObjectFrom(
        builder
          .selectFrom('listings')
          .select(['address', 'latitude', 'longitude'])
          .whereRef('listings.id', '=', 'bookings.listingId')
          .$narrowType<Record<'address' | 'latitude' | 'longitude', NotNull>>()
      )
        .$notNull()
        .as('privateLocation'),
      selectPublicUser('bookings.tenantId').as('tenant'),
      selectPublicUser('bookings.ownerId').as('owner'),
      selectCurrentPayment('bookings.id').as('payment'),
      selectRefunds('bookings.id').as('refunds'),
      sql<boolean>`EXISTS (SELECT 1 FROM reviews WHERE booking_id = bookings.id)`.as('hasReview'),
      builder
        .selectFrom('tickets')
        .select('tickets.id')
        .whereRef('tickets.bookingId', '=', 'bookings.id')
        .where('problemKind', 'is not', null)
        .as('problemTicketId'),
    ]);
}

const queryBookingDetail = prepareQuery<{ bookingId: string }, BookingDetailRow>(
  (bindArgument, database) =>
    selectBookingDetails(database).where('id', '=', bindArgument('bookingId'))
);

export async function findBookingDetail(
  database: Database,
  bookingId: string
): Promise<BookingDetailRow | undefined> {
  const [row] = await queryBookingDetail(database, { bookingId });
  return row;
}

interface SegmentDefinition {
  predicate: RawBuilder<boolean>;
  sortColumn: keyof BookingRow;
  direction: 'asc' | 'desc';
}

const SEGMENTS: Record<BookingSegment, SegmentDefinition> = {
  upcoming: { predicate: sql`closed_at IS NULL`, sortColumn: 'startDate', direction: 'asc' },
  pending: { predicate: sql`status = 'requested'`, sortColumn: 'responseDueAt', direction: 'asc' },
  confirmed: { predicate: sql`status = 'confirmed'`, sortColumn: 'startDate', direction: 'asc' },
  past: {
    // Omits an unpaid hold that has no refund.
    predicate: sql`closed_at IS NOT NULL AND (
      paid_at IS NOT NULL OR EXISTS (SELECT 1 FROM refunds WHERE booking_id = bookings.id)
    )`,
    sortColumn: 'closedAt',
    direction: 'desc',
  },
};

interface BookingListOptions {
  role: BookingRole;
  segment: BookingSegment;
  afterBookingId: string | undefined;
  rowCount: number;
}

export function listBookingDetails(
  database: Database,
  userId: string,
  { role, segment, afterBookingId, rowCount }: BookingListOptions
): Promise<BookingDetailRow[]> {
  const { predicate, sortColumn, direction } = SEGMENTS[segment];
  let query = selectBookingDetails(database).where(predicate);

  query =
    role === 'tenant'
      ? query.where('tenantId', '=', userId)
      : query.where('ownerId', '=', userId).where('paidAt', 'is not', null);

  if (afterBookingId) {
    const keyset = sql`${sql.ref(sortColumn)}, sequence_number`;
    query = query.where(
      sql`(${keyset})`,
      direction === 'asc' ? '>' : '<',
      sql`(SELECT ${keyset} FROM bookings WHERE id = ${afterBookingId})`
    );
  }
  return query
    .orderBy(sortColumn, direction)
    .orderBy('sequenceNumber', direction)
    .limit(rowCount)
    .execute();
}
