import type { OwnerCalendar } from '@zaure/domain/availability';
import { addToDate, type CalendarDate, type DateRange } from '@zaure/domain/calendarDates';
import {
  getCalendarDay,
  getDayStatus,
  listNightBookings,
  type DayStatus,
} from '@zaure/domain/ownerCalendar';
import { formatCount } from '@zaure/domain/text';
import type { DayDisplay } from '../calendar/DayCell';

const STATUS_DISPLAYS: Record<DayStatus, DayDisplay> = {
  available: { variant: 'default' },
  partly_booked: { variant: 'tint' },
  booked: { variant: 'solid', statusLabel: 'booked' },
  held: { variant: 'tint', statusLabel: 'held while a tenant pays', caption: 'Held' },
  blocked: { variant: 'blocked', statusLabel: 'blocked' },
  external: { variant: 'warning', statusLabel: 'blocked by another calendar' },
};

function getStatusDisplay(
  calendar: OwnerCalendar,
  date: CalendarDate,
  today: CalendarDate
): DayDisplay {
  const status = getDayStatus(calendar, date);
  if (status === 'available' && date === today) return { variant: 'today' };
  if (status !== 'partly_booked') return STATUS_DISPLAYS[status];

  const { availableRoomCount } = getCalendarDay(calendar, date);
  return {
    ...STATUS_DISPLAYS[status],
    statusLabel: `${formatCount(availableRoomCount, 'room')} left`,
    caption: `${availableRoomCount} left`,
  };
}

/** Adjacent days with the same key share a band. With one room, each booking has its own band. */
function getBandKey(calendar: OwnerCalendar, date: CalendarDate): string {
  const [booking] = listNightBookings(calendar, date);
  return booking && calendar.roomCount === 1 ? booking.id : getDayStatus(calendar, date);
}

export function getOwnerDayDisplay(
  calendar: OwnerCalendar,
  date: CalendarDate,
  today: CalendarDate,
  selectedRange: DateRange | undefined
): DayDisplay {
  const isSelected = (otherDate: CalendarDate): boolean =>
    selectedRange !== undefined &&
    otherDate >= selectedRange.startDate &&
    otherDate < selectedRange.endDate;
  const getKey = (otherDate: CalendarDate): string =>
    isSelected(otherDate) ? 'selected' : getBandKey(calendar, otherDate);

  const display = {
    ...getStatusDisplay(calendar, date, today),
    isJoinedToPrevious: date > today && getKey(addToDate(date, -1, 'day')) === getKey(date),
    isJoinedToNext: getKey(addToDate(date, 1, 'day')) === getKey(date),
  };
  if (!isSelected(date) || getDayStatus(calendar, date) === 'booked') return display;
  return { ...display, variant: 'inverse', statusLabel: 'selected' };
}
