import type { Payment, Refund } from '@zaure/domain/payments';
import type { NestedPaymentRow, PaymentRow } from './payments.repository';
import type { NestedRefundRow } from './refunds.repository';

export function toPayment(row: PaymentRow | NestedPaymentRow): Payment {
  return {
    id: row.id,
    bookingId: row.bookingId,
    providerRef: row.providerRef,
    method: row.method,
    status: row.status,
    amountKobo: row.amountKobo,
    receivedKobo: row.receivedKobo,
    instructions: row.instructions,
    failureReason: row.failureReason,
    isOutcomeUnknown: row.status === 'pending' && row.isOutcomeUnknown,
    createdAt: new Date(row.createdAt).toISOString(),
    paidAt: row.paidAt && new Date(row.paidAt).toISOString(),
  };
}

export function toRefund(row: NestedRefundRow): Refund {
  return {
    id: row.id,
    paymentId: row.paymentId,
    amountKobo: row.amountKobo,
    status: row.status,
    reason: row.reason,
    createdAt: new Date(row.createdAt).toISOString(),
    refundedAt: row.refundedAt && new Date(row.refundedAt).toISOString(),
  };
}
