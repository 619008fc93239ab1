import type { Booking, BookingRole, CancellationReason } from '@zaure/domain/bookings';
import { formatNaira } from '@zaure/domain/money';
import type { Refund, RefundReason } from '@zaure/domain/payments';
import { getCheckInTime } from '@zaure/domain/stays';
import { getFirstName } from '@zaure/domain/text';
import { formatDateTime } from '../../lib/timeFormat';
import { formatStayDate, getStayEventLabels } from '../checkout/stayLabels';
import { PAYMENT_METHOD_DISPLAY } from '../payments/paymentLabels';
import { formatRefund, formatTimeUntil } from './bookingLabels';

type ViewerRole = BookingRole | 'support';

export interface TimelineStep {
  state: 'done' | 'waiting' | 'upcoming' | 'stopped';
  title: string;
  detail: string;
}

const REFUND_CAUSES: Record<RefundReason, string> = {
  cancellation: '',
  late_payment: 'The money arrived after the dates were released.',
  wrong_amount: 'The amount sent was not the total.',
  duplicate_payment: 'This booking was paid twice.',
};

function getPartyName(booking: Booking, party: BookingRole, viewerRole: ViewerRole): string {
  return party === viewerRole ? 'You' : getFirstName(booking[party].displayName);
}

function findPaymentStep(booking: Booking, viewerRole: ViewerRole): TimelineStep | undefined {
  const { status, paidAt, payment, totalKobo, holdExpiresAt } = booking;
  if (status === 'pending_payment') {
    return {
      state: 'waiting',
      title: 'Waiting for payment',
      detail: `Due by ${formatDateTime(holdExpiresAt)}`,
    };
  }
  if (!paidAt) return undefined;
  const methodText = payment ? `, by ${PAYMENT_METHOD_DISPLAY[payment.method].name}` : '';
  return {
    state: 'done',
    title: `${getPartyName(booking, 'tenant', viewerRole)} paid ${formatNaira(totalKobo)}`,
    detail: formatDateTime(paidAt) + methodText,
  };
}

function findConfirmationStep(booking: Booking, viewerRole: ViewerRole): TimelineStep | undefined {
  const { status, confirmedAt, responseDueAt, requiresApproval } = booking;
  const ownerName = getPartyName(booking, 'owner', viewerRole);

  if (confirmedAt) {
    const title = requiresApproval ? `${ownerName} accepted` : 'Confirmed';
    return { state: 'done', title, detail: formatDateTime(confirmedAt) };
  }
  if (status !== 'requested' || !responseDueAt) return undefined;

  const deadlineText = formatDateTime(responseDueAt);
  if (viewerRole === 'owner') {
    return {
      state: 'waiting',
      title: 'Waiting for your answer',
      detail: `The request expires on ${deadlineText}`,
    };
  }
  return {
    state: 'waiting',
    title: `Waiting for ${ownerName}`,
    detail: `Full refund if not accepted by ${deadlineText}`,
  };
}

function findCancellationStep(booking: Booking, viewerRole: ViewerRole): TimelineStep | undefined {
  const { cancellationReason, cancellationNote, closedAt } = booking;
  if (!cancellationReason || !closedAt) return undefined;

  const ownerName = getPartyName(booking, 'owner', viewerRole);
  const titles: Record<CancellationReason, string> = {
    hold_expired: 'Not paid in time',
    tenant_cancelled: `${getPartyName(booking, 'tenant', viewerRole)} cancelled`,
    owner_cancelled: `${ownerName} cancelled`,
    support_cancelled: 'Zaure support cancelled',
    owner_declined: `${ownerName} declined`,
    request_expired: `${ownerName} did not answer in time`,
  };
  const noteText = cancellationNote ? `\n“${cancellationNote}”` : '';
  return {
    state: 'stopped',
    title: titles[cancellationReason],
    detail: formatDateTime(closedAt) + noteText,
  };
}

function getRefundStep(refund: Refund): TimelineStep {
  const progressText = {
    pending: 'It goes back to the card or account that paid.',
    failed: 'The bank did not accept it. We will try again.',
    succeeded: formatDateTime(refund.refundedAt ?? refund.createdAt),
  }[refund.status];

  return {
    state: refund.status === 'succeeded' ? 'done' : 'waiting',
    title: formatRefund(refund),
    detail: `${REFUND_CAUSES[refund.reason]} ${progressText}`.trim(),
  };
}

function findStayStep(
  { status, startDate, endDate, priceUnit }: Booking,
  now: Date
): TimelineStep | undefined {
  const labels = getStayEventLabels(priceUnit);
  if (status === 'completed') {
    return { state: 'done', title: labels.ended, detail: formatStayDate(endDate, priceUnit) };
  }
  if (status !== 'confirmed' && status !== 'requested') return undefined;

  const isInProgress = status === 'confirmed' && now >= getCheckInTime(startDate);
  return isInProgress
    ? { state: 'upcoming', title: labels.end, detail: formatTimeUntil(endDate) }
    : { state: 'upcoming', title: labels.start, detail: formatTimeUntil(startDate) };
}

/** What has happened to a booking and what comes next. */
export function listTimelineSteps(
  booking: Booking,
  viewerRole: ViewerRole,
  now: Date
): TimelineStep[] {
  return [
    findPaymentStep(booking, viewerRole),
    findConfirmationStep(booking, viewerRole),
    findCancellationStep(booking, viewerRole),
    ...booking.refunds.map(getRefundStep),
    findStayStep(booking, now),
  ].filter((step) => step !== undefined);
}
