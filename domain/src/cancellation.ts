import type { Booking, BookingRole } from './bookings';
import { addToInstant, type CalendarDate } from './calendarDates';
import type { CancellationPolicy } from './listings';
import { getCheckInTime } from './stays';

/** How a cancelled booking's total is divided. The remainder is the service fee that is kept. */
export interface CancellationAmounts {
  refundKobo: number;
  ownerAmountKobo: number;
}

type BookingAmounts = Pick<Booking, 'subtotalKobo' | 'totalKobo'>;
type CancellationTerms = BookingAmounts &
  Pick<Booking, 'status' | 'startDate' | 'cancellationPolicy'>;

const NOTICE_HOURS: Record<CancellationPolicy, number> = { flexible: 24, moderate: 5 * 24 };

/** The last instant, inclusive, at which a tenant's cancellation is refunded under `policy`. */
export function getRefundDeadline(policy: CancellationPolicy, startDate: CalendarDate): Date {
  return addToInstant(getCheckInTime(startDate), -NOTICE_HOURS[policy], 'hour');
}

export function calculateCancellation(
  booking: CancellationTerms,
  actor: BookingRole,
  now: Date
): CancellationAmounts {
  const { status, startDate, cancellationPolicy, subtotalKobo, totalKobo } = booking;
  const fullRefund = { refundKobo: totalKobo, ownerAmountKobo: 0 };

  if (status === 'pending_payment') return { refundKobo: 0, ownerAmountKobo: 0 };
  if (status === 'requested' || actor === 'owner') return fullRefund;
  if (now > getRefundDeadline(cancellationPolicy, startDate)) {
    return { refundKobo: 0, ownerAmountKobo: subtotalKobo };
  }
  if (cancellationPolicy === 'flexible') return fullRefund;
  // An odd kobo goes to the tenant.
  return { refundKobo: Math.ceil(totalKobo / 2), ownerAmountKobo: Math.floor(subtotalKobo / 2) };
}

/** Reduces the owner's share in the proportion that refundKobo has to the total. */
export function calculateSupportCancellation(
  { subtotalKobo, totalKobo }: BookingAmounts,
  refundKobo: number
): CancellationAmounts {
  // The product of two amounts can exceed Number.MAX_SAFE_INTEGER.
  const ownerAmount = (BigInt(subtotalKobo) * BigInt(totalKobo - refundKobo)) / BigInt(totalKobo);
  return { refundKobo, ownerAmountKobo: Number(ownerAmount) };
}
