import { formatCount } from '@zaure/domain/text';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { Badge } from './Badge';

const MINUTES_PER_DAY = 24 * 60;

function formatWaitingTime(minuteCount: number): string {
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `Waiting ${formatCount(minuteCount, 'minute')}`;
  if (minuteCount < MINUTES_PER_DAY) {
    return `Waiting ${formatCount(Math.floor(minuteCount / 60), 'hour')}`;
  }
  return `Waiting ${formatCount(Math.floor(minuteCount / MINUTES_PER_DAY), 'day')}`;
}

/** How long an item has been in an admin queue. The tone becomes a warning after a day. */
export function WaitingTimeBadge({ queuedAt }: { queuedAt: string }): ReactElement {
  const minuteCount = dayjs(useCurrentTime(60_000)).diff(queuedAt, 'minute');
  const tone = minuteCount < MINUTES_PER_DAY ? 'neutral' : 'warning';

  return <Badge icon="time-outline" tone={tone} label={formatWaitingTime(minuteCount)} />;
}
