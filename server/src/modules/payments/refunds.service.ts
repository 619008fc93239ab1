import type { RefundReason } from '@zaure/domain/payments';
import type { ServerContext } from '../../lib/context';
import type { Transaction } from '../../lib/database';
import { HttpError } from '../../lib/httpError';
import { enqueueJob, type Job } from '../../lib/jobQueue';
import { processRecords } from '../../lib/processRecords';
import { callProvider } from '../../lib/providerCalls';
import { lockBooking } from '../bookings/bookings.repository';
import { notifyRefundFailed, notifyRefundSucceeded } from './paymentNotifications';
import { getPayment, updatePayment, type PaymentRow } from './payments.repository';
import { getPaymentProvider } from './providerAccess';
import {
  findRefund,
  insertRefund,
  listPendingRefunds,
  updateRefund,
  type RefundRow,
} from './refunds.repository';

export const SEND_REFUND_JOB: Job = { name: 'send_refund', run: sendRefund };

/** Records a pending refund, which is sent to the provider after `transaction` commits. */
export async function createRefund(
  transaction: Transaction,
  payment: PaymentRow,
  { amountKobo, reason, now }: { amountKobo: number; reason: RefundReason; now: Date }
): Promise<void> {
  await updatePayment(transaction, payment.id, { refundTotalKobo: amountKobo });
  const refund = await insertRefund(transaction, {
    paymentId: payment.id,
    bookingId: payment.bookingId,
    amountKobo,
    reason,
    createdAt: now,
  });
  await enqueueJob(transaction, SEND_REFUND_JOB, refund.id);
}

/** For support. The new attempt has the idempotency key of the failed one. */
export async function retryRefund(transaction: Transaction, refundId: string): Promise<void> {
  const wasFailed = await updateRefund(transaction, refundId, ['failed'], { status: 'pending' });
  if (!wasFailed) throw new HttpError(409, 'refund_not_failed', 'This refund has not failed.');
  await enqueueJob(transaction, SEND_REFUND_JOB, refundId);
}

/** Retries refunds that the provider left pending, and those whose job a killed worker held. */
export async function sendPendingRefunds(context: ServerContext): Promise<void> {
  await processRecords(context, await listPendingRefunds(context.database), sendRefund);
}

async function sendRefund(context: ServerContext, refundId: string): Promise<void> {
  const refund = await findRefund(context.database, refundId);
  if (refund?.status !== 'pending') return;

  const payment = await getPayment(context.database, { id: refund.paymentId });
  // With no response the refund stays pending, and idempotencyKey makes the retry safe.
  const request = { amountKobo: refund.amountKobo, idempotencyKey: refund.id };
  const status = await callProvider(context, `refund for refundId ${refundId}`, () =>
    getPaymentProvider(context).refund(payment.providerRef, request)
  );
  if (status === 'succeeded') await recordRefundSuccess(context, refund, payment);
  if (status === 'failed') await recordRefundFailure(context, refund);
}

async function recordRefundSuccess(
  context: ServerContext,
  refund: RefundRow,
  payment: PaymentRow
): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    const booking = await lockBooking(transaction, refund.bookingId);
    const isFirstReport = await updateRefund(transaction, refund.id, ['pending', 'failed'], {
      status: 'succeeded',
      refundedAt: context.clock.getCurrentTime(),
    });
    if (!isFirstReport) return;

    if (refund.amountKobo === payment.receivedKobo) {
      await updatePayment(transaction, payment.id, { status: 'refunded' });
    }
    await notifyRefundSucceeded(context, { transaction, booking }, refund.amountKobo);
  });
}

async function recordRefundFailure(context: ServerContext, refund: RefundRow): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    const booking = await lockBooking(transaction, refund.bookingId);
    const wasPending = await updateRefund(transaction, refund.id, ['pending'], {
      status: 'failed',
    });
    if (wasPending) await notifyRefundFailed(context, { transaction, booking }, refund.amountKobo);
  });
}
