import { toDateSelection, toStaySelection } from '@zaure/domain/staySelection';
import { formatCount } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StayChoice } from '../../hooks/useStayChoice';
import { MoveInCalendar } from '../calendar/MoveInCalendar';
import { RangeCalendar } from '../calendar/RangeCalendar';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { formatStayDates } from './stayLabels';

function getPrompt({ stay, priceUnit, selection, isTaken }: StayChoice): string {
  if (stay)
    return `${formatCount(stay.periodCount, priceUnit)} · ${formatStayDates(stay, priceUnit)}`;
  if (priceUnit !== 'night') return 'Choose the day you move in.';
  return selection.startDate && !isTaken
    ? 'Now choose the day you check out.'
    : 'Choose the day you check in.';
}

/** The calendar that suits the listing's price unit, with what to choose next. */
export function StayPicker({ choice }: { choice: StayChoice }): ReactElement {
  const { priceUnit, selection, setSelection, isTaken, unavailableDates } = choice;

  return (
    <View className="gap-3">
      <AppText aria-live="polite" color="textMuted" className="-mt-2">
        {getPrompt(choice)}
      </AppText>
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
          initialMonth={selection.startDate}
        />
      ) : (
        <MoveInCalendar choice={choice} />
      )}
    </View>
  );
}
