import { calculatePayoutDueTime } from '@zaure/domain/payouts';
import type { Transaction } from '../../lib/database';
import { HttpError } from '../../lib/httpError';
import {
  updateBooking,
  type BookingChanges,
  type BookingRow,
} from '../bookings/bookings.repository';
import { addToOpenPayout, deletePayout, lockPayout, updatePayout } from './payouts.repository';

/**
 * Applies `changes` to a locked booking and keeps its payout equal to the sum of its shares. A
 * share changes only under the payout's lock, which the start of a transfer also takes.
 */
export async function updateBookingAndPayout(
  transaction: Transaction,
  booking: BookingRow,
  changes: BookingChanges
): Promise<BookingRow> {
  const changedBooking = { ...booking, ...changes };
  if (getPayableKobo(changedBooking) === getPayableKobo(booking)) {
    return updateBooking(transaction, booking.id, changes);
  }

  // Adding before subtracting keeps the id of a payout whose only share is reduced.
  const payoutId = await addShare(transaction, changedBooking);
  await subtractShare(transaction, booking);
  return updateBooking(transaction, booking.id, { ...changes, payoutId });
}

function getPayableKobo(booking: BookingRow): number {
  return booking.confirmedAt && !booking.payoutFrozenAt ? booking.ownerAmountKobo : 0;
}

/** Returns the id of the payout that the booking joined, or null when nothing is payable. */
async function addShare(transaction: Transaction, booking: BookingRow): Promise<string | null> {
  const amountKobo = getPayableKobo(booking);
  if (!booking.confirmedAt || amountKobo === 0) return null;

  const dueAt = calculatePayoutDueTime(booking.startDate, booking.confirmedAt);
  const { id } = await addToOpenPayout(transaction, {
    ownerId: booking.ownerId,
    dueAt,
    amountKobo,
  });
  return id;
}

async function subtractShare(transaction: Transaction, booking: BookingRow): Promise<void> {
  const payout = booking.payoutId && (await lockPayout(transaction, booking.payoutId));
  if (!payout) return;
  if (payout.transferStartedAt) {
    const message = 'The payout for this booking has already been sent to the owner’s bank.';
    throw new HttpError(409, 'payout_started', message);
  }

  const amountKobo = payout.amountKobo - booking.ownerAmountKobo;
  if (amountKobo === 0) await deletePayout(transaction, payout.id);
  else await updatePayout(transaction, payout.id, { amountKobo });
}
