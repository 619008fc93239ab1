import type { AdminAccount, AdminBooking, FailedTransfer, ShareStatus } from '@zaure/domain/admin';
import type { ServerContext } from '../../lib/context';
import { toPublicUser, toUser } from '../accounts/users.mapper';
import { toBooking } from '../bookings/bookings.mapper';
import { toMaskedBankAccount } from '../payouts/payouts.mapper';
import type { AccountRow } from './accounts.repository';
import type { AdminBookingRow } from './bookings.repository';
import type { FailedTransferRow } from './transfers.repository';

export function toAdminAccount(context: ServerContext, row: AccountRow): AdminAccount {
  return {
    ...toUser(context, row),
    suspendedAt: row.suspendedAt?.toISOString() ?? null,
    suspensionReason: row.suspendedAt ? row.lastSuspensionReason : null,
    erasedAt: row.erasedAt?.toISOString() ?? null,
    payoutAccount: row.payoutAccount && toMaskedBankAccount(row.payoutAccount),
  };
}

function getShareStatus({ payoutFrozenAt, payout }: AdminBookingRow): ShareStatus {
  if (payoutFrozenAt) return 'frozen';
  if (!payout) return 'none';
  return payout.status === 'scheduled' && payout.transferStartedAt ? 'in_progress' : payout.status;
}

export function toAdminBooking(context: ServerContext, row: AdminBookingRow): AdminBooking {
  return {
    ...toBooking(context, row, 'tenant'),
    address: row.privateLocation.address,
    shareStatus: getShareStatus(row),
  };
}

export function toFailedTransfer(context: ServerContext, row: FailedTransferRow): FailedTransfer {
  return {
    id: row.id,
    amountKobo: row.amountKobo,
    recipient: toPublicUser(context, row.recipient),
    dueAt: row.dueAt.toISOString(),
    booking: row.booking ?? null,
    destination: row.destination ? toMaskedBankAccount(row.destination) : null,
  };
}
