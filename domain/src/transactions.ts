import { formatNaira } from './money';
import type { PaymentStatus, RefundStatus } from './payments';
import type { PayoutStatus } from './payouts';

export const TRANSACTION_KINDS = ['payment', 'payout', 'refund'] as const;
export type TransactionKind = (typeof TRANSACTION_KINDS)[number];
export type TransactionStatus = PaymentStatus | PayoutStatus | RefundStatus;

/** A row of a user's payments history. */
export interface TransactionEntry {
  /** The id of the payment, payout or refund. */
  id: string;
  kind: TransactionKind;
  status: TransactionStatus;
  /** Negative for money that the user pays. */
  amountKobo: number;
  occurredAt: string;
  /** For a payout, bookingId and listingTitle are those of its first booking. */
  bookingId: string;
  listingTitle: string;
  bookingCount: number;
  /** True for the payment that paid for the booking. */
  hasReceipt: boolean;
}

/** "+₦60,000" or "−₦63,000". */
export function formatSignedNaira(amountKobo: number): string {
  return `${amountKobo < 0 ? '−' : '+'}${formatNaira(Math.abs(amountKobo))}`;
}
