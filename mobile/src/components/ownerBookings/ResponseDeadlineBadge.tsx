import type { Booking } from '@zaure/domain/bookings';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { Badge } from '../common/Badge';

export const DEADLINE_UPDATE_INTERVAL_MS = 15_000;
const URGENT_MINUTE_COUNT = 6 * 60;

function formatTimeLeft(minuteCount: number): string {
  if (minuteCount <= 0) return 'Time is up';
  return minuteCount < 60 ? `${minuteCount} min left` : `${Math.floor(minuteCount / 60)} h left`;
}

export function ResponseDeadlineBadge({ booking }: { booking: Booking }): ReactElement | null {
  const now = useCurrentTime(DEADLINE_UPDATE_INTERVAL_MS);
  if (booking.status !== 'requested') return null;

  const minuteCount = Math.ceil(dayjs(booking.responseDueAt).diff(now, 'minute', true));
  return (
    <Badge
      icon="time-outline"
      label={formatTimeLeft(minuteCount)}
      tone={minuteCount < URGENT_MINUTE_COUNT ? 'danger' : 'warning'}
    />
  );
}
