import type { CalendarDate } from '@zaure/domain/calendarDates';
import { getLatestStartDate, MAX_PERIOD_COUNTS } from '@zaure/domain/stays';
import { getMaxPeriodCount, isStayAvailable } from '@zaure/domain/staySelection';
import { formatCount } from '@zaure/domain/text';
import { useState, type ReactElement } from 'react';
import type { StayChoice } from '../../hooks/useStayChoice';
import { getToday } from '../../lib/clock';
import { StepperRow } from '../common/StepperRow';
import type { DayDisplay } from './DayCell';
import { MonthCalendar } from './MonthCalendar';
import { findSelectionDisplay, getStartDateDisplay } from './selectionDisplay';

/** Chooses a start date and a number of months or years. */
export function MoveInCalendar({ choice }: { choice: StayChoice }): ReactElement {
  const { priceUnit, selection, setSelection, unavailableDates } = choice;
  const { startDate, periodCount = 1 } = selection;
  const today = getToday();
  const [month, setMonth] = useState(startDate ?? today);
  const maxPeriodCount = startDate
    ? Math.max(getMaxPeriodCount(startDate, priceUnit, unavailableDates), 1)
    : MAX_PERIOD_COUNTS[priceUnit];

  function getDayDisplay(date: CalendarDate): DayDisplay {
    const isAvailable = isStayAvailable(
      { startDate: date, periodCount: 1 },
      priceUnit,
      unavailableDates
    );
    const selectionDisplay = isAvailable ? findSelectionDisplay({ startDate }, date) : undefined;
    return selectionDisplay ?? getStartDateDisplay(date, today, isAvailable);
  }

  function selectStartDate(date: CalendarDate): void {
    const availableCount = getMaxPeriodCount(date, priceUnit, unavailableDates);
    setSelection({ startDate: date, periodCount: Math.min(periodCount, availableCount) });
  }

  return (
    <>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        minDate={today}
        maxDate={getLatestStartDate(today)}
        getDayDisplay={getDayDisplay}
        onDayPress={selectStartDate}
      />
      <StepperRow
        title={priceUnit === 'year' ? 'Years' : 'Months'}
        subtitle={`Up to ${formatCount(maxPeriodCount, priceUnit)}`}
        value={periodCount}
        min={1}
        max={maxPeriodCount}
        onChange={(count) => setSelection({ startDate, periodCount: count })}
      />
    </>
  );
}
