import {
  addToDate,
  formatDate,
  getLagosInstant,
  type CalendarDate,
} from '@zaure/domain/calendarDates';
import type { Dashboard, PayoutPreview } from '@zaure/domain/dashboard';
import type { PayoutStatus } from '@zaure/domain/payouts';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../lib/database';
import type { DB } from '../../lib/database.generated';
import { selectBookingDetails, type BookingDetailRow } from '../bookings/bookingDetails.repository';

const MAX_REQUEST_COUNT = 3;
const MAX_STAY_COUNT = 20;

interface OwnerTotalsRow extends Pick<Dashboard, 'hasListings' | 'nextPayout' | 'failedPayout'> {
  /** Null when the owner has no payout account. */
  payoutsResumeAt: Date | null;
  /** Null when no payout is due in the month. */
  earnedThisMonthKobo: number | null;
  rating: Pick<Dashboard, 'ratingAverage' | 'ratingCount'>;
}

export interface CountedBookingRow extends BookingDetailRow {
  /** The number of matching bookings before the limit. */
  totalCount: number;
}

export function getOwnerTotals(
  database: Database,
  ownerId: string,
  today: CalendarDate
): Promise<OwnerTotalsRow> {
  const monthStart = formatDate(today, 'YYYY-MM-01');
  const listings = database.selectFrom('listings').where('ownerId', '=', ownerId);
  const payouts = database.selectFrom('payouts').where('ownerId', '=', ownerId);
  const selectEarliestPayout = (status: PayoutStatus): RawBuilder<PayoutPreview | null> =>
    jsonObjectFrom(
      payouts
        .select(['id', 'amountKobo', 'dueAt'])
        .where('status', '=', status)
        .orderBy('dueAt')
        .limit(1)
    );

  return database
    .selectNoFrom((builder) => [
      builder.exists(listings.select('id')).$castTo<boolean>().as('hasListings'),
      builder
        .selectFrom('payoutAccounts')
        .select('payoutsResumeAt')
        .where('ownerId', '=', ownerId)
        .as('payoutsResumeAt'),
      payouts
        .select(sql<number>`sum(amount_kobo)::bigint`.as('amountKobo'))
        .where('dueAt', '>=', getLagosInstant(monthStart, 0))
        .where('dueAt', '<', getLagosInstant(addToDate(monthStart, 1, 'month'), 0))
        .as('earnedThisMonthKobo'),
      selectEarliestPayout('scheduled').as('nextPayout'),
      selectEarliestPayout('failed').as('failedPayout'),
      jsonObjectFrom(
        listings
          .select([
            sql<number>`coalesce(sum(rating_average * rating_count) / sum(rating_count), 0)`.as(
              'ratingAverage'
            ),
            sql<number>`coalesce(sum(rating_count), 0)`.as('ratingCount'),
          ])
          .where('ratingCount', '>', 0)
      )
        .$notNull()
        .as('rating'),
    ])
    .executeTakeFirstOrThrow();
}

function selectCountedBookings(
  database: Database,
  ownerId: string
): SelectQueryBuilder<DB, 'bookings', CountedBookingRow> {
  return selectBookingDetails(database)
    .select((builder) => builder.fn.countAll<number>().over().as('totalCount'))
    .where('ownerId', '=', ownerId);
}

/** Omits a request whose deadline has passed but that the periodic task has not declined yet. */
export function listOpenRequests(
  database: Database,
  ownerId: string,
  now: Date
): Promise<CountedBookingRow[]> {
  return selectCountedBookings(database, ownerId)
    .where('status', '=', 'requested')
    .where('responseDueAt', '>', now)
    .orderBy('responseDueAt')
    .orderBy('sequenceNumber')
    .limit(MAX_REQUEST_COUNT)
    .execute();
}

export function listStaysByDate(
  database: Database,
  ownerId: string,
  dateColumn: 'startDate' | 'endDate',
  date: CalendarDate
): Promise<CountedBookingRow[]> {
  return selectCountedBookings(database, ownerId)
    .where('status', '=', 'confirmed')
    .where(dateColumn, '=', date)
    .orderBy('sequenceNumber')
    .limit(MAX_STAY_COUNT)
    .execute();
}
