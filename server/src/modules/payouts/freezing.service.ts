import { formatNaira } from '@zaure/domain/money';
import type { ServerContext } from '../../lib/context';
import { HttpError } from '../../lib/httpError';
import { notifyBookingParty } from '../bookings/bookingNotifications';
import type { LockedBooking } from '../bookings/transitions.service';
import { lockPayout } from './payouts.repository';
import { updateBookingAndPayout } from './scheduling.service';

/**
 * Removes the booking from its payout while support investigates. Returns whether its share is
 * now frozen, which is false when the owner is owed nothing or the transfer has started.
 */
export async function freezeBookingPayout(
  context: ServerContext,
  lockedBooking: LockedBooking
): Promise<boolean> {
  const { transaction, booking, now } = lockedBooking;
  if (booking.payoutFrozenAt) return true;
  const payout = booking.payoutId && (await lockPayout(transaction, booking.payoutId));
  if (!payout || payout.transferStartedAt) return false;

  await updateBookingAndPayout(transaction, booking, { payoutFrozenAt: now });
  await notifyBookingParty(context, lockedBooking, 'owner', {
    kind: 'payout_frozen',
    title: `${formatNaira(booking.ownerAmountKobo)} is on hold`,
    body: `A problem was reported with booking ${booking.reference}. Zaure support is looking into it.`,
  });
  return true;
}

/** Returns a frozen share to the payout for its due time, which may already have passed. */
export async function releaseBookingPayout(
  context: ServerContext,
  lockedBooking: LockedBooking
): Promise<void> {
  const { transaction, booking } = lockedBooking;
  if (!booking.payoutFrozenAt) {
    throw new HttpError(409, 'payout_not_frozen', 'The payout for this booking is not on hold.');
  }

  await updateBookingAndPayout(transaction, booking, { payoutFrozenAt: null });
  await notifyBookingParty(context, lockedBooking, 'owner', {
    kind: 'payout_released',
    title: `${formatNaira(booking.ownerAmountKobo)} is no longer on hold`,
    body: `Your payout for booking ${booking.reference} is scheduled again.`,
  });
}
