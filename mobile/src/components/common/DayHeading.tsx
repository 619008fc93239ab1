import { getLagosDate } from '@zaure/domain/calendarDates';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { formatRelativeDay } from '../../lib/timeFormat';
import { AppText } from './AppText';

interface DayHeadingProps {
  instant: string;
  /** The instant of the row above. Undefined for the first row. */
  previousInstant: string | undefined;
}

/** Renders nothing unless its row is the first of a day. */
export function DayHeading({ instant, previousInstant }: DayHeadingProps): ReactElement | null {
  if (previousInstant && getLagosDate(previousInstant) === getLagosDate(instant)) return null;

  return (
    <AppText
      role="heading"
      variant="subheading"
      className={clsx('pb-1', previousInstant && 'pt-4')}>
      {formatRelativeDay(instant)}
    </AppText>
  );
}
