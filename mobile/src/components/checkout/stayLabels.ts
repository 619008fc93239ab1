import { formatDate, type CalendarDate } from '@zaure/domain/calendarDates';
import type { PriceUnit } from '@zaure/domain/pricing';
import { calculateEndDate, getCheckInTime, type Stay } from '@zaure/domain/stays';
import { formatCount } from '@zaure/domain/text';
import { preventBreaks } from '../../lib/noBreakText';
import { formatTimeOfDay, isInCurrentYear } from '../../lib/timeFormat';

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

const WEEKDAY_TEMPLATE = 'ddd D MMM';

function getDateTemplate(date: CalendarDate, priceUnit: PriceUnit): string {
  if (priceUnit !== 'night') return 'D MMM YYYY';
  return isInCurrentYear(date) ? WEEKDAY_TEMPLATE : `${WEEKDAY_TEMPLATE} YYYY`;
}

/** "Fri 12 Mar", "Mon 3 Jan 2028" outside the current year, or "1 Apr 2027" for months and years. */
export function formatStayDate(date: CalendarDate, priceUnit: PriceUnit = 'night'): string {
  return preventBreaks(formatDate(date, getDateTemplate(date, priceUnit)));
}

/** "Fri 12 Mar – Mon 15 Mar", "Mon 20 Dec – Mon 3 Jan 2028" or "1 Apr 2027 – 1 Apr 2028". */
export function formatStayDates(stay: Stay, priceUnit: PriceUnit): string {
  const startText =
    priceUnit === 'night'
      ? preventBreaks(formatDate(stay.startDate, WEEKDAY_TEMPLATE))
      : formatStayDate(stay.startDate, priceUnit);
  return `${startText} – ${formatStayDate(calculateEndDate(stay, priceUnit), priceUnit)}`;
}

/** "3 nights · check in from 2:00 pm". */
export function formatStayDetails({ startDate, periodCount }: Stay, priceUnit: PriceUnit): string {
  const startLabel = getStayEventLabels(priceUnit).start.toLowerCase();
  const timeText = formatTimeOfDay(getCheckInTime(startDate));
  return `${formatCount(periodCount, priceUnit)} · ${startLabel} from ${timeText}`;
}
