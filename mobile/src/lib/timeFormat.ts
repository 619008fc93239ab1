import {
  countNights,
  formatDate,
  formatLagosTime,
  getLagosDate,
  type CalendarDate,
} from '@zaure/domain/calendarDates';
import { formatCount } from '@zaure/domain/text';
import dayjs from 'dayjs';
import { getCurrentTime, getToday } from './clock';
import { preventBreaks } from './noBreakText';

/** Negative for a date before today. */
export function countDaysUntil(date: CalendarDate): number {
  return countNights({ startDate: getToday(), endDate: date });
}

/** Counts calendar days in Lagos, so the result is 1 from the next midnight. */
export function countDaysSince(instant: string): number {
  return countNights({ startDate: getLagosDate(instant), endDate: getToday() });
}

/** "2:00 pm" in Lagos time. */
export function formatTimeOfDay(instant: Date | string): string {
  return preventBreaks(formatLagosTime(instant, 'h:mm a'));
}

export function isInCurrentYear(date: CalendarDate): boolean {
  return formatDate(date, 'YYYY') === formatDate(getToday(), 'YYYY');
}

/** "4 Mar" in Lagos time, with the year when it is not the current one. */
export function formatDay(instant: Date | string): string {
  const date = getLagosDate(instant);
  return preventBreaks(formatDate(date, isInCurrentYear(date) ? 'D MMM' : 'D MMM YYYY'));
}

/** "11 Mar, 2:00 pm". */
export function formatDateTime(instant: Date | string): string {
  return `${formatDay(instant)}, ${formatTimeOfDay(instant)}`;
}

/** "Today", "Yesterday" or "4 Mar". */
export function formatRelativeDay(instant: string): string {
  const dayCount = countDaysSince(instant);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return formatDay(instant);
}

/** "Just now", "5 minutes ago", "2 hours ago", and after a day as formatRelativeDay. */
export function formatElapsedTime(instant: string): string {
  const minuteCount = dayjs(getCurrentTime()).diff(instant, 'minute');
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${formatCount(minuteCount, 'minute')} ago`;
  if (minuteCount < 24 * 60) return `${formatCount(Math.floor(minuteCount / 60), 'hour')} ago`;
  return formatRelativeDay(instant);
}
