import type { CalendarDate } from '@zaure/domain/calendarDates';
import { canEndSelection, selectRangeDate, type DateSelection } from '@zaure/domain/dateSelection';
import { calculateEndDate, getLatestStartDate, MAX_PERIOD_COUNTS } from '@zaure/domain/stays';
import { useState, type ReactElement } from 'react';
import { getToday } from '../../lib/clock';
import type { DayDisplay } from './DayCell';
import { MonthCalendar } from './MonthCalendar';
import { findSelectionDisplay, getStartDateDisplay } from './selectionDisplay';

interface RangeCalendarProps {
  selection: DateSelection;
  onChange(selection: DateSelection): void;
  unavailableDates?: CalendarDate[];
}

/** Chooses a check-in date and a check-out date within the booking window. */
export function RangeCalendar({
  selection,
  onChange,
  unavailableDates = [],
}: RangeCalendarProps): ReactElement {
  const today = getToday();
  const [month, setMonth] = useState(selection.startDate ?? today);
  const latestStay = { startDate: getLatestStartDate(today), periodCount: MAX_PERIOD_COUNTS.night };

  function getDayDisplay(date: CalendarDate): DayDisplay {
    if (!canEndSelection(selection, date, unavailableDates)) {
      return findSelectionDisplay(selection, date) ?? getStartDateDisplay(date, today, unavailableDates);
    }
    return unavailableDates.includes(date)
      ? { variant: 'muted', statusLabel: 'check-out only' }
      : { variant: 'default' };
  }

  return (
    <MonthCalendar
      month={month}
      onMonthChange={setMonth}
      minDate={today}
      maxDate={calculateEndDate(latestStay, 'night')}
      getDayDisplay={getDayDisplay}
      onDayPress={(date) => onChange(selectRangeDate(selection, date, unavailableDates))}
    />
  );
}
