import { StackActions, useNavigation } from '@react-navigation/native';
import type { Booking } from '@zaure/domain/bookings';
import { formatNaira } from '@zaure/domain/money';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { playSuccessHaptic } from '../../lib/haptics';
import { offerPushPermission } from '../../stores/pushOfferStore';
import { useCurrentUser } from '../../stores/sessionStore';
import { PillButton } from '../common/PillButton';
import { BookingMessageButton } from '../messages/MessageButtons';
import { BookingRequestActions } from '../ownerBookings/BookingRequestActions';
import { PaymentSheet } from '../payments/PaymentSheet';
import { BookingDetails } from './BookingDetails';
import { BookingHero } from './BookingHero';
import { BookingLayout, type ExitAction } from './BookingLayout';

// The push offer's sheet must not cover the success animation.
const PUSH_OFFER_DELAY_MS = 1_500;

interface BookingContentProps {
  booking: Booking;
  onRefresh(): Promise<unknown>;
}

export function BookingContent({ booking, onRefresh }: BookingContentProps): ReactElement {
  const navigation = useNavigation();
  const viewerRole = useCurrentUser()?.id === booking.owner.id ? 'owner' : 'tenant';
  const { id: bookingId, listingId, status } = booking;
  const [wasOpenedUnpaid] = useState(viewerRole === 'tenant' && booking.paidAt === null);
  const [isPaymentSheetOpen, setIsPaymentSheetOpen] = useState(status === 'pending_payment');
  const isJustPaid = wasOpenedUnpaid && booking.paidAt !== null;
  const exitAction: ExitAction = isJustPaid
    ? {
        icon: 'close',
        label: 'Close booking',
        onPress: () => navigation.dispatch(StackActions.popToTop()),
      }
    : { icon: 'chevron-back', label: 'Go back', onPress: navigation.goBack };

  useEffect(() => {
    if (!isJustPaid) return;
    playSuccessHaptic();
    const offerTimer = setTimeout(() => offerPushPermission('booking'), PUSH_OFFER_DELAY_MS);
    return () => clearTimeout(offerTimer);
  }, [isJustPaid]);

  function reopenCheckout(): void {
    const { startDate, periodCount, guestCount } = booking;
    setIsPaymentSheetOpen(false);
    navigation.dispatch(
      StackActions.replace('Checkout', { listingId, stay: { startDate, periodCount }, guestCount })
    );
  }

  function renderNextAction(): ReactElement | undefined {
    if (viewerRole === 'owner') {
      return status === 'requested' ? <BookingRequestActions booking={booking} /> : undefined;
    }
    if (status === 'pending_payment') {
      const label = `Pay ${formatNaira(booking.totalKobo)}`;
      return (
        <PillButton icon="lock-closed" label={label} onPress={() => setIsPaymentSheetOpen(true)} />
      );
    }
    if (booking.cancellationReason === 'hold_expired')
      return <PillButton label="Book again" onPress={reopenCheckout} />;
    if (status === 'completed' && !booking.hasReview) {
      const openReviewForm = (): void => navigation.navigate('ReviewForm', { bookingId });
      return <PillButton icon="star-outline" label="Write a review" onPress={openReviewForm} />;
    }
    return undefined;
  }

  const nextAction = renderNextAction();
  const footer = nextAction ? (
    <View className="flex-row items-center gap-3">
      <BookingMessageButton booking={booking} isIconOnly />
      <View className="flex-1">{nextAction}</View>
    </View>
  ) : (
    <BookingMessageButton booking={booking} />
  );

  return (
    <>
      <BookingLayout exitAction={exitAction} footer={footer} onRefresh={onRefresh}>
        <BookingHero booking={booking} viewerRole={viewerRole} />
        <BookingDetails booking={booking} viewerRole={viewerRole} />
      </BookingLayout>
      {wasOpenedUnpaid && (
        <PaymentSheet
          booking={booking}
          isOpen={isPaymentSheetOpen && !isJustPaid}
          onClose={() => setIsPaymentSheetOpen(false)}
          onBookAgain={reopenCheckout}
        />
      )}
    </>
  );
}
