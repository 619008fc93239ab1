import type { BookingSegment, BookingSummary } from '@zaure/domain/bookings';
import type { CalendarDate } from '@zaure/domain/calendarDates';
import { formatNaira } from '@zaure/domain/money';
import type { Refund, RefundStatus } from '@zaure/domain/payments';
import { formatCount } from '@zaure/domain/text';
import { countDaysUntil } from '../../lib/timeFormat';

const MAX_COUNTDOWN_DAYS = 60;
const AVERAGE_DAYS_PER_MONTH = 365 / 12;

export const BOOKING_SEGMENT_LABELS: Record<BookingSegment, string> = {
  upcoming: 'Upcoming',
  pending: 'Pending',
  confirmed: 'Confirmed',
  past: 'Past',
};

const REFUND_STATUS_LABELS: Record<RefundStatus, string> = {
  pending: 'refund on its way',
  succeeded: 'refunded',
  failed: 'refund delayed',
};

/** "3 nights · 2 guests". */
export function formatStaySize({ periodCount, priceUnit, guestCount }: BookingSummary): string {
  return `${formatCount(periodCount, priceUnit)} · ${formatCount(guestCount, 'guest')}`;
}

/** "Today", "Tomorrow", "In 7 days" or "In 5 months". */
export function formatTimeUntil(date: CalendarDate): string {
  const dayCount = countDaysUntil(date);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount <= MAX_COUNTDOWN_DAYS) return `In ${dayCount} days`;
  return `In ${Math.round(dayCount / AVERAGE_DAYS_PER_MONTH)} months`;
}

/** "₦63,000 refunded". */
export function formatRefund({ amountKobo, status }: Refund): string {
  return `${formatNaira(amountKobo)} ${REFUND_STATUS_LABELS[status]}`;
}
