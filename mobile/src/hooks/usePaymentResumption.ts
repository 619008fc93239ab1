import { useNavigation } from '@react-navigation/native';
import type { InfiniteData } from '@tanstack/react-query';
import type { Booking } from '@zaure/domain/bookings';
import type { Page } from '@zaure/domain/pagination';
import { useEffect, useEffectEvent } from 'react';
import { useBookingsQuery } from '../api/bookings';
import { listLoadedItems } from '../api/pagination';

function findBookingWithPendingPayment(
  bookings?: InfiniteData<Page<Booking>>
): Booking | undefined {
  return listLoadedItems(bookings).find(({ payment }) => payment?.status === 'pending');
}

/** Reopens a pending payment at launch, since a tenant leaves the app to make a transfer. */
export function usePaymentResumption(): void {
  const navigation = useNavigation();
  const { data: storedBookings, isEnabled, refetch } = useBookingsQuery('tenant', 'upcoming');

  const resumePayment = useEffectEvent(async () => {
    if (!isEnabled) return;
    const { data: currentBookings } = await refetch({ cancelRefetch: false });
    // A payment that finished while the app was closed is pending only in storedBookings.
    const booking =
      findBookingWithPendingPayment(currentBookings) ??
      findBookingWithPendingPayment(storedBookings);
    // A screen that a link or the user has opened stays on top.
    const hasPushedScreen = (navigation.getState()?.routes.length ?? 1) > 1;
    if (booking && !hasPushedScreen) navigation.navigate('Booking', { bookingId: booking.id });
  });

  useEffect(() => {
    void resumePayment();
  }, []);
}
