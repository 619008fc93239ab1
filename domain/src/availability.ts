import { array, object, type InferType, type ObjectSchema } from 'yup';
import type { BookingSummary } from './bookings';
import { countNights, isCalendarDate, type CalendarDate, type DateRange } from './calendarDates';
import { createBooleanSchema, createCalendarDateSchema, createUuidSchema } from './validation';

// Five years cover the longest stay from the latest start date.
const MAX_AVAILABILITY_NIGHT_COUNT = 5 * 366;
export const MAX_CALENDAR_NIGHT_COUNT = 366;

export interface Availability {
  /** The nights that cannot be booked, in ascending order. */
  unavailableDates: CalendarDate[];
}

export interface CalendarDay {
  date: CalendarDate;
  hasOwnerBlock: boolean;
  /** A block from another calendar, which the owner cannot remove by date. */
  hasExternalBlock: boolean;
  /** Rooms taken by paid bookings. */
  bookedRoomCount: number;
  /** Rooms held for tenants who have not paid yet. */
  heldRoomCount: number;
  /** Zero on a blocked day. */
  availableRoomCount: number;
}

export interface OwnerCalendar {
  roomCount: number;
  /** In ascending order. A date that is absent has every room available. */
  days: CalendarDay[];
  /** The paid bookings with a night in the range, by start date. */
  bookings: BookingSummary[];
}

function createDateRangeSchema(maxNightCount: number): ObjectSchema<DateRange> {
  return object({
    startDate: createCalendarDateSchema('the start date').required(),
    endDate: createCalendarDateSchema('the end date').required(),
  }).test(
    'night-count',
    `Choose an end date from 1 to ${maxNightCount} days after the start date.`,
    (range) => {
      // The field's own test reports an invalid date.
      if (!isCalendarDate(range.startDate) || !isCalendarDate(range.endDate)) return true;
      const nightCount = countNights(range);
      return nightCount >= 1 && nightCount <= maxNightCount;
    }
  );
}

export const availabilityQuerySchema = createDateRangeSchema(MAX_AVAILABILITY_NIGHT_COUNT);
export const calendarQuerySchema = createDateRangeSchema(MAX_CALENDAR_NIGHT_COUNT);

export const availabilityInputSchema = object({
  dates: array(createCalendarDateSchema('each day').required())
    .label('the days')
    .required()
    .min(1)
    .max(MAX_CALENDAR_NIGHT_COUNT),
  isBlocked: createBooleanSchema('whether the days are blocked').required(),
});
export type AvailabilityInput = InferType<typeof availabilityInputSchema>;

export const listingEventSchema = object({ listingId: createUuidSchema('the listing').required() });
