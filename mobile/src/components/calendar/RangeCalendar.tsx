import { addToDate, type CalendarDate } from '@zaure/domain/calendarDates';
import { canEndSelection, selectRangeDate, type DateSelection } from '@zaure/domain/dateSelection';
import { canMeetMinimumStay } from '@zaure/domain/minimumStay';
import { getLatestStartDate, MAX_PERIOD_COUNTS } from '@zaure/domain/stays';
import { useState, type ReactElement } from 'react';
import { getToday } from '../../lib/clock';
import type { DayDisplay } from './DayCell';
import { MonthCalendar } from './MonthCalendar';
import { findSelectionDisplay, getStartDateDisplay } from './selectionDisplay';

const BELOW_MINIMUM_DISPLAY: DayDisplay = {
  variant: 'disabled',
  statusLabel: 'under the minimum stay',
};

interface RangeCalendarProps {
  selection: DateSelection;
  onChange(selection: DateSelection): void;
  unavailableDates?: CalendarDate[];
  minNightCount?: number;
  /** Any date of the month to open on. */
  initialMonth?: CalendarDate;
}

/** Chooses a check-in date and a check-out date within the booking window. */
export function RangeCalendar({
  selection,
  onChange,
  unavailableDates = [],
  minNightCount = 1,
  initialMonth = selection.startDate,
}: RangeCalendarProps): ReactElement {
  const today = getToday();
  const [month, setMonth] = useState(initialMonth ?? today);
  // A check-out date can be later than the last check-in date.
  const maxDate = addToDate(getLatestStartDate(today), MAX_PERIOD_COUNTS.night, 'day');

  function getAvailabilityDisplay(date: CalendarDate): DayDisplay {
    const isAvailable = !unavailableDates.includes(date);
    if (canEndSelection(selection, date, unavailableDates)) {
      return isAvailable
        ? { variant: 'default' }
        : { variant: 'muted', statusLabel: 'check-out only' };
    }
    return findSelectionDisplay(selection, date) ?? getStartDateDisplay(date, today, isAvailable);
  }

  function getDayDisplay(date: CalendarDate): DayDisplay {
    const display = getAvailabilityDisplay(date);
    if (display.isDisabled) return display;
    const nextSelection = selectRangeDate(selection, date, unavailableDates);
    if (canMeetMinimumStay(nextSelection, minNightCount, unavailableDates)) return display;
    return {
      ...(findSelectionDisplay(selection, date) ?? BELOW_MINIMUM_DISPLAY),
      isDisabled: true,
    };
  }

  return (
    <MonthCalendar
      month={month}
      onMonthChange={setMonth}
      minDate={today}
      maxDate={maxDate}
      getDayDisplay={getDayDisplay}
      onDayPress={(date) => onChange(selectRangeDate(selection, date, unavailableDates))}
    />
  );
}
