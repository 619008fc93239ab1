import type { Booking } from '@zaure/domain/bookings';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { Badge } from '../common/Badge';

const URGENT_SECOND_COUNT = 120;

export function HoldCountdown({ booking }: { booking: Booking }): ReactElement {
  const now = useCurrentTime(1_000);
  const secondCount = Math.max(dayjs(booking.holdExpiresAt).diff(now, 'second'), 0);
  const timeText = `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;

  return (
    <Badge
      icon="time-outline"
      tone={secondCount < URGENT_SECOND_COUNT ? 'danger' : 'warning'}
      label={`Dates held · ${timeText} left`}
    />
  );
}
