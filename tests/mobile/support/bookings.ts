import { renderApp } from './app';

export function openBooking(booking, user = booking.tenant) {
  return renderApp({ user, path: `bookings/${booking.id}` });
}
