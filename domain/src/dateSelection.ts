import { addToDate, includesNight, type CalendarDate, type DateRange } from './calendarDates';
import { MAX_PERIOD_COUNTS } from './stays';

/** A range that is being chosen: empty, a start date alone, or both dates. */
export type DateSelection = Partial<DateRange>;

export function isRangeAvailable(range: DateRange, unavailableDates: CalendarDate[]): boolean {
  return !unavailableDates.some((date) => includesNight(range, date));
}

/** endDate is exclusive, so the first unavailable date after startDate can end a range. */
export function canEndSelection(
  { startDate, endDate }: DateSelection,
  date: CalendarDate,
  unavailableDates: CalendarDate[]
): boolean {
  if (startDate === undefined || endDate !== undefined) return false;
  if (date <= startDate || date > addToDate(startDate, MAX_PERIOD_COUNTS.night, 'day'))
    return false;
  return isRangeAvailable({ startDate, endDate: date }, unavailableDates);
}

/** Returns the selection after a tap on `date`, which ends the range, clears it or starts another. */
export function selectRangeDate(
  selection: DateSelection,
  date: CalendarDate,
  unavailableDates: CalendarDate[]
): DateSelection {
  if (canEndSelection(selection, date, unavailableDates)) return { ...selection, endDate: date };
  if (date === selection.startDate && selection.endDate === undefined) return {};
  return unavailableDates.includes(date) ? selection : { startDate: date };
}
