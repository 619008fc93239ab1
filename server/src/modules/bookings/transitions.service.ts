// Transactions lock rows in one order, which prevents deadlocks: user, listing, booking, payout,
// ticket. A booking's lock also covers its payments and refunds.
import type { BookingStatus } from '@zaure/domain/bookings';
import { canTransition, type BookingActor } from '@zaure/domain/bookingTransitions';
import type { ServerContext } from '../../lib/context';
import type { Transaction } from '../../lib/database';
import { createNotFoundError, HttpError } from '../../lib/httpError';
import { lockListing, type ListingRow } from '../listings/listings.repository';
import { updateBookingAndPayout } from '../payouts/scheduling.service';
import {
  findBooking,
  lockBooking,
  type BookingChanges,
  type BookingRow,
} from './bookings.repository';

export interface LockedListing {
  transaction: Transaction;
  listing: ListingRow;
  /** The one instant against which the transaction compares every deadline. */
  now: Date;
}

export interface LockedBooking extends LockedListing {
  booking: BookingRow;
}

/** Runs `callback` with the booking and its listing locked, then publishes availability:changed. */
export async function runWithLockedBooking<Result>(
  context: ServerContext,
  bookingId: string,
  callback: (lockedBooking: LockedBooking) => Promise<Result>
): Promise<Result> {
  const unlockedBooking = await findBooking(context.database, bookingId);
  if (!unlockedBooking) throw createNotFoundError('booking');
  const { listingId } = unlockedBooking;

  const result = await context.database.transaction().execute(async (transaction) => {
    const listing = await lockListing(transaction, listingId);
    const booking = await lockBooking(transaction, bookingId);
    return callback({ transaction, listing, booking, now: context.clock.getCurrentTime() });
  });
  context.realtime.publishAvailabilityChange(listingId);
  return result;
}

/** The only way in which a booking's status changes. The result has the updated booking. */
export async function transitionBooking(
  lockedBooking: LockedBooking,
  actor: BookingActor,
  changes: BookingChanges & { status: BookingStatus }
): Promise<LockedBooking> {
  assertTransition(lockedBooking, changes.status, actor);
  const booking = await updateBookingAndPayout(
    lockedBooking.transaction,
    lockedBooking.booking,
    changes
  );
  return { ...lockedBooking, booking };
}

export function assertTransition(
  { booking, now }: LockedBooking,
  to: BookingStatus,
  actor: BookingActor
): void {
  if (canTransition(booking, to, actor, now)) return;
  throw new HttpError(409, 'invalid_transition', getRefusalMessage(booking.status, to));
}

function getRefusalMessage(from: BookingStatus, to: BookingStatus): string {
  if (from === 'pending_payment') return 'This booking has not been paid for.';
  if (from === 'requested') {
    return to === 'confirmed'
      ? 'The time to accept this request has passed.'
      : 'This is still a request. Decline it instead.';
  }
  if (from === 'confirmed' && to === 'cancelled') {
    return 'Check-in time has passed, so only Zaure support can cancel this booking.';
  }
  return `This booking is already ${from}.`;
}
