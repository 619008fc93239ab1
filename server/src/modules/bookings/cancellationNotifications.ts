import type { CancellationReason } from '@zaure/domain/bookings';
import { formatNaira } from '@zaure/domain/money';
import type { NotificationKind } from '@zaure/domain/notifications';
import type { ServerContext } from '../../lib/context';
import { describeStay, notifyBookingParty } from './bookingNotifications';
import type { BookingRow } from './bookings.repository';
import type { LockedBooking } from './transitions.service';

const NOTIFICATION_BY_REASON: Record<
  CancellationReason,
  { kind: NotificationKind; tenantTitle: string; ownerTitle?: string }
> = {
  hold_expired: { kind: 'booking_hold_expired', tenantTitle: 'Your dates are no longer held' },
  tenant_cancelled: {
    kind: 'booking_cancelled',
    tenantTitle: 'You cancelled your booking',
    ownerTitle: 'The tenant cancelled',
  },
  owner_cancelled: { kind: 'booking_cancelled', tenantTitle: 'The owner cancelled your booking' },
  support_cancelled: {
    kind: 'booking_cancelled',
    tenantTitle: 'Zaure support cancelled your booking',
    ownerTitle: 'Zaure support cancelled a booking',
  },
  owner_declined: { kind: 'booking_declined', tenantTitle: 'The owner declined your request' },
  request_expired: {
    kind: 'booking_declined',
    tenantTitle: 'The owner did not answer in time',
    ownerTitle: 'You missed a booking request',
  },
};

export async function notifyCancellation(
  context: ServerContext,
  lockedBooking: LockedBooking,
  reason: CancellationReason,
  refundKobo: number
): Promise<void> {
  const { booking } = lockedBooking;
  // An unpaid hold has no refund, and was never visible to the owner.
  if (reason === 'tenant_cancelled' && !booking.paidAt) return;

  const { kind, tenantTitle, ownerTitle } = NOTIFICATION_BY_REASON[reason];
  await notifyBookingParty(context, lockedBooking, 'tenant', {
    kind,
    title: tenantTitle,
    body: `${describeStay(lockedBooking)}. ${describeRefund(booking, refundKobo)}`,
  });
  if (!ownerTitle) return;
  await notifyBookingParty(context, lockedBooking, 'owner', {
    kind,
    title: ownerTitle,
    body: `${describeStay(lockedBooking)}. ${describeOwnerShare(booking)}`,
  });
}

function describeRefund(booking: BookingRow, refundKobo: number): string {
  if (!booking.paidAt) return 'We did not receive your payment in time.';
  return refundKobo > 0 ? `We are refunding ${formatNaira(refundKobo)}.` : 'No refund is due.';
}

function describeOwnerShare({ ownerAmountKobo }: BookingRow): string {
  return ownerAmountKobo > 0
    ? `The dates are free again, and you still earn ${formatNaira(ownerAmountKobo)}.`
    : 'The dates are free again.';
}
