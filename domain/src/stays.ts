import { object } from 'yup';
import { addToDate, getLagosInstant, type CalendarDate, type DateRange } from './calendarDates';
import type { PriceUnit } from './pricing';
import { formatCount } from './text';
import { createCalendarDateSchema, createIntegerSchema } from './validation';

/** periodCount is in the listing's priceUnit: nights, months or years. */
export interface Stay {
  startDate: CalendarDate;
  periodCount: number;
}

/** The lengths of stay that a listing accepts. */
export interface StayRules {
  priceUnit: PriceUnit;
  /** The minimum stay, in units of priceUnit. */
  minPeriodCount: number;
}

export const MAX_PERIOD_COUNTS: Record<PriceUnit, number> = { night: 90, month: 24, year: 3 };
export const BOOKING_WINDOW_MONTHS = 18;
const CHECK_IN_HOUR = 14;
const CHECK_OUT_HOUR = 11;

/** endDate is exclusive, so another booking can start on it. */
export function calculateEndDate(stay: Stay, priceUnit: PriceUnit): CalendarDate {
  return addToDate(stay.startDate, stay.periodCount, priceUnit === 'night' ? 'day' : priceUnit);
}

export function getLatestStartDate(today: CalendarDate): CalendarDate {
  return addToDate(today, BOOKING_WINDOW_MONTHS, 'month');
}

/** Every night that a booking made on `today` can include. */
export function getBookableRange(today: CalendarDate): DateRange {
  const longestStay = { startDate: getLatestStartDate(today), periodCount: MAX_PERIOD_COUNTS.year };
  return { startDate: today, endDate: calculateEndDate(longestStay, 'year') };
}

export function getCheckInTime(startDate: CalendarDate): Date {
  return getLagosInstant(startDate, CHECK_IN_HOUR);
}

export function getCheckOutTime(endDate: CalendarDate): Date {
  return getLagosInstant(endDate, CHECK_OUT_HOUR);
}

export const staySchema = object({
  startDate: createCalendarDateSchema('the start date').required(),
  periodCount: createIntegerSchema('the length of stay', 1, MAX_PERIOD_COUNTS.night).required(),
});

interface StayError {
  field: keyof Stay;
  message: string;
}

/** Checks the limits that staySchema cannot, because they depend on the listing and the date. */
export function findStayError(
  stay: Stay,
  { priceUnit, minPeriodCount }: StayRules,
  today: CalendarDate
): StayError | undefined {
  if (stay.startDate < today) {
    return { field: 'startDate', message: 'That start date has passed. Choose today or later.' };
  }
  if (stay.startDate > getLatestStartDate(today)) {
    const message = `Choose a start date within the next ${BOOKING_WINDOW_MONTHS} months.`;
    return { field: 'startDate', message };
  }
  if (stay.periodCount < minPeriodCount) {
    const message = `The minimum stay here is ${formatCount(minPeriodCount, priceUnit)}.`;
    return { field: 'periodCount', message };
  }
  if (stay.periodCount > MAX_PERIOD_COUNTS[priceUnit]) {
    const message = `You can book up to ${formatCount(MAX_PERIOD_COUNTS[priceUnit], priceUnit)}.`;
    return { field: 'periodCount', message };
  }
  return undefined;
}
