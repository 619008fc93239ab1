import { addToDate, getLagosInstant } from '@zaure/domain/calendarDates';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../lib/database';
import type { DB } from '../../lib/database.generated';
import type { TimeKeyset } from '../../lib/pagination';
import {
  BOOKING_SUMMARY_SELECTION,
  type BookingSummaryRow,
} from '../bookings/bookingSummaries.repository';
import type { PayoutRow } from './payouts.repository';

export interface PayoutDetailRow extends PayoutRow {
  bookings: (BookingSummaryRow & { listingTitle: string })[];
  /** Null when the owner has no payout account. */
  payoutsResumeAt: Date | null;
}

function selectPayoutDetails(
  database: Database,
  ownerId: string
): SelectQueryBuilder<DB, 'payouts', PayoutDetailRow> {
  return database
    .selectFrom('payouts')
    .selectAll('payouts')
    .select((builder) =>
      jsonArrayFrom(
        builder
          .selectFrom('bookings')
          .innerJoin('listings', 'listings.id', 'bookings.listingId')
          .select([...BOOKING_SUMMARY_SELECTION, 'listings.title as listingTitle'])
          .whereRef('bookings.payoutId', '=', 'payouts.id')
          .orderBy('bookings.sequenceNumber')
          .$narrowType<{ listingTitle: NotNull }>()
      ).as('bookings')
    )
    .select((builder) =>
      builder
        .selectFrom('payoutAccounts')
        .select('payoutsResumeAt')
        .where('payoutAccounts.ownerId', '=', ownerId)
        .as('payoutsResumeAt')
    )
    .where('ownerId', '=', ownerId);
}

export function findPayoutDetail(
  database: Database,
  ownerId: string,
  payoutId: string
): Promise<PayoutDetailRow | undefined> {
  return selectPayoutDetails(database, ownerId).where('id', '=', payoutId).executeTakeFirst();
}

interface PayoutListOptions {
  /** `YYYY-MM`. */
  month: string | undefined;
  before: TimeKeyset | undefined;
  rowCount: number;
}

export function listPayoutDetails(
  database: Database,
  ownerId: string,
  { month, before, rowCount }: PayoutListOptions
): Promise<PayoutDetailRow[]> {
  let query = selectPayoutDetails(database, ownerId);
  if (month) {
    const firstDate = `${month}-01`;
    query = query
      .where('dueAt', '>=', getLagosInstant(firstDate, 0))
      .where('dueAt', '<', getLagosInstant(addToDate(firstDate, 1, 'month'), 0));
  }
  if (before) query = query.where(sql<boolean>`(due_at, id) < (${before.time}, ${before.id})`);
  return query.orderBy('dueAt', 'desc').orderBy('id', 'desc').limit(rowCount).execute();
}
