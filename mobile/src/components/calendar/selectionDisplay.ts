import type { CalendarDate } from '@zaure/domain/calendarDates';
import type { DateSelection } from '@zaure/domain/dateSelection';
import { getLatestStartDate } from '@zaure/domain/stays';
import type { DayDisplay } from './DayCell';

/** The band of a selected range, or undefined for a date outside it. */
export function findSelectionDisplay(
  { startDate, endDate }: DateSelection,
  date: CalendarDate
): DayDisplay | undefined {
  if (startDate === undefined || date < startDate || date > (endDate ?? startDate))
    return undefined;
  return {
    variant: date === startDate || date === endDate ? 'solid' : 'tint',
    statusLabel: 'selected',
    isJoinedToPrevious: date > startDate,
    isJoinedToNext: endDate !== undefined && date < endDate,
  };
}

/** An unselected date, enabled when a stay can start on it. */
export function getStartDateDisplay(
  date: CalendarDate,
  today: CalendarDate,
  isAvailable: boolean
): DayDisplay {
  if (date < today || date > getLatestStartDate(today) || !isAvailable) {
    return { variant: 'unavailable', statusLabel: 'unavailable', isDisabled: true };
  }
  return { variant: date === today ? 'today' : 'default' };
}
