import type { Selectable, Updateable } from 'kysely';
import type { Database, Transaction } from '../../lib/database';
import type { Payouts } from '../../lib/database.generated';

export type PayoutRow = Selectable<Payouts>;

/** Adds to the owner's payout for dueAt whose transfer has not started, or creates that payout. */
export function addToOpenPayout(
  transaction: Transaction,
  share: Pick<PayoutRow, 'ownerId' | 'dueAt' | 'amountKobo'>
): Promise<{ id: string }> {
  return transaction
    .insertInto('payouts')
    .values(share)
    .onConflict((conflict) =>
      conflict
        .columns(['ownerId', 'dueAt'])
        .where('transferStartedAt', 'is', null)
        .doUpdateSet((builder) => ({
          amountKobo: builder('payouts.amountKobo', '+', share.amountKobo),
        }))
    )
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** Returns undefined when the payout was deleted because its last share was removed. */
export function lockPayout(
  transaction: Transaction,
  payoutId: string
): Promise<PayoutRow | undefined> {
  return transaction
    .selectFrom('payouts')
    .selectAll()
    .where('id', '=', payoutId)
    .forUpdate()
    .executeTakeFirst();
}

export function updatePayout(
  transaction: Transaction,
  payoutId: string,
  changes: Updateable<Payouts>
): Promise<PayoutRow> {
  return transaction
    .updateTable('payouts')
    .set(changes)
    .where('id', '=', payoutId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deletePayout(transaction: Transaction, payoutId: string): Promise<void> {
  await transaction.deleteFrom('payouts').where('id', '=', payoutId).execute();
}

/** Omits a payout whose owner was already prompted and still has no bank account. */
export function listDuePayouts(database: Database, now: Date): Promise<{ id: string }[]> {
  return database
    .selectFrom('payouts')
    .leftJoin('payoutAccounts', 'payoutAccounts.ownerId', 'payouts.ownerId')
    .select('payouts.id')
    .where('status', '=', 'scheduled')
    .where('dueAt', '<=', now)
    .where((builder) =>
      builder.or([
        builder('payoutAccounts.ownerId', 'is not', null),
        builder('accountPromptedAt', 'is', null),
        builder('transferRef', 'is not', null),
      ])
    )
    .orderBy('dueAt')
    .execute();
}
