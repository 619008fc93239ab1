import type { MaskedBankAccount, Payout, PayoutAccount } from '@zaure/domain/payouts';
import type { ServerContext } from '../../lib/context';
import type { BankAccount } from '../../lib/payoutProvider';
import { toBookingSummary } from '../bookings/bookings.mapper';
import type { PayoutAccountRow } from './payoutAccounts.repository';
import type { PayoutDetailRow } from './payoutDetails.repository';

export function toMaskedBankAccount(account: BankAccount): MaskedBankAccount {
  return {
    bankName: account.bankName,
    accountNumberSuffix: account.accountNumber.slice(-4),
    accountName: account.accountName,
  };
}

export function toPayoutAccount(row: PayoutAccountRow, now: Date): PayoutAccount {
  return {
    ...toMaskedBankAccount(row),
    payoutsResumeAt: row.payoutsResumeAt > now ? row.payoutsResumeAt.toISOString() : null,
  };
}

/** No transfer starts before payoutsResumeAt, so it postpones an earlier dueAt. */
export function getPostponedDueTime(dueAt: Date, payoutsResumeAt: Date | null): Date {
  return payoutsResumeAt && payoutsResumeAt > dueAt ? payoutsResumeAt : dueAt;
}

export function toPayout(context: ServerContext, row: PayoutDetailRow): Payout {
  const isAwaitingTransfer = row.status === 'scheduled' && row.transferRef === null;
  const dueAt = isAwaitingTransfer
    ? getPostponedDueTime(row.dueAt, row.payoutsResumeAt)
    : row.dueAt;
  return {
    id: row.id,
    status: row.status,
    amountKobo: row.amountKobo,
    dueAt: dueAt.toISOString(),
    paidAt: row.paidAt?.toISOString() ?? null,
    isTransferInProgress: row.status === 'scheduled' && row.transferRef !== null,
    destination: row.destination && toMaskedBankAccount(row.destination),
    bookingIds: row.bookings.map(({ id }) => id),
    bookings: row.bookings.map((booking) => ({
      ...toBookingSummary(context, booking),
      listingTitle: booking.listingTitle,
    })),
  };
}
