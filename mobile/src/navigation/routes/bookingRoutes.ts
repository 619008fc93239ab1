import { BookingOverviewScreen } from '../../screens/bookings/BookingOverviewScreen';
import { CheckoutScreen } from '../../screens/checkout/CheckoutScreen';

export const BOOKING_ROUTES = {
  Checkout: CheckoutScreen,
  Booking: { screen: BookingOverviewScreen, linking: 'bookings/:bookingId' },
};
