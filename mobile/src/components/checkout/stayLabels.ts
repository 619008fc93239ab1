import { formatDate, type CalendarDate } from '@zaure/domain/calendarDates';
import type { PriceUnit } from '@zaure/domain/pricing';
import { calculateEndDate, getCheckInTime, type Stay } from '@zaure/domain/stays';
import { formatCount } from '@zaure/domain/text';
import { getToday } from '../../lib/clock';
import { formatTimeOfDay } from '../../lib/timeFormat';

interface StayEventLabels {
  start: string;
  end: string;
  ended: string;
}

export function getStayEventLabels(priceUnit: PriceUnit): StayEventLabels {
  return priceUnit === 'night'
    ? { start: 'Check in', end: 'Check out', ended: 'Checked out' }
    : { start: 'Move in', end: 'Move out', ended: 'Moved out' };
}

/** "Fri 12 Mar", or "12 Mar 2028" outside the current year and for months and years. */
export function formatStayDate(date: CalendarDate, priceUnit: PriceUnit = 'night'): string {
  const isCurrentYear = getToday().startsWith(formatDate(date, 'YYYY'));
  const template = isCurrentYear && priceUnit === 'night' ? 'ddd D MMM' : 'D MMM YYYY';
  // No-break spaces make a range wrap between its dates.
  return formatDate(date, template).replaceAll(' ', '\u00A0');
}

/** "Fri 12 Mar – Mon 15 Mar" or "1 Apr 2027 – 1 Apr 2028". */
export function formatStayDates(stay: Stay, priceUnit: PriceUnit): string {
  return [stay.startDate, calculateEndDate(stay, priceUnit)]
    .map((date) => formatStayDate(date, priceUnit))
    .join(' – ');
}

/** "3 nights · check in from 2:00 pm". */
export function formatStayDetails({ startDate, periodCount }: Stay, priceUnit: PriceUnit): string {
  const startLabel = getStayEventLabels(priceUnit).start.toLowerCase();
  const timeText = formatTimeOfDay(getCheckInTime(startDate));
  return `${formatCount(periodCount, priceUnit)} · ${startLabel} from ${timeText}`;
}
