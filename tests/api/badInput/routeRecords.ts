import {
  createApartmentListing,
  createCompletedBooking,
  createPendingBooking,
  createRequestedBooking,
} from '../../support/bookings';
import { createPendingListing, createVerifiedListing } from '../../support/listings';

/** Returns ids by path segment, for a route that refuses the state of the shared records. */
export async function createRouteRecords(routeName: string, { tenant, owner }) {
  async function createBookingIds(createBooking, createListing) {
    const booking = await createBooking(await createListing({}, owner), {}, tenant);
    return { bookings: booking.id };
  }

  switch (routeName) {
    case 'POST /bookings/:id/payments':
      return createBookingIds(createPendingBooking, createVerifiedListing);
    case 'POST /bookings/:id/decline':
      return createBookingIds(createRequestedBooking, createApartmentListing);
    case 'POST /bookings/:id/review':
      return createBookingIds(createCompletedBooking, createVerifiedListing);
    case 'POST /admin/listings/:id/verify':
    case 'POST /admin/listings/:id/reject':
      return { listings: (await createPendingListing()).id };
    default:
      return {};
  }
}
