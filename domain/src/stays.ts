import { addToDate, getLagosInstant, type CalendarDate } from './calendarDates';
import type { PriceUnit } from './pricing';

/** What a tenant books: a start date and a number of the listing's nights, months or years. */
export interface Stay {
  startDate: CalendarDate;
  periodCount: number;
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

export function getCheckInTime(startDate: CalendarDate): Date {
  return getLagosInstant(startDate, CHECK_IN_HOUR);
}

export function getCheckOutTime(endDate: CalendarDate): Date {
  return getLagosInstant(endDate, CHECK_OUT_HOUR);
}
