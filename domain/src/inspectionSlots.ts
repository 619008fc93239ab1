import {
  addToDate,
  addToInstant,
  formatLagosTime,
  getLagosDate,
  getLagosInstant,
  type CalendarDate,
} from './calendarDates';

export const FIRST_INSPECTION_HOUR = 9;
export const LAST_INSPECTION_HOUR = 17;
export const INSPECTION_WINDOW_DAYS = 14;
export const MIN_NOTICE_HOURS = 2;

export const INSPECTION_HOURS = Array.from(
  { length: LAST_INSPECTION_HOUR - FIRST_INSPECTION_HOUR + 1 },
  (_, index) => FIRST_INSPECTION_HOUR + index
);

/** A start time in Lagos, whatever the time zone of the phone. */
export interface InspectionSlot {
  date: CalendarDate;
  hour: number;
}

export function hasMinimumNotice({ date, hour }: InspectionSlot, now: Date): boolean {
  return getLagosInstant(date, hour) >= addToInstant(now, MIN_NOTICE_HOURS, 'hour');
}

/** The dates up to INSPECTION_WINDOW_DAYS after today on which a slot can still be proposed. */
export function listInspectionDates(now: Date): CalendarDate[] {
  const today = getLagosDate(now);
  const dates = Array.from({ length: INSPECTION_WINDOW_DAYS + 1 }, (_, index) =>
    addToDate(today, index, 'day')
  );
  return dates.filter((date) => hasMinimumNotice({ date, hour: LAST_INSPECTION_HOUR }, now));
}

/** "Wed 3 Feb, 10:00 am". */
export function formatInspectionTime(startsAt: Date | string): string {
  return formatLagosTime(startsAt, 'ddd D MMM, h:mm a');
}
