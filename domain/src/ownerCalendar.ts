import {
  MAX_CALENDAR_NIGHT_COUNT,
  type AvailabilityInput,
  type CalendarDay,
  type OwnerCalendar,
} from './availability';
import type { BookingSummary } from './bookings';
import {
  addToDate,
  countNights,
  includesNight,
  listNights,
  type CalendarDate,
  type DateRange,
} from './calendarDates';

export type DayStatus = 'available' | 'partly_booked' | 'booked' | 'held' | 'blocked' | 'external';

export function getCalendarDay(calendar: OwnerCalendar, date: CalendarDate): CalendarDay {
  return (
    calendar.days.find((day) => day.date === date) ?? {
      date,
      hasOwnerBlock: false,
      hasExternalBlock: false,
      bookedRoomCount: 0,
      heldRoomCount: 0,
      availableRoomCount: calendar.roomCount,
    }
  );
}

export function getDayStatus(calendar: OwnerCalendar, date: CalendarDate): DayStatus {
  const day = getCalendarDay(calendar, date);
  if (day.bookedRoomCount >= calendar.roomCount) return 'booked';
  if (day.hasOwnerBlock) return 'blocked';
  if (day.hasExternalBlock) return 'external';
  if (day.availableRoomCount === 0) return 'held';
  return day.availableRoomCount < calendar.roomCount ? 'partly_booked' : 'available';
}

export function listNightBookings(calendar: OwnerCalendar, date: CalendarDate): BookingSummary[] {
  return calendar.bookings.filter((booking) => includesNight(booking, date));
}

/** The rooms with no booking and no hold on `day`, whether or not they are blocked. */
export function countVacantRooms({ roomCount }: OwnerCalendar, day: CalendarDay): number {
  return roomCount - day.bookedRoomCount - day.heldRoomCount;
}

/** Whether a booking, a hold or another calendar takes at least one room on `day`. */
export function isDayOccupied(day: CalendarDay): boolean {
  return day.hasExternalBlock || day.bookedRoomCount + day.heldRoomCount > 0;
}

/** Splits the nights of `range` by what the owner can do. A fully taken night is in neither list. */
export function groupChangeableDates(
  calendar: OwnerCalendar,
  range: DateRange
): { availableDates: CalendarDate[]; blockedDates: CalendarDate[] } {
  const days = listNights(range).map((date) => getCalendarDay(calendar, date));
  return {
    availableDates: days.filter((day) => day.availableRoomCount > 0).map((day) => day.date),
    blockedDates: days.filter((day) => day.hasOwnerBlock).map((day) => day.date),
  };
}

/** Returns the calendar that the server reports once it has saved `change`. */
export function applyAvailabilityChange(
  calendar: OwnerCalendar,
  change: AvailabilityInput
): OwnerCalendar {
  const changedDays = change.dates.map((date) => {
    const day = getCalendarDay(calendar, date);
    const vacantRoomCount = countVacantRooms(calendar, day);
    const availableRoomCount = change.isBlocked || day.hasExternalBlock ? 0 : vacantRoomCount;
    return { ...day, hasOwnerBlock: change.isBlocked, availableRoomCount };
  });
  const days = calendar.days.filter((day) => !change.dates.includes(day.date)).concat(changedDays);
  return { ...calendar, days: days.sort((first, second) => (first.date < second.date ? -1 : 1)) };
}

/** A tap extends a one-night range to `date`, in either direction. Any other tap starts a range. */
export function selectNight(range: DateRange | undefined, date: CalendarDate): DateRange {
  const night = { startDate: date, endDate: addToDate(date, 1, 'day') };
  if (!range || countNights(range) > 1) return night;

  const extendedRange =
    date < range.startDate ? { ...range, startDate: date } : { ...range, endDate: night.endDate };
  return countNights(extendedRange) <= MAX_CALENDAR_NIGHT_COUNT ? extendedRange : night;
}
