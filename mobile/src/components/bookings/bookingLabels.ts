import type { BookingSegment, BookingSummary } from '@zaure/domain/bookings';
import type { CalendarDate } from '@zaure/domain/calendarDates';
import { formatNaira } from '@zaure/domain/money';
import type { Refund, RefundStatus } from '@zaure/domain/payments';
import { formatCount } from '@zaure/domain/text';
import { countDaysUntil } from '../../lib/timeFormat';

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

/** "Today", "Tomorrow" or "In 7 days". */
export function formatDaysUntil(date: CalendarDate): string {
  const dayCount = countDaysUntil(date);
  if (dayCount <= 0) return 'Today';
  return dayCount === 1 ? 'Tomorrow' : `In ${formatCount(dayCount, 'day')}`;
}

/** "₦63,000 refunded". */
export function formatRefund({ amountKobo, status }: Refund): string {
  return `${formatNaira(amountKobo)} ${REFUND_STATUS_LABELS[status]}`;
}
