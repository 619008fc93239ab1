import type { Booking, BookingStatus } from '@zaure/domain/bookings';
import type { ReactElement } from 'react';
import { Badge, type BadgeProps } from '../common/Badge';

const STATUS_BADGES: Record<BookingStatus, BadgeProps> = {
  pending_payment: { label: 'Not paid yet', tone: 'warning' },
  requested: { label: 'Requested', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  completed: { label: 'Completed', tone: 'brand' },
};

interface BookingStatusBadgeProps {
  booking: { status: BookingStatus; cancellationReason?: Booking['cancellationReason'] };
}

export function BookingStatusBadge({ booking }: BookingStatusBadgeProps): ReactElement {
  if (booking.cancellationReason === 'hold_expired') {
    return <Badge label="Expired" tone="neutral" />;
  }
  return <Badge {...STATUS_BADGES[booking.status]} />;
}
