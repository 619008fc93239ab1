import type { RefundRequest } from '@zaure/server/lib/paymentProvider';
import type { FakeOutcome } from './fakeOutcomes';
import type { FakePaymentRow, ProviderDatabase } from './providerDatabase';

export async function insertFakePayment(
  database: ProviderDatabase,
  payment: FakePaymentRow
): Promise<void> {
  await database
    .insertInto('payments')
    .values(payment)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Returns the payment with its outcome at `now`. Inside a transaction it also locks the row. */
export async function findFakePayment(
  database: ProviderDatabase,
  ref: string,
  now: Date
): Promise<FakePaymentRow | undefined> {
  const payment = await database
    .selectFrom('payments')
    .selectAll()
    .where('ref', '=', ref)
    .forUpdate()
    .executeTakeFirst();
  return payment?.succeedsAt && payment.succeedsAt <= now
    ? { ...payment, outcome: 'succeeded' }
    : payment;
}

export async function updateFakePayment(
  database: ProviderDatabase,
  ref: string,
  changes: Partial<FakePaymentRow>
): Promise<void> {
  await database.updateTable('payments').set(changes).where('ref', '=', ref).execute();
}

export async function getRefundedKobo(database: ProviderDatabase, ref: string): Promise<number> {
  const refunds = await listRefunds(database, ref);
  return refunds.reduce((totalKobo, refund) => totalKobo + refund.amountKobo, 0);
}

function listRefunds(database: ProviderDatabase, ref: string): Promise<RefundRequest[]> {
  return database.selectFrom('refunds').selectAll().where('ref', '=', ref).execute();
}

/** With the refund outcome `timeout` the money moves, as when only the response is lost. */
export function refundFakePayment(
  database: ProviderDatabase,
  ref: string,
  request: RefundRequest,
  now: Date
): Promise<FakeOutcome> {
  return database.transaction().execute(async (transaction) => {
    const payment = await findFakePayment(transaction, ref, now);
    if (!payment || payment.outcome === 'pending') return 'failed';
    const { refundOutcome } = payment;

    const refunds = await listRefunds(transaction, ref);
    if (refunds.some(({ idempotencyKey }) => idempotencyKey === request.idempotencyKey)) {
      return refundOutcome === 'timeout' ? 'timeout' : 'succeeded';
    }

    const refundableKobo = payment.amountKobo - (await getRefundedKobo(transaction, ref));
    if (request.amountKobo > refundableKobo) return 'failed';
    if (refundOutcome === 'succeeded' || refundOutcome === 'timeout') {
      await transaction
        .insertInto('refunds')
        .values({ ...request, ref })
        .execute();
    }
    return refundOutcome;
  });
}
