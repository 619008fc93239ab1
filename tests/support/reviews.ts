import { getSuccessBody } from './apiClient';
import { createCompletedBooking } from './bookings';

export function postReview(booking, overrides = {}) {
  const input = { starCount: 4, text: 'Clean and quiet.', ...overrides };
  return booking.tenant.post(`/bookings/${booking.id}/review`, input);
}

/** Creates up to nine completed bookings of `listing`, one in each month from March 2027. */
export async function createCompletedBookings(listing, bookingCount: number) {
  const bookings = [];
  while (bookings.length < bookingCount) {
    const month = String(3 + bookings.length).padStart(2, '0');
    bookings.push(await createCompletedBooking(listing, { startDate: `2027-${month}-01` }));
  }
  return bookings;
}

/** Returns the reviews in the order of starCounts, which is oldest first. */
export async function createReviews(listing, starCounts: number[]) {
  const reviews = [];
  for (const booking of await createCompletedBookings(listing, starCounts.length)) {
    reviews.push(
      await getSuccessBody(postReview(booking, { starCount: starCounts[reviews.length] }))
    );
  }
  return reviews;
}
