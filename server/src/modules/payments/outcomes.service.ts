import { isHoldLive } from '@zaure/domain/bookingTransitions';
import type { ServerContext } from '../../lib/context';
import { lockBooking } from '../bookings/bookings.repository';
import { markBookingPaid, reserveDatesForPayment } from '../bookings/confirmation.service';
import { runWithLockedBooking, type LockedBooking } from '../bookings/transitions.service';
import {
  notifyPaymentDeclined,
  notifyPaymentRejected,
  type PaymentRejectionReason,
} from './paymentNotifications';
import {
  getPayment,
  markPaymentFailed,
  updatePayment,
  type PaymentRow,
} from './payments.repository';
import { createRefund } from './refunds.service';

/** Applies receivedKobo to the booking or refunds it, in one transaction. */
export function recordPaymentSuccess(
  context: ServerContext,
  { id, bookingId }: PaymentRow,
  receivedKobo: number
): Promise<void> {
  return runWithLockedBooking(context, bookingId, async (lockedBooking) => {
    const { transaction, booking, now } = lockedBooking;
    // The webhook, a poll and the periodic task can report one success at the same time.
    const { paidAt } = await getPayment(transaction, { id });
    if (paidAt) return;

    const payment = await updatePayment(transaction, id, {
      status: 'succeeded',
      receivedKobo,
      paidAt: now,
      failureReason: null,
      nextCheckAt: null,
    });
    if (receivedKobo !== payment.amountKobo) {
      await rejectPayment(context, lockedBooking, payment, 'wrong_amount');
    } else if (booking.paidAt) {
      await rejectPayment(context, lockedBooking, payment, 'duplicate_payment');
    } else if (await reserveDatesForPayment(context, lockedBooking)) {
      await updatePayment(transaction, id, { isApplied: true });
      await markBookingPaid(context, lockedBooking);
    } else {
      await rejectPayment(context, lockedBooking, payment, 'late_payment');
    }
  });
}

export async function recordPaymentFailure(
  context: ServerContext,
  payment: PaymentRow
): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    const booking = await lockBooking(transaction, payment.bookingId);
    const wasPending = await markPaymentFailed(transaction, payment.id, 'declined');
    if (wasPending && isHoldLive(booking, context.clock.getCurrentTime())) {
      await notifyPaymentDeclined(context, { transaction, booking });
    }
  });
}

async function rejectPayment(
  context: ServerContext,
  lockedBooking: LockedBooking,
  payment: PaymentRow,
  reason: PaymentRejectionReason
): Promise<void> {
  const amountKobo = payment.receivedKobo;
  await createRefund(lockedBooking.transaction, payment, {
    amountKobo,
    reason,
    now: lockedBooking.now,
  });
  await notifyPaymentRejected(context, lockedBooking, reason, amountKobo);
}
