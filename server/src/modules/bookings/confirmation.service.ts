import { calculateResponseDeadline, isHoldLive } from '@zaure/domain/bookingTransitions';
import { getLagosDate } from '@zaure/domain/calendarDates';
import type { ServerContext } from '../../lib/context';
import { getUser } from '../accounts/users.repository';
import { listUnavailableDates } from '../availability/availability.repository';
import { insertBookingBlocks } from '../availability/blocks.repository';
import { notifyBookingPaid } from './bookingNotifications';
import { hasReplacementBooking } from './bookings.repository';
import { releaseExpiredHolds } from './deadlines.service';
import { transitionBooking, type LockedBooking } from './transitions.service';

/** Returns whether an unpaid booking has its blocks. Released blocks are reinserted if possible. */
export async function reserveDatesForPayment(
  context: ServerContext,
  lockedBooking: LockedBooking
): Promise<boolean> {
  const { transaction, listing, booking, now } = lockedBooking;
  if (isHoldLive(booking, now)) return true;
  if (listing.status !== 'verified' || booking.startDate < getLagosDate(now)) return false;
  const tenant = await getUser(transaction, booking.tenantId);
  if (tenant.erasedAt) return false;
  // In a hotel the dates are still free, so the tenant would be charged for a second room.
  if (await hasReplacementBooking(transaction, booking)) return false;

  // An expired hold has its blocks until it is released, but a feed can have blocked its nights.
  if (booking.status === 'pending_payment') {
    const unavailableDates = await listUnavailableDates(transaction, listing.id, booking, now);
    return unavailableDates.length === 0;
  }

  if (booking.cancellationReason !== 'hold_expired') return false;
  await releaseExpiredHolds(context, lockedBooking);
  return insertBookingBlocks(transaction, booking.id, now);
}

/** Sets the status to confirmed, or to requested when booking.requiresApproval is true. */
export async function markBookingPaid(
  context: ServerContext,
  lockedBooking: LockedBooking
): Promise<void> {
  const { booking, now } = lockedBooking;
  const { requiresApproval } = booking;
  const paidBooking = await transitionBooking(lockedBooking, 'system', {
    status: requiresApproval ? 'requested' : 'confirmed',
    paidAt: now,
    responseDueAt: requiresApproval ? calculateResponseDeadline(booking.startDate, now) : null,
    confirmedAt: requiresApproval ? null : now,
    // These three undo the cancellation of an expired hold.
    ownerAmountKobo: booking.subtotalKobo,
    cancellationReason: null,
    closedAt: null,
  });
  await notifyBookingPaid(context, paidBooking);
}
