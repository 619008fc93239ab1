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

/** Money that was received either pays for the booking or is refunded, in the same transaction. */
export function recordPaymentSuccess(
  context: ServerContext,
  { id, bookingId }: PaymentRow,
  receivedKobo: number
): Promise<void> {
  return runWithLockedBooking(context, bookingId, async (locked) => {
    const { transaction, booking, now } = locked;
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
      await rejectPayment(context, locked, payment, 'wrong_amount');
    } else if (booking.paidAt) {
      await rejectPayment(context, locked, payment, 'duplicate_payment');
    } else if (await reserveDatesForPayment(context, locked)) {
      await updatePayment(transaction, id, { isApplied: true });
      await markBookingPaid(context, locked);
    } else {
      await rejectPayment(context, locked, payment, 'late_payment');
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
  locked: LockedBooking,
  payment: PaymentRow,
  reason: PaymentRejectionReason
): Promise<void> {
  const amountKobo = payment.receivedKobo;
  await createRefund(locked.transaction, payment, { amountKobo, reason, now: locked.now });
  await notifyPaymentRejected(context, locked, reason, amountKobo);
}
