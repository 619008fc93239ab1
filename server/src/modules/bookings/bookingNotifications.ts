import type { BookingRole } from '@zaure/domain/bookings';
import { formatDateRange, formatLagosTime } from '@zaure/domain/calendarDates';
import { formatNaira } from '@zaure/domain/money';
import type { NotificationKind } from '@zaure/domain/notifications';
import type { ServerContext } from '../../lib/context';
import { notifyUser } from '../notifications/delivery.service';
import type { LockedBooking } from './transitions.service';

export type BookingInTransaction = Pick<LockedBooking, 'transaction' | 'booking'>;

interface BookingNotification {
  kind: NotificationKind;
  title: string;
  /** Names no user, because a notification outlives the erasure of the other party's data. */
  body: string;
  /** Defaults to the booking's screen. */
  path?: string;
}

export async function notifyBookingParty(
  context: ServerContext,
  { transaction, booking }: BookingInTransaction,
  role: BookingRole,
  { kind, title, body, path = `bookings/${booking.id}` }: BookingNotification
): Promise<void> {
  const userId = role === 'tenant' ? booking.tenantId : booking.ownerId;
  const target = { path, mode: role, bookingId: booking.id, listingId: booking.listingId };
  await notifyUser(context, transaction, userId, kind, { title, body, ...target });
}

/** "2-bed near the lagoon, 12 – 15 Mar". */
export function describeStay({ listing, booking }: LockedBooking): string {
  return `${listing.title} (${formatDateRange(booking)})`;
}

export async function notifyBookingPaid(
  context: ServerContext,
  lockedBooking: LockedBooking
): Promise<void> {
  const { reference, responseDueAt, ownerAmountKobo } = lockedBooking.booking;
  if (responseDueAt) return notifyRequestSent(context, lockedBooking, responseDueAt);

  await notifyBookingParty(context, lockedBooking, 'tenant', {
    kind: 'booking_confirmed',
    title: 'You’re booked',
    body: `${describeStay(lockedBooking)}. Your reference is ${reference}.`,
  });
  await notifyBookingParty(context, lockedBooking, 'owner', {
    kind: 'booking_confirmed',
    title: 'New booking',
    body: `${describeStay(lockedBooking)}. You earn ${formatNaira(ownerAmountKobo)}.`,
  });
}

async function notifyRequestSent(
  context: ServerContext,
  lockedBooking: LockedBooking,
  responseDueAt: Date
): Promise<void> {
  const deadlineText = formatLagosTime(responseDueAt, 'D MMM, h:mm a');
  await notifyBookingParty(context, lockedBooking, 'tenant', {
    kind: 'booking_requested',
    title: 'Your request is with the owner',
    body: `${describeStay(lockedBooking)}. You get an answer by ${deadlineText}, or all your money back.`,
  });
  await notifyBookingParty(context, lockedBooking, 'owner', {
    kind: 'booking_requested',
    title: 'New booking request',
    body: `${describeStay(lockedBooking)}, already paid. Answer by ${deadlineText}.`,
  });
}

export function notifyRequestAccepted(
  context: ServerContext,
  lockedBooking: LockedBooking
): Promise<void> {
  return notifyBookingParty(context, lockedBooking, 'tenant', {
    kind: 'booking_confirmed',
    title: 'Your request was accepted',
    body: `${describeStay(lockedBooking)}. The address is now in your booking.`,
  });
}

export function notifyStayCompleted(
  context: ServerContext,
  lockedBooking: LockedBooking
): Promise<void> {
  return notifyBookingParty(context, lockedBooking, 'tenant', {
    kind: 'booking_completed',
    title: 'How was your stay?',
    body: `Review ${lockedBooking.listing.title} to help the next tenant.`,
    path: `bookings/${lockedBooking.booking.id}/review`,
  });
}
