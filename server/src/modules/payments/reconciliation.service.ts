import { addToInstant } from '@zaure/domain/calendarDates';
import type { IncomingHttpHeaders } from 'node:http';
import type { ServerContext } from '../../lib/context';
import { HttpError } from '../../lib/httpError';
import { processRecords } from '../../lib/processRecords';
import { callProvider } from '../../lib/providerCalls';
import { recordPaymentFailure, recordPaymentSuccess } from './outcomes.service';
import {
  findPayment,
  getPayment,
  listPaymentsDueForCheck,
  markPaymentFailed,
  updatePayment,
  type PaymentRow,
} from './payments.repository';
import { getPaymentProvider } from './providerAccess';

// After this period an unpaid attempt is abandoned, and only a webhook reconciles it.
const CHECK_PERIOD_DAYS = 3;
// The interval between periodic checks is this fraction of the payment's age.
const CHECK_BACKOFF_FACTOR = 0.25;

/** Records what the provider reports for `payment`. Idempotent, and safe to run concurrently. */
export async function reconcilePayment(context: ServerContext, payment: PaymentRow): Promise<void> {
  // A success is final. A failure is not: a transfer can arrive after it was reported failed.
  if (payment.paidAt) return;

  const result = await callProvider(context, `getStatus for paymentId ${payment.id}`, () =>
    getPaymentProvider(context).getStatus(payment.providerRef)
  );
  if (result?.status === 'succeeded') {
    await recordPaymentSuccess(context, payment, result.amountKobo);
  } else if (result?.status === 'failed') {
    await recordPaymentFailure(context, payment);
  }
  await setOutcomeUnknown(context, payment, result === undefined);
}

/** The webhook only names a payment, so a duplicate or reordered one cannot change the result. */
export async function handlePaymentWebhook(
  context: ServerContext,
  rawBody: Buffer,
  headers: IncomingHttpHeaders
): Promise<void> {
  const providerRef = getPaymentProvider(context).parseWebhook(rawBody, headers);
  if (!providerRef) throw new HttpError(401, 'invalid_signature', 'The signature is not valid.');
  const payment = await findPayment(context.database, { providerRef });
  if (payment) await reconcilePayment(context, payment);
}

/** Finds the outcomes for which no webhook arrived. */
export async function reconcileOpenPayments(context: ServerContext): Promise<void> {
  const payments = await listPaymentsDueForCheck(context.database, context.clock.getCurrentTime());
  await processRecords(context, payments, checkOpenPayment);
}

async function setOutcomeUnknown(
  { database, clock }: ServerContext,
  payment: PaymentRow,
  isOutcomeUnknown: boolean
): Promise<void> {
  if (isOutcomeUnknown === payment.isOutcomeUnknown) return;
  // A webhook is not sent again, so a failed status query restarts checks that may have ended.
  const nextCheckAt = isOutcomeUnknown ? clock.getCurrentTime() : undefined;
  await updatePayment(database, payment.id, { isOutcomeUnknown, nextCheckAt });
}

async function checkOpenPayment(context: ServerContext, paymentId: string): Promise<void> {
  const { database, clock } = context;
  await reconcilePayment(context, await getPayment(database, { id: paymentId }));

  const reconciledPayment = await getPayment(database, { id: paymentId });
  const nextCheckAt = calculateNextCheckTime(reconciledPayment, clock.getCurrentTime());
  if (!nextCheckAt && reconciledPayment.status === 'pending') {
    await markPaymentFailed(database, paymentId, 'abandoned');
  }
  await updatePayment(database, paymentId, { nextCheckAt });
}

function calculateNextCheckTime(payment: PaymentRow, now: Date): Date | null {
  const hasPeriodEnded = now >= addToInstant(payment.createdAt, CHECK_PERIOD_DAYS, 'day');
  if (payment.paidAt || (hasPeriodEnded && !payment.isOutcomeUnknown)) return null;
  const ageMs = now.getTime() - payment.createdAt.getTime();
  return new Date(now.getTime() + ageMs * CHECK_BACKOFF_FACTOR);
}
