import { StackActions, useNavigation } from '@react-navigation/native';
import type { Booking } from '@zaure/domain/bookings';
import { useEffect, useState, type ReactElement } from 'react';
import { useViewerRole } from '../../hooks/useViewerRole';
import { playSuccessHaptic } from '../../lib/haptics';
import { offerPushPermission } from '../../stores/pushOfferStore';
import { PaymentSheet } from '../payments/PaymentSheet';
import { BookingActions } from './BookingActions';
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
  const viewerRole = useViewerRole(booking);
  const { listingId, status } = booking;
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

  const footer = (
    <BookingActions
      booking={booking}
      onPay={() => setIsPaymentSheetOpen(true)}
      onBookAgain={reopenCheckout}
    />
  );

  return (
    <>
      <BookingLayout status={status} exitAction={exitAction} footer={footer} onRefresh={onRefresh}>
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
