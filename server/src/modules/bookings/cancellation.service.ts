import type { Booking, CancellationInput, CancellationReason } from '@zaure/domain/bookings';
import type { BookingActor } from '@zaure/domain/bookingTransitions';
import {
  calculateCancellation,
  calculateSupportCancellation,
  type CancellationAmounts,
} from '@zaure/domain/cancellation';
import { formatNaira } from '@zaure/domain/money';
import type { ServerContext } from '../../lib/context';
import { createFieldError, HttpError } from '../../lib/httpError';
import { deleteBookingBlocks } from '../availability/blocks.repository';
import { getPayment } from '../payments/payments.repository';
import { createRefund } from '../payments/refunds.service';
import type { BookingRow } from './bookings.repository';
import { notifyCancellation } from './cancellationNotifications';
import {
  assertTransition,
  runWithLockedBooking,
  transitionBooking,
  type LockedBooking,
} from './transitions.service';
import { getBooking, getBookingRole } from './viewing.service';

interface Cancellation extends CancellationAmounts {
  reason: CancellationReason;
  note?: string;
}

const TRANSITION_BY_REASON: Record<
  CancellationReason,
  { status: 'cancelled' | 'declined'; actor: BookingActor }
> = {
  hold_expired: { status: 'cancelled', actor: 'system' },
  tenant_cancelled: { status: 'cancelled', actor: 'tenant' },
  owner_cancelled: { status: 'cancelled', actor: 'owner' },
  support_cancelled: { status: 'cancelled', actor: 'support' },
  owner_declined: { status: 'declined', actor: 'owner' },
  request_expired: { status: 'declined', actor: 'system' },
};

/** Cancels as the tenant or as the owner, whichever userId is. */
export async function cancelBookingAsParty(
  context: ServerContext,
  userId: string,
  bookingId: string,
  input: CancellationInput
): Promise<Booking> {
  await runWithLockedBooking(context, bookingId, async (lockedBooking) => {
    const role = getBookingRole(lockedBooking.booking, userId);
    assertTransition(lockedBooking, 'cancelled', role);
    const amounts = calculateCancellation(lockedBooking.booking, role, lockedBooking.now);
    assertExpectedRefund(amounts.refundKobo, input.expectedRefundKobo);
    if (amounts.refundKobo === 0) assertNoOpenProblem(lockedBooking.booking);
    await applyCancellation(context, lockedBooking, {
      ...amounts,
      reason: `${role}_cancelled`,
      note: input.reason,
    });
  });
  return getBooking(context, userId, bookingId);
}

/** For support, also after check-in. It ends a payout freeze and schedules the reduced share. */
export async function cancelBookingAsSupport(
  context: ServerContext,
  lockedBooking: LockedBooking,
  { refundKobo, note }: { refundKobo: number; note?: string }
): Promise<void> {
  const { totalKobo } = lockedBooking.booking;
  if (refundKobo < 0 || refundKobo > totalKobo) {
    throw createFieldError('refundKobo', `Enter a refund from ₦0 to ${formatNaira(totalKobo)}.`);
  }
  const amounts = calculateSupportCancellation(lockedBooking.booking, refundKobo);
  await applyCancellation(context, lockedBooking, {
    ...amounts,
    reason: 'support_cancelled',
    note,
  });
}

/** Closes the booking, deletes its blocks, starts the refund and notifies the affected parties. */
export async function applyCancellation(
  context: ServerContext,
  lockedBooking: LockedBooking,
  { reason, note, refundKobo, ownerAmountKobo }: Cancellation
): Promise<void> {
  const { transaction, booking, now } = lockedBooking;
  const { status, actor } = TRANSITION_BY_REASON[reason];

  const cancelledBooking = await transitionBooking(lockedBooking, actor, {
    status,
    ownerAmountKobo,
    cancellationReason: reason,
    cancellationNote: note || null,
    closedAt: now,
    payoutFrozenAt: actor === 'support' || ownerAmountKobo === 0 ? null : booking.payoutFrozenAt,
  });
  await deleteBookingBlocks(transaction, booking);
  if (refundKobo > 0) {
    const payment = await getPayment(transaction, { bookingId: booking.id, isApplied: true });
    await createRefund(transaction, payment, {
      amountKobo: refundKobo,
      reason: 'cancellation',
      now,
    });
  }
  await notifyCancellation(context, cancelledBooking, reason, refundKobo);
}

function assertExpectedRefund(refundKobo: number, expectedRefundKobo: number | undefined): void {
  if (expectedRefundKobo === undefined || expectedRefundKobo === refundKobo) return;
  const message = `The refund has changed to ${formatNaira(refundKobo)}. Check it before you cancel.`;
  throw new HttpError(409, 'refund_changed', message);
}

/** Support cannot refund a cancelled booking, so the frozen share could then only be released. */
function assertNoOpenProblem({ payoutFrozenAt }: BookingRow): void {
  if (!payoutFrozenAt) return;
  const message =
    'You would get nothing back. We are looking into the problem you reported, so ask support to cancel instead.';
  throw new HttpError(409, 'problem_reported', message);
}
