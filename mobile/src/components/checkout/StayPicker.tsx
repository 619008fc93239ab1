import { addToDate, type CalendarDate } from '@zaure/domain/calendarDates';
import { getLatestStartDate } from '@zaure/domain/stays';
import { toDateSelection, toStaySelection } from '@zaure/domain/staySelection';
import { formatCount } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StayChoice } from '../../hooks/useStayChoice';
import { getToday } from '../../lib/clock';
import { MoveInCalendar } from '../calendar/MoveInCalendar';
import { RangeCalendar } from '../calendar/RangeCalendar';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { StayRulesNotice } from '../minimumStay/StayRulesNotice';
import { formatStayDate, formatStayDates } from './stayLabels';

function getPrompt({ stay, priceUnit, minPeriodCount, selection, isTaken }: StayChoice): string {
  if (stay) {
    return `${formatCount(stay.periodCount, priceUnit)} · ${formatStayDates(stay, priceUnit)}`;
  }
  if (priceUnit !== 'night') return 'Choose the day you move in.';
  if (!selection.startDate || isTaken) return 'Choose the day you check in.';
  if (minPeriodCount === 1) return 'Now choose the day you check out.';
  const earliestEndDate = addToDate(selection.startDate, minPeriodCount, 'day');
  return `Check out on ${formatStayDate(earliestEndDate)} or later.`;
}

function getInitialMonth({ selection, availableFromDate }: StayChoice): CalendarDate {
  const today = getToday();
  const startDate = selection.startDate ?? availableFromDate ?? today;
  const latestStartDate = getLatestStartDate(today);
  if (startDate < today) return today;
  return startDate > latestStartDate ? latestStartDate : startDate;
}

/** The calendar that suits the listing's price unit, with what to choose next. */
export function StayPicker({ choice }: { choice: StayChoice }): ReactElement {
  const { priceUnit, selection, setSelection, isTaken, unavailableDates } = choice;
  const initialMonth = getInitialMonth(choice);

  // The key reopens the calendar when a refetch changes a cached availableFromDate.
  return (
    <View key={choice.availableFromDate} className="gap-3">
      <AppText aria-live="polite" color="textMuted" className="-mt-2">
        {getPrompt(choice)}
      </AppText>
      <StayRulesNotice choice={choice} />
      {choice.isAvailabilityUnknown && (
        <Notice
          tone="warning"
          message="We could not load which days are taken. We check your dates before you pay."
        />
      )}
      {priceUnit === 'night' ? (
        <RangeCalendar
          selection={isTaken ? {} : toDateSelection(selection, priceUnit)}
          onChange={(dates) => setSelection(toStaySelection(dates, priceUnit))}
          unavailableDates={unavailableDates}
          minNightCount={choice.minPeriodCount}
          initialMonth={initialMonth}
        />
      ) : (
        <MoveInCalendar choice={choice} initialMonth={initialMonth} />
      )}
    </View>
  );
}
