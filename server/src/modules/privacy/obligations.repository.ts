import { sql } from 'kysely';
import type { Database, Transaction } from '../../lib/database';
import type { BookingRow } from '../bookings/bookings.repository';

/** The amounts that are owed to one user and not yet paid. */
export interface OutstandingBalance {
  /** Unpaid payouts, and the shares of bookings whose payout is frozen. */
  earningsKobo: number;
  refundKobo: number;
  hasFailedPayout: boolean;
  hasFailedRefund: boolean;
  hasPayoutAccount: boolean;
}

/** The bookings of userId, as tenant or owner, that are not declined, cancelled or completed. */
export function listOpenBookings(database: Database, userId: string): Promise<BookingRow[]> {
  // Each alternative matches one partial index.
  return database
    .selectFrom('bookings')
    .selectAll()
    .where(
      sql<boolean>`
        tenant_id = ${userId} AND closed_at IS NULL
        OR owner_id = ${userId} AND status = 'pending_payment'
        OR owner_id = ${userId} AND status = 'requested'
        OR owner_id = ${userId} AND status = 'confirmed'
      `
    )
    .execute();
}

export function getOutstandingBalance(
  database: Database,
  userId: string
): Promise<OutstandingBalance> {
  const payouts = sql`payouts WHERE owner_id = ${userId} AND status <> 'paid'`;
  const frozenBookings = sql`
    bookings WHERE owner_id = ${userId} AND paid_at IS NOT NULL AND payout_frozen_at IS NOT NULL
  `;
  const refunds = sql`
    refunds WHERE status <> 'succeeded'
      AND booking_id IN (SELECT id FROM bookings WHERE tenant_id = ${userId})
  `;
  return database
    .selectNoFrom([
      sql<number>`(
        (SELECT coalesce(sum(amount_kobo), 0) FROM ${payouts})
        + (SELECT coalesce(sum(owner_amount_kobo), 0) FROM ${frozenBookings})
      )::bigint`.as('earningsKobo'),
      sql<number>`(SELECT coalesce(sum(amount_kobo), 0)::bigint FROM ${refunds})`.as('refundKobo'),
      sql<boolean>`EXISTS (SELECT FROM ${payouts} AND status = 'failed')`.as('hasFailedPayout'),
      sql<boolean>`EXISTS (SELECT FROM ${refunds} AND status = 'failed')`.as('hasFailedRefund'),
      sql<boolean>`EXISTS (SELECT FROM payout_accounts WHERE owner_id = ${userId})`.as(
        'hasPayoutAccount'
      ),
    ])
    .executeTakeFirstOrThrow();
}

export async function deleteBankDetails(transaction: Transaction, ownerId: string): Promise<void> {
  await transaction.deleteFrom('payoutAccounts').where('ownerId', '=', ownerId).execute();
  await transaction
    .updateTable('payouts')
    .set({ destination: null })
    .where('ownerId', '=', ownerId)
    .where('destination', 'is not', null)
    .execute();
}
