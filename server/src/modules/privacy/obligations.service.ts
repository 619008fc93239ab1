import type { CancellationReason } from '@zaure/domain/bookings';
import { canTransition } from '@zaure/domain/bookingTransitions';
import { calculateCancellation } from '@zaure/domain/cancellation';
import { formatNaira } from '@zaure/domain/money';
import type { ServerContext } from '../../lib/context';
import { getUser, type UserRow } from '../accounts/users.repository';
import { applyCancellation } from '../bookings/cancellation.service';
import { runWithLockedBooking, type LockedBooking } from '../bookings/transitions.service';
import { openSystemTicket } from '../support/tickets.service';
import { hasListingAddress } from './addresses.repository';
import {
  deletePendingErasure,
  lockPendingErasure,
  markTicketOpened,
} from './deletionRequests.repository';
import {
  deleteBankDetails,
  getOutstandingBalance,
  listOpenBookings,
  type OutstandingBalance,
} from './obligations.repository';

/** Returns undefined for a booking that is closed or whose stay is in progress. */
function findCancellationReason(
  { booking, now }: LockedBooking,
  userId: string
): CancellationReason | undefined {
  if (booking.tenantId === userId) {
    return canTransition(booking, 'cancelled', 'tenant', now) ? 'tenant_cancelled' : undefined;
  }
  if (booking.status === 'pending_payment') return 'hold_expired';
  if (booking.status === 'requested') return 'owner_declined';
  return canTransition(booking, 'cancelled', 'owner', now) ? 'owner_cancelled' : undefined;
}

/** Cancels as userId would: under the policy as a tenant, and with a full refund as an owner. */
export async function cancelUpcomingBookings(
  context: ServerContext,
  userId: string
): Promise<void> {
  for (const { id, tenantId } of await listOpenBookings(context.database, userId)) {
    const role = tenantId === userId ? 'tenant' : 'owner';
    await runWithLockedBooking(context, id, async (lockedBooking) => {
      const reason = findCancellationReason(lockedBooking, userId);
      if (!reason) return;
      const amounts = calculateCancellation(lockedBooking.booking, role, lockedBooking.now);
      await applyCancellation(context, lockedBooking, { ...amounts, reason });
    });
  }
}

function describePaymentProblem(user: UserRow, balance: OutstandingBalance): string | undefined {
  const earningsText = formatNaira(balance.earningsKobo);
  if (balance.earningsKobo > 0 && user.suspendedAt) {
    const nextStepText = balance.hasPayoutAccount
      ? 'To send the owner the rest, tap Release payouts.'
      : 'They left no bank account for the rest.';
    return `This owner’s suspension holds ${earningsText}. Open the account and refund any guest who is owed money. ${nextStepText}`;
  }
  if (balance.earningsKobo > 0 && !balance.hasPayoutAccount) {
    return `We owe this owner ${earningsText}, and they left no bank account.`;
  }
  if (balance.hasFailedPayout) {
    return `We owe this owner ${earningsText}, and a payout failed. Their bank details stay until it is paid.`;
  }
  if (balance.hasFailedRefund) {
    return `We owe this tenant ${formatNaira(balance.refundKobo)}, and a refund failed.`;
  }
  return undefined;
}

/**
 * Ends the erasure of userId once no money is owed and no listing keeps its address for a guest.
 * Money that cannot be paid opens one ticket.
 */
export function completeErasureIfReady(context: ServerContext, userId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const erasure = await lockPendingErasure(transaction, userId);
    if (!erasure) return;

    const balance = await getOutstandingBalance(transaction, userId);
    if (balance.earningsKobo === 0) await deleteBankDetails(transaction, userId);
    const isBalanceZero = balance.earningsKobo + balance.refundKobo === 0;
    if (isBalanceZero && !(await hasListingAddress(transaction, userId))) {
      return deletePendingErasure(transaction, userId);
    }

    const body = describePaymentProblem(await getUser(transaction, userId), balance);
    if (!body || erasure.ticketOpenedAt) return;
    const subject = 'Money owed to a deleted account';
    await openSystemTicket(context, transaction, { userId, subject, body });
    await markTicketOpened(transaction, userId, context.clock.getCurrentTime());
  });
}
