import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@zaure/domain/bookings';
import { formatNaira } from '@zaure/domain/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSearchAction } from '../../hooks/useSearchAction';
import { useViewerRole } from '../../hooks/useViewerRole';
import { PillButton } from '../common/PillButton';
import { BookingMessageButton } from '../messages/MessageButtons';
import { BookingRequestActions } from '../ownerBookings/BookingRequestActions';

interface BookingActionsProps {
  booking: Booking;
  onPay(): void;
  onBookAgain(): void;
}

/** The booking's next action beside the message button, which fills the row when there is none. */
export function BookingActions({ booking, onPay, onBookAgain }: BookingActionsProps): ReactElement {
  const navigation = useNavigation();
  const viewerRole = useViewerRole(booking);
  const searchAction = useSearchAction('Find another place');
  const { id: bookingId, status, cancellationReason } = booking;

  function renderNextAction(): ReactElement | undefined {
    if (viewerRole === 'owner') {
      return status === 'requested' ? <BookingRequestActions booking={booking} /> : undefined;
    }
    if (status === 'pending_payment') {
      const hasPendingPayment = booking.payment?.status === 'pending';
      const label = hasPendingPayment ? 'Finish paying' : `Pay ${formatNaira(booking.totalKobo)}`;
      return <PillButton icon="lock-closed" label={label} onPress={onPay} />;
    }
    if (cancellationReason === 'hold_expired') {
      return <PillButton label="Book again" onPress={onBookAgain} />;
    }
    if (status === 'declined' || status === 'cancelled') {
      return searchAction && <PillButton {...searchAction} />;
    }
    if (status === 'completed' && !booking.hasReview) {
      const openReviewForm = (): void => navigation.navigate('ReviewForm', { bookingId });
      return <PillButton icon="star-outline" label="Write a review" onPress={openReviewForm} />;
    }
    return undefined;
  }

  const nextAction = renderNextAction();
  if (!nextAction) return <BookingMessageButton booking={booking} />;
  return (
    <View className="flex-row items-center gap-3">
      <BookingMessageButton booking={booking} isIconOnly isCompact={viewerRole === 'owner'} />
      <View className="flex-1">{nextAction}</View>
    </View>
  );
}
