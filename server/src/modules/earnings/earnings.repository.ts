import type { MonthlyEarnings } from '@zaure/domain/earnings';
import type { PayoutStatus } from '@zaure/domain/payouts';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../lib/database';

function sumAmounts(status: PayoutStatus): RawBuilder<number> {
  return sql`coalesce(sum(amount_kobo) FILTER (WHERE status = ${status}), 0)::bigint`;
}

/** Oldest month first. */
export function listMonthlyEarnings(
  database: Database,
  ownerId: string
): Promise<MonthlyEarnings[]> {
  return database
    .selectFrom('payouts')
    .select([
      sql<string>`to_char(due_at AT TIME ZONE 'Africa/Lagos', 'YYYY-MM')`.as('month'),
      sumAmounts('paid').as('paidKobo'),
      sumAmounts('scheduled').as('scheduledKobo'),
      sumAmounts('failed').as('failedKobo'),
      sql<number>`sum(amount_kobo)::bigint`.as('totalKobo'),
    ])
    .where('ownerId', '=', ownerId)
    .groupBy('month')
    .orderBy('month')
    .execute();
}
