import type { TransactionEntry, TransactionKind } from '@zaure/domain/transactions';
import { sql } from 'kysely';
import type { Database } from '../../lib/database';

interface TransactionEntryRow extends Omit<TransactionEntry, 'occurredAt'> {
  occurredAt: Date;
}

interface TransactionListOptions {
  now: Date;
  before: { time: Date; kind: TransactionKind; id: string } | undefined;
  rowCount: number;
}

/**
 * Lists a user's payments, refunds and due payouts, newest first. At one instant, the order by
 * kind puts a refund above its payment. An attempt that never reached a bank is omitted.
 */
export async function listTransactionEntries(
  database: Database,
  userId: string,
  { now, before, rowCount }: TransactionListOptions
): Promise<TransactionEntryRow[]> {
  const keysetPredicate = before
    ? sql`(occurred_at, kind, id) < (${before.time}, ${before.kind}, ${before.id})`
    : sql`true`;

  const { rows } = await sql<TransactionEntryRow>`
    WITH entries (id, kind, status, amount_kobo, occurred_at, booking_id, has_receipt) AS (
      SELECT payments.id, 'payment', payments.status::text,
        -coalesce(nullif(received_kobo, 0), amount_kobo),
        coalesce(payments.paid_at, payments.created_at), booking_id, is_applied
      FROM payments JOIN bookings ON bookings.id = booking_id
      WHERE tenant_id = ${userId} AND (payments.status <> 'failed' OR failure_reason = 'declined')

      UNION ALL
      SELECT refunds.id, 'refund', refunds.status::text, amount_kobo,
        refunds.created_at, booking_id, false
      FROM refunds JOIN bookings ON bookings.id = booking_id
      WHERE tenant_id = ${userId}

      UNION ALL
      SELECT id, 'payout', status::text, amount_kobo, coalesce(paid_at, due_at), NULL, false
      FROM payouts
      WHERE owner_id = ${userId} AND due_at <= ${now}
    ),
    page AS (
      SELECT * FROM entries
      WHERE ${keysetPredicate}
      ORDER BY occurred_at DESC, kind DESC, id DESC
      LIMIT ${rowCount}
    )
    SELECT page.id, kind, page.status, amount_kobo, occurred_at, has_receipt,
      first_booking.id AS booking_id, booking_count, listings.title AS listing_title
    FROM page
    CROSS JOIN LATERAL (
      SELECT bookings.id, listing_id, count(*) OVER () AS booking_count
      FROM bookings
      WHERE bookings.id = page.booking_id OR bookings.payout_id = page.id
      ORDER BY sequence_number
      LIMIT 1
    ) AS first_booking
    JOIN listings ON listings.id = first_booking.listing_id
    ORDER BY occurred_at DESC, kind DESC, page.id DESC
  `.execute(database);
  return rows;
}
