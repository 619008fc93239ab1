import type { CalendarDate } from '@zaure/domain/calendarDates';
import { getLatestStartDate, MAX_PERIOD_COUNTS } from '@zaure/domain/stays';
import { getMaxPeriodCount, isStayAvailable } from '@zaure/domain/staySelection';
import { formatCount } from '@zaure/domain/text';
import { useState, type ReactElement } from 'react';
import type { StayChoice } from '../../hooks/useStayChoice';
import { getToday } from '../../lib/clock';
import { StepperRow } from '../common/StepperRow';
import { PERIOD_COUNT_LABELS } from '../listings/listingLabels';
import type { DayDisplay } from './DayCell';
import { MonthCalendar } from './MonthCalendar';
import { findSelectionDisplay, getStartDateDisplay } from './selectionDisplay';

interface MoveInCalendarProps {
  choice: StayChoice;
  /** Any date of the month to open on. */
  initialMonth: CalendarDate;
}

/** Chooses a start date and a number of months or years. */
export function MoveInCalendar({ choice, initialMonth }: MoveInCalendarProps): ReactElement {
  const { priceUnit, minPeriodCount, selection, setSelection, unavailableDates } = choice;
  const { startDate, periodCount = minPeriodCount } = selection;
  const today = getToday();
  const [month, setMonth] = useState(initialMonth);
  const maxPeriodCount = startDate
    ? Math.max(getMaxPeriodCount(startDate, priceUnit, unavailableDates), minPeriodCount)
    : MAX_PERIOD_COUNTS[priceUnit];

  function getDayDisplay(date: CalendarDate): DayDisplay {
    const isAvailable = isStayAvailable(
      { startDate: date, periodCount: minPeriodCount },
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
        title={PERIOD_COUNT_LABELS[priceUnit]}
        subtitle={`Up to ${formatCount(maxPeriodCount, priceUnit)}`}
        value={periodCount}
        min={minPeriodCount}
        max={maxPeriodCount}
        onChange={(count) => setSelection({ startDate, periodCount: count })}
      />
    </>
  );
}
