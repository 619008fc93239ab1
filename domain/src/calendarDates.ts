import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** A `YYYY-MM-DD` string. Calendar dates compare correctly with `<` and `>`. */
export type CalendarDate = string;

/** The nights from startDate up to, but not including, endDate. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
// Lagos has no daylight saving time, and dayjs's timezone plugin does not work on Hermes.
const LAGOS_OFFSET_HOURS = 1;

export function isCalendarDate(text: string): boolean {
  return /^2\d{3}-\d{2}-\d{2}$/.test(text) && formatDate(text, CALENDAR_DATE_FORMAT) === text;
}

/** Formats a calendar date with a dayjs template. */
export function formatDate(date: CalendarDate, template: string): string {
  return dayjs.utc(date).format(template);
}

/** Formats an instant in Lagos time with a dayjs template. */
export function formatLagosTime(instant: Date | string, template: string): string {
  return dayjs.utc(instant).add(LAGOS_OFFSET_HOURS, 'hour').format(template);
}

export function getLagosDate(instant: Date | string): CalendarDate {
  return formatLagosTime(instant, CALENDAR_DATE_FORMAT);
}

/** Returns the instant at which Lagos time is `hour`:00 on `date`. */
export function getLagosInstant(date: CalendarDate, hour: number): Date {
  return dayjs
    .utc(date)
    .add(hour - LAGOS_OFFSET_HOURS, 'hour')
    .toDate();
}

/** Months and years clamp to the last day of a shorter month. */
export function addToDate(
  date: CalendarDate,
  count: number,
  unit: 'day' | 'month' | 'year'
): CalendarDate {
  return dayjs.utc(date).add(count, unit).format(CALENDAR_DATE_FORMAT);
}

export function addToInstant(
  instant: Date | string,
  count: number,
  unit: 'second' | 'minute' | 'hour' | 'day'
): Date {
  return dayjs.utc(instant).add(count, unit).toDate();
}

export function countNights({ startDate, endDate }: DateRange): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

export function listNights(range: DateRange): CalendarDate[] {
  return Array.from({ length: countNights(range) }, (_, index) =>
    addToDate(range.startDate, index, 'day')
  );
}

export function includesNight({ startDate, endDate }: DateRange, date: CalendarDate): boolean {
  return startDate <= date && date < endDate;
}

/** Joins consecutive nights into ranges. `dates` must be distinct and in ascending order. */
export function groupConsecutiveNights(dates: CalendarDate[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of dates) {
    const endDate = addToDate(date, 1, 'day');
    const lastRange = ranges.at(-1);
    if (lastRange?.endDate === date) lastRange.endDate = endDate;
    else ranges.push({ startDate: date, endDate });
  }
  return ranges;
}

const MAX_YEARLESS_RANGE_DAYS = 90;

/** "12 – 15 Mar", "20 Dec – 3 Jan" or, for a long range across years, "1 Apr 2027 – 1 Apr 2028". */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const start = dayjs.utc(startDate);
  const end = dayjs.utc(endDate);
  if (!start.isSame(end, 'year') && end.diff(start, 'day') > MAX_YEARLESS_RANGE_DAYS) {
    return `${start.format('D MMM YYYY')} – ${end.format('D MMM YYYY')}`;
  }
  return `${start.format(start.isSame(end, 'month') ? 'D' : 'D MMM')} – ${end.format('D MMM')}`;
}
