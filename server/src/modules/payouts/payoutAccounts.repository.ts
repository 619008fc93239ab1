import type { Selectable } from 'kysely';
import type { Database } from '../../lib/database';
import type { PayoutAccounts } from '../../lib/database.generated';

export type PayoutAccountRow = Selectable<PayoutAccounts>;

export function findPayoutAccount(
  database: Database,
  ownerId: string
): Promise<PayoutAccountRow | undefined> {
  return database
    .selectFrom('payoutAccounts')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
}

export async function upsertPayoutAccount(
  database: Database,
  account: PayoutAccountRow
): Promise<void> {
  await database
    .insertInto('payoutAccounts')
    .values(account)
    .onConflict((conflict) => conflict.column('ownerId').doUpdateSet(account))
    .execute();
}
