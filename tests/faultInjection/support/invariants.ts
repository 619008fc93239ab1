import { queryRows } from './storage';

export function listOversoldNights() {
  return queryRows(`
    SELECT listing_id, night
    FROM bookings
    JOIN listings ON listings.id = listing_id
    CROSS JOIN generate_series(start_date, end_date - 1, '1 day') AS night
    WHERE bookings.status = 'confirmed'
    GROUP BY listing_id, night, room_count
    HAVING count(*) > room_count
  `);
}

/** What the provider holds, and what the server says that money is for. */
export async function getBalances() {
  const [balances] = await queryRows(`
    SELECT
      (SELECT sum(amount_kobo)::bigint FROM fake_providers.payments WHERE outcome = 'succeeded')
        AS received_kobo,
      (SELECT sum(amount_kobo)::bigint FROM fake_providers.refunds) AS refunded_kobo,
      (SELECT sum(amount_kobo)::bigint FROM payouts) AS payout_kobo,
      (SELECT sum(service_fee_kobo)::bigint FROM bookings WHERE status = 'confirmed') AS fee_kobo
  `);
  return balances;
}

export function listUnfinishedWork() {
  return queryRows(`
    SELECT 'payment' AS kind, id::text FROM payments
    WHERE paid_at IS NULL
      AND provider_ref IN (SELECT ref FROM fake_providers.payments WHERE outcome = 'succeeded')
    UNION ALL SELECT 'refund', id::text FROM refunds WHERE status <> 'succeeded'
    UNION ALL SELECT 'push', id::text FROM notifications WHERE delivery_batch_id IS NOT NULL
    UNION ALL SELECT task_identifier, id::text FROM graphile_worker.jobs
    WHERE locked_at IS NOT NULL OR attempts < max_attempts
  `);
}

export async function listFailedJobNames() {
  const jobs = await queryRows(
    'SELECT task_identifier FROM graphile_worker.jobs WHERE last_error IS NOT NULL'
  );
  return jobs.map((job) => job.taskIdentifier);
}
