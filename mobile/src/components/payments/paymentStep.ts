import type { Booking } from '@zaure/domain/bookings';
import { isHoldLive } from '@zaure/domain/bookingTransitions';
import type { Payment, PaymentInstructions } from '@zaure/domain/payments';

export type PaymentStep =
  | { name: 'choosing' }
  | { name: 'paying'; payment: Payment; instructions: PaymentInstructions }
  | { name: 'checking' }
  | { name: 'expired' };

/** `payment` is the polled copy of booking.payment, so it can be ahead of the booking. */
export function getPaymentStep(booking: Booking, payment: Payment | null, now: Date): PaymentStep {
  const isPending = payment?.status === 'pending';
  const isAwaitingBooking =
    booking.status === 'pending_payment' &&
    payment?.status === 'succeeded' &&
    payment.receivedKobo === payment.amountKobo;

  // No retry is offered while money may have been taken.
  if (booking.paidAt || isAwaitingBooking || (isPending && payment.isOutcomeUnknown)) {
    return { name: 'checking' };
  }
  if (!isHoldLive(booking, now)) return { name: 'expired' };
  if (!isPending || !payment.instructions) return { name: 'choosing' };
  return { name: 'paying', payment, instructions: payment.instructions };
}
