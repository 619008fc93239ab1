import { BOOKING_WINDOW_MONTHS, getLatestStartDate } from '@zaure/domain/stays';
import { formatCount } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import type { StayChoice } from '../../hooks/useStayChoice';
import { getToday } from '../../lib/clock';
import { Notice } from '../common/Notice';
import { findAvailableFromLabel } from './stayRuleLabels';

/** Explains why the calendar disables dates that are not taken. */
export function StayRulesNotice({ choice }: { choice: StayChoice }): ReactElement | null {
  const { priceUnit, minPeriodCount, availableFromDate } = choice;
  const availableFromLabel = findAvailableFromLabel(choice);
  const isBeyondWindow =
    availableFromDate !== null && availableFromDate > getLatestStartDate(getToday());
  const sentences = [
    availableFromLabel && `${availableFromLabel}.`,
    isBeyondWindow && `Bookings open ${BOOKING_WINDOW_MONTHS} months before that.`,
    minPeriodCount > 1 && `The minimum stay is ${formatCount(minPeriodCount, priceUnit)}.`,
  ].filter(Boolean);

  if (sentences.length === 0) return null;
  return <Notice icon="calendar-outline" message={sentences.join(' ')} />;
}
