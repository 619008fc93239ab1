// Each task lists bookings without a lock, so it checks the status again under the lock.
import { getLagosDate } from '@zaure/domain/calendarDates';
import type { ServerContext } from '../../lib/context';
import { processRecords } from '../../lib/processRecords';
import { notifyStayCompleted } from './bookingNotifications';
import {
  listEndedStays,
  listExpiredHolds,
  listExpiredListingHolds,
  listExpiredRequests,
  lockBooking,
} from './bookings.repository';
import { applyCancellation } from './cancellation.service';
import { runWithLockedBooking, transitionBooking, type LockedListing } from './transitions.service';

const HOLD_EXPIRY = { reason: 'hold_expired', refundKobo: 0, ownerAmountKobo: 0 } as const;

/** Cancels the listing's expired holds without waiting for expireBookingHolds. */
export async function releaseExpiredHolds(
  context: ServerContext,
  lockedListing: LockedListing
): Promise<void> {
  const { transaction, listing, now } = lockedListing;
  for (const hold of await listExpiredListingHolds(transaction, listing.id, now)) {
    const booking = await lockBooking(transaction, hold.id);
    await applyCancellation(context, { ...lockedListing, booking }, HOLD_EXPIRY);
  }
}

export async function expireBookingHolds(context: ServerContext): Promise<void> {
  const holds = await listExpiredHolds(context.database, context.clock.getCurrentTime());
  await processRecords(context, holds, expireHold);
}

export async function declineExpiredRequests(context: ServerContext): Promise<void> {
  const requests = await listExpiredRequests(context.database, context.clock.getCurrentTime());
  await processRecords(context, requests, declineExpiredRequest);
}

export async function completeEndedStays(context: ServerContext): Promise<void> {
  const today = getLagosDate(context.clock.getCurrentTime());
  await processRecords(context, await listEndedStays(context.database, today), completeStay);
}

function expireHold(context: ServerContext, bookingId: string): Promise<void> {
  return runWithLockedBooking(context, bookingId, async (lockedBooking) => {
    if (lockedBooking.booking.status !== 'pending_payment') return;
    await applyCancellation(context, lockedBooking, HOLD_EXPIRY);
  });
}

function declineExpiredRequest(context: ServerContext, bookingId: string): Promise<void> {
  return runWithLockedBooking(context, bookingId, async (lockedBooking) => {
    if (lockedBooking.booking.status !== 'requested') return;
    await applyCancellation(context, lockedBooking, {
      reason: 'request_expired',
      refundKobo: lockedBooking.booking.totalKobo,
      ownerAmountKobo: 0,
    });
  });
}

function completeStay(context: ServerContext, bookingId: string): Promise<void> {
  return runWithLockedBooking(context, bookingId, async (lockedBooking) => {
    if (lockedBooking.booking.status !== 'confirmed') return;
    const completedBooking = await transitionBooking(lockedBooking, 'system', {
      status: 'completed',
      closedAt: lockedBooking.now,
    });
    await notifyStayCompleted(context, completedBooking);
  });
}
