import { object, type InferType } from 'yup';
import { passwordSchema } from './accounts';
import type { BookingSummary } from './bookings';
import { addToInstant, type CalendarDate } from './calendarDates';
import { pageQuerySchema } from './pagination';
import { getCheckInTime } from './stays';
import { removeSeparators } from './text';
import { createTextSchema } from './validation';

export const ACCOUNT_CHANGE_DELAY_HOURS = 48;
const PAYOUT_DELAY_HOURS = 24;

/** A payout stays scheduled while its transfer is in progress. */
export type PayoutStatus = 'scheduled' | 'paid' | 'failed';

export interface Bank {
  code: string;
  name: string;
}

/** A bank account in a response, without the full account number. */
export interface MaskedBankAccount {
  bankName: string;
  /** The last four digits. */
  accountNumberSuffix: string;
  /** The holder's name as the provider resolved it. */
  accountName: string;
}

export interface PayoutAccount extends MaskedBankAccount {
  /** Set while a recent change of account delays payouts. */
  payoutsResumeAt: string | null;
}

export interface PayoutAccountResponse {
  account: PayoutAccount | null;
}

export interface ResolvedAccountName {
  accountName: string;
}

export interface PayoutBooking extends BookingSummary {
  listingTitle: string;
}

export interface Payout {
  id: string;
  status: PayoutStatus;
  /** The sum of the bookings' ownerAmountKobo. */
  amountKobo: number;
  dueAt: string;
  paidAt: string | null;
  isTransferInProgress: boolean;
  /** The account of the latest transfer. Null before the first one. */
  destination: MaskedBankAccount | null;
  bookingIds: string[];
  bookings: PayoutBooking[];
}

/** "GTBank ····4821". */
export function formatBankAccount({ bankName, accountNumberSuffix }: MaskedBankAccount): string {
  return `${bankName} ····${accountNumberSuffix}`;
}

export function calculatePayoutDueTime(startDate: CalendarDate, confirmedAt: Date): Date {
  const checkInTime = getCheckInTime(startDate);
  const laterTime = checkInTime > confirmedAt ? checkInTime : confirmedAt;
  return addToInstant(laterTime, PAYOUT_DELAY_HOURS, 'hour');
}

export const payoutListQuerySchema = pageQuerySchema.shape({
  /** Selects the payouts that are due in this Lagos month. */
  month: createTextSchema('the month', 7).matches(
    /^2\d{3}-(0[1-9]|1[0-2])$/,
    'Choose a real month, like 2027-03.'
  ),
});
export type PayoutListQuery = InferType<typeof payoutListQuerySchema>;

export const bankAccountInputSchema = object({
  bankCode: createTextSchema('your bank', 20).required('Choose your bank.'),
  accountNumber: createTextSchema('the account number', 40, removeSeparators)
    .required()
    .matches(/^\d{10}$/, {
      message: 'Enter the 10 digits of the account number.',
      excludeEmptyString: true,
    }),
});
export type BankAccountInput = InferType<typeof bankAccountInputSchema>;

export const payoutAccountInputSchema = bankAccountInputSchema.shape({ password: passwordSchema });
export type PayoutAccountInput = InferType<typeof payoutAccountInputSchema>;
