import { calculateResponseDeadline, isHoldLive } from '@zaure/domain/bookingTransitions';
import { getLagosDate } from '@zaure/domain/calendarDates';
import type { ServerContext } from '../../lib/context';
import { listUnavailableDates } from '../availability/availability.repository';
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
  if (isHoldLive(booking, now)) return true;
  if (listing.status !== 'verified' || booking.startDate < getLagosDate(now)) return false;

  // An expired hold has its blocks until it is released, but a feed can have blocked its nights.
  if (booking.status === 'pending_payment') {
    const unavailableDates = await listUnavailableDates(transaction, listing, booking, now);
    return unavailableDates.length === 0;
  }

  if (booking.cancellationReason !== 'hold_expired') return false;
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
