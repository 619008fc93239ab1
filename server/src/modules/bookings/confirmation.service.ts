import { calculateResponseDeadline } from '@zaure/domain/bookingTransitions';
import { getLagosDate } from '@zaure/domain/calendarDates';
import type { ServerContext } from '../../lib/context';
import { insertBookingBlocks } from '../availability/blocks.repository';
import { notifyBookingPaid } from './bookingNotifications';
import { releaseExpiredHolds } from './deadlines.service';
import { transitionBooking, type LockedBooking } from './transitions.service';

/** Returns whether an unpaid booking has its dates, after taking them again if it can. */
export async function reserveDatesForPayment(
  context: ServerContext,
  locked: LockedBooking
): Promise<boolean> {
  const { transaction, listing, booking, now } = locked;
  // A hold that expired but was not released yet still has its blocks.
  if (booking.status === 'pending_payment') return true;

  const canReopen =
    booking.cancellationReason === 'hold_expired' &&
    listing.status === 'verified' &&
    booking.startDate >= getLagosDate(now);
  if (!canReopen) return false;

  await releaseExpiredHolds(context, locked);
  return insertBookingBlocks(transaction, listing, booking, now);
}

/** Confirms a booking that has its dates, or makes it a request if the owner must approve it. */
export async function markBookingPaid(
  context: ServerContext,
  locked: LockedBooking
): Promise<void> {
  const { booking, now } = locked;
  const { requiresApproval } = booking;
  const paid = await transitionBooking(locked, 'system', {
    status: requiresApproval ? 'requested' : 'confirmed',
    paidAt: now,
    responseDueAt: requiresApproval ? calculateResponseDeadline(booking.startDate, now) : null,
    confirmedAt: requiresApproval ? null : now,
    // These three undo the cancellation of an expired hold.
    ownerAmountKobo: booking.subtotalKobo,
    cancellationReason: null,
    closedAt: null,
  });
  await notifyBookingPaid(context, paid);
}
