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

/** The captions apply only to a listing with several rooms. */
const UNAVAILABLE_DISPLAYS = {
  booked: { variant: 'solid', statusLabel: 'booked', caption: 'Full' },
  held: { variant: 'tint', statusLabel: 'held while a tenant pays', caption: 'Held' },
  blocked: { variant: 'blocked', statusLabel: 'blocked', caption: 'Off' },
  external: { variant: 'warning', statusLabel: 'blocked by another calendar', caption: 'Off' },
} satisfies Partial<Record<DayStatus, DayDisplay>>;

function getStatusDisplay(
  calendar: OwnerCalendar,
  date: CalendarDate,
  today: CalendarDate
): DayDisplay {
  const status = getDayStatus(calendar, date);
  const hasSeveralRooms = calendar.roomCount > 1;
  if (status !== 'available' && status !== 'partly_booked') {
    const { caption, ...display } = UNAVAILABLE_DISPLAYS[status];
    return hasSeveralRooms ? { ...display, caption } : display;
  }

  const availableVariant = date === today ? 'today' : 'default';
  if (!hasSeveralRooms) return { variant: availableVariant };
  const { availableRoomCount } = getCalendarDay(calendar, date);
  return {
    variant: status === 'partly_booked' ? 'tint' : availableVariant,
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
  return isSelected(date) ? { ...display, variant: 'inverse', statusLabel: 'selected' } : display;
}
