import { object, type InferType } from 'yup';
import type { PublicUser, User } from './accounts';
import { MAX_CANCELLATION_NOTE_LENGTH, type Booking } from './bookings';
import { canTransition } from './bookingTransitions';
import type { MaskedBankAccount } from './payouts';
import { createEnumSchema, createIntegerSchema, createTextSchema } from './validation';

export const MAX_LOOKUP_ACCOUNT_COUNT = 20;

export const SUSPENSION_REASONS = ['fraud', 'extra_fees', 'abuse', 'compromised', 'other'] as const;
export type SuspensionReason = (typeof SUSPENSION_REASONS)[number];

/** The admin view of a user. */
export interface AdminAccount extends User {
  suspendedAt: string | null;
  /** Null unless the account is suspended. */
  suspensionReason: SuspensionReason | null;
  erasedAt: string | null;
  payoutAccount: MaskedBankAccount | null;
}

/** The state of a booking's ownerAmountKobo. It is `none` while no amount is payable. */
export type ShareStatus = 'none' | 'frozen' | 'scheduled' | 'in_progress' | 'paid' | 'failed';

/** The tenant's view of a booking, with the address and shareStatus. */
export interface AdminBooking extends Booking {
  shareStatus: ShareStatus;
}

export interface LookupResult {
  /** Closest first, and at most MAX_LOOKUP_ACCOUNT_COUNT. */
  accounts: AdminAccount[];
  booking: AdminBooking | null;
}

export interface IssuedResetCode {
  code: string;
}

export type TransferKind = 'refund' | 'payout';

/** A refund to a tenant or a payout to an owner that the provider refused. */
export interface FailedTransfer {
  id: string;
  amountKobo: number;
  recipient: PublicUser;
  dueAt: string;
  /** Null for a payout, which can cover several bookings. */
  booking: Pick<Booking, 'id' | 'reference'> | null;
  /** Null for a refund, which goes to the card or account that paid. */
  destination: MaskedBankAccount | null;
}

export function canRefundBooking(booking: AdminBooking, now: Date): boolean {
  const isBeforeTransfer = booking.shareStatus === 'frozen' || booking.shareStatus === 'scheduled';
  return isBeforeTransfer && canTransition(booking, 'cancelled', 'support', now);
}

/** Only for a user with no email to receive a code. Excluding admins prevents their takeover. */
export function canIssueResetCode(user: Pick<User, 'email' | 'phone' | 'roles'>): boolean {
  return user.phone !== null && user.email === null && !user.roles.includes('admin');
}

export const lookupQuerySchema = object({
  query: createTextSchema('a name, email, phone number or booking reference', 254).required(),
});

export const suspensionInputSchema = object({
  reason: createEnumSchema('a reason', SUSPENSION_REASONS).required('Choose a reason.'),
});

export const supportRefundInputSchema = object({
  refundKobo: createIntegerSchema('the refund', 0, Number.MAX_SAFE_INTEGER).required(),
  note: createTextSchema('the reason', MAX_CANCELLATION_NOTE_LENGTH),
});
export type SupportRefundInput = InferType<typeof supportRefundInputSchema>;
