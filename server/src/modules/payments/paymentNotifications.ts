import { formatLagosTime } from '@zaure/domain/calendarDates';
import { formatNaira } from '@zaure/domain/money';
import type { RefundReason } from '@zaure/domain/payments';
import type { ServerContext } from '../../lib/context';
import { notifyBookingParty, type BookingInTransaction } from '../bookings/bookingNotifications';

/** Why money that was received did not pay for its booking. */
export type PaymentRejectionReason = Exclude<RefundReason, 'cancellation'>;

const REJECTION_EXPLANATIONS: Record<PaymentRejectionReason, string> = {
  late_payment: 'arrived after the dates were released, and we could not book them again',
  wrong_amount: 'was not the exact total, so it did not pay for the booking',
  duplicate_payment: 'reached us twice, so we are returning the second one',
};

export function notifyPaymentDeclined(
  context: ServerContext,
  lockedBooking: BookingInTransaction
): Promise<void> {
  const deadlineText = formatLagosTime(lockedBooking.booking.holdExpiresAt, 'h:mm a');
  return notifyBookingParty(context, lockedBooking, 'tenant', {
    kind: 'payment_failed',
    title: 'Your payment did not go through',
    body: `Your dates are held until ${deadlineText}. Try again or pay another way.`,
  });
}

export function notifyPaymentRejected(
  context: ServerContext,
  lockedBooking: BookingInTransaction,
  reason: PaymentRejectionReason,
  amountKobo: number
): Promise<void> {
  return notifyBookingParty(context, lockedBooking, 'tenant', {
    kind: 'refund_started',
    title: `We are refunding ${formatNaira(amountKobo)}`,
    body: `Your payment for ${lockedBooking.booking.reference} ${REJECTION_EXPLANATIONS[reason]}.`,
  });
}

export function notifyRefundSucceeded(
  context: ServerContext,
  lockedBooking: BookingInTransaction,
  amountKobo: number
): Promise<void> {
  return notifyBookingParty(context, lockedBooking, 'tenant', {
    kind: 'refund_succeeded',
    title: `${formatNaira(amountKobo)} refunded`,
    body: `Your refund for ${lockedBooking.booking.reference} was sent back the way you paid.`,
  });
}

export function notifyRefundFailed(
  context: ServerContext,
  lockedBooking: BookingInTransaction,
  amountKobo: number
): Promise<void> {
  return notifyBookingParty(context, lockedBooking, 'tenant', {
    kind: 'refund_failed',
    title: `Your ${formatNaira(amountKobo)} refund is delayed`,
    body: `Your bank did not accept the refund for ${lockedBooking.booking.reference}. The money is safe, and Zaure support will send it again.`,
  });
}
