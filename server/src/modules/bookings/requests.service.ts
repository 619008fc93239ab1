import type { Booking, DeclineInput } from '@zaure/domain/bookings';
import type { ServerContext } from '../../lib/context';
import { HttpError } from '../../lib/httpError';
import { notifyRequestAccepted } from './bookingNotifications';
import type { BookingRow } from './bookings.repository';
import { applyCancellation } from './cancellation.service';
import { runWithLockedBooking, transitionBooking } from './transitions.service';
import { getBooking, getBookingRole } from './viewing.service';

export async function acceptBooking(
  context: ServerContext,
  ownerId: string,
  bookingId: string
): Promise<Booking> {
  await runWithLockedBooking(context, bookingId, async (lockedBooking) => {
    assertOwner(lockedBooking.booking, ownerId);
    const confirmedBooking = await transitionBooking(lockedBooking, 'owner', {
      status: 'confirmed',
      confirmedAt: lockedBooking.now,
    });
    await notifyRequestAccepted(context, confirmedBooking);
  });
  return getBooking(context, ownerId, bookingId);
}

export async function declineBooking(
  context: ServerContext,
  ownerId: string,
  bookingId: string,
  input: DeclineInput
): Promise<Booking> {
  await runWithLockedBooking(context, bookingId, async (lockedBooking) => {
    assertOwner(lockedBooking.booking, ownerId);
    await applyCancellation(context, lockedBooking, {
      reason: 'owner_declined',
      note: input.reason,
      refundKobo: lockedBooking.booking.totalKobo,
      ownerAmountKobo: 0,
    });
  });
  return getBooking(context, ownerId, bookingId);
}

function assertOwner(booking: BookingRow, userId: string): void {
  if (getBookingRole(booking, userId) === 'owner') return;
  throw new HttpError(403, 'forbidden', 'Only the owner can answer a booking request.');
}
