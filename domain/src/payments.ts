import { object } from 'yup';
import { createEnumSchema } from './validation';

export const PAYMENT_METHODS = ['card', 'bank_transfer', 'ussd'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** Banks refuse a larger USSD payment. */
export const MAX_USSD_AMOUNT_KOBO = 100_000_00;

/** A payment is refunded only when all of it was returned. */
export type PaymentStatus = 'pending' | 'succeeded' | 'failed' | 'refunded';

/** `abandoned`: the tenant chose another method, or never completed the attempt. */
export type PaymentFailureReason = 'declined' | 'abandoned' | 'provider_unavailable';

interface CardInstructions {
  method: 'card';
  /** The provider's card page, for a web view. */
  checkoutUrl: string;
}

export interface BankTransferInstructions {
  method: 'bank_transfer';
  bankName: string;
  accountNumber: string;
  accountName: string;
}

interface UssdInstructions {
  method: 'ussd';
  /** The whole string to dial: "*737*000*4821#". */
  code: string;
}

export type PaymentInstructions = CardInstructions | BankTransferInstructions | UssdInstructions;

/** One attempt to pay for a booking. */
export interface Payment {
  id: string;
  bookingId: string;
  providerRef: string;
  method: PaymentMethod;
  status: PaymentStatus;
  amountKobo: number;
  /** What the provider received. Any amount other than amountKobo is refunded. */
  receivedKobo: number;
  /** Null until the provider has accepted the attempt. */
  instructions: PaymentInstructions | null;
  failureReason: PaymentFailureReason | null;
  /** True while a pending payment's latest status query got no response from the provider. */
  isOutcomeUnknown: boolean;
  createdAt: string;
  paidAt: string | null;
}

export type RefundStatus = 'pending' | 'succeeded' | 'failed';

/** Every reason but `cancellation` returns money that never paid for the booking. */
export type RefundReason = 'cancellation' | 'late_payment' | 'wrong_amount' | 'duplicate_payment';

export interface Refund {
  id: string;
  paymentId: string;
  amountKobo: number;
  status: RefundStatus;
  reason: RefundReason;
  createdAt: string;
  refundedAt: string | null;
}

export function isPaymentMethodAvailable(method: PaymentMethod, amountKobo: number): boolean {
  return method !== 'ussd' || amountKobo <= MAX_USSD_AMOUNT_KOBO;
}

export const paymentInputSchema = object({
  method: createEnumSchema('a way to pay', PAYMENT_METHODS).required(),
});
