import { countNights } from '@zaure/domain/calendarDates';
import type { CalendarFeed } from '@zaure/domain/calendarSync';
import { formatCount } from '@zaure/domain/text';
import { formatElapsedTime } from '../../lib/timeFormat';

/** formatElapsedTime for the middle of a sentence: "just now", "4 minutes ago", "4 Mar". */
export function formatSyncTime(instant: string): string {
  const text = formatElapsedTime(instant);
  return text.charAt(0).toLowerCase() + text.slice(1);
}

/** "3 nights blocked". */
export function formatBlockedNights({ blockedRanges }: CalendarFeed): string {
  const nightCount = blockedRanges.reduce((total, range) => total + countNights(range), 0);
  return nightCount === 0 ? 'No nights blocked' : `${formatCount(nightCount, 'night')} blocked`;
}
