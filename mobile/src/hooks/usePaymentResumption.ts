import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useBookingsQuery } from '../api/bookings';

/** Reopens a pending payment once per launch, since a tenant leaves the app to make a transfer. */
export function usePaymentResumption(): void {
  const navigation = useNavigation();
  const { data: upcomingBookings, isFetchedAfterMount } = useBookingsQuery('tenant', 'upcoming');
  const hasCheckedRef = useRef(false);

  useEffect(() => {
    if (!isFetchedAfterMount || hasCheckedRef.current) return;
    hasCheckedRef.current = true;

    const booking = upcomingBookings?.pages.flatMap((page) => page.items).find(({ payment }) => payment?.status === 'pending');
    // A screen that a link or the user has opened stays on top.
    const hasPushedScreen = (navigation.getState()?.routes.length ?? 1) > 1;
    if (booking && !hasPushedScreen) navigation.navigate('Booking', { bookingId: booking.id });
  }, [navigation, upcomingBookings, isFetchedAfterMount]);
}
