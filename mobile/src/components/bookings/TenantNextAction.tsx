import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@zaure/domain/bookings';
import { getCheckInTime } from '@zaure/domain/stays';
import { getFirstName } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { getCurrentTime } from '../../lib/clock';
import { preventBreaks } from '../../lib/noBreakText';
import { formatDateTime, formatTimeOfDay } from '../../lib/timeFormat';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';
import { formatTimeUntil, formatRefund } from './bookingLabels';

/** The last row of a tenant's booking card: what to do, or what happens next. */
export function TenantNextAction({ booking }: { booking: Booking }): ReactElement | null {
  const navigation = useNavigation();
  const { id: bookingId, status, startDate, endDate, responseDueAt } = booking;
  const latestRefund = booking.refunds.at(-1);

  if (status === 'pending_payment') {
    const label = `Finish paying by ${formatTimeOfDay(booking.holdExpiresAt)}`;
    return (
      <PillButton
        isCompact
        label={label}
        onPress={() => navigation.navigate('Booking', { bookingId })}
      />
    );
  }
  if (status === 'requested' && responseDueAt) {
    const message = `${getFirstName(booking.owner.displayName)} answers by ${formatDateTime(responseDueAt)}`;
    return <Notice tone="neutral" icon="time-outline" message={message} />;
  }
  if (status === 'confirmed') {
    const hasCheckedIn = getCurrentTime() >= getCheckInTime(startDate);
    const stayLabel = booking.priceUnit === 'night' ? 'stay' : 'tenancy';
    const timeText = preventBreaks(
      formatTimeUntil(hasCheckedIn ? endDate : startDate).toLowerCase()
    );
    return (
      <Notice
        icon="key-outline"
        message={`Your ${stayLabel} ${hasCheckedIn ? 'ends' : 'starts'} ${timeText}`}
      />
    );
  }
  if (status === 'completed' && !booking.hasReview) {
    const openReviewForm = (): void => navigation.navigate('ReviewForm', { bookingId });
    return (
      <PillButton
        isCompact
        variant="tint"
        icon="star-outline"
        label="Write a review"
        onPress={openReviewForm}
      />
    );
  }
  if (!latestRefund) return null;
  return <Notice tone="neutral" icon="arrow-undo-outline" message={formatRefund(latestRefund)} />;
}
