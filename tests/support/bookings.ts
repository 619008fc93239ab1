// A booking fixture is the Booking response whose `tenant` and `owner` are TestUsers.
import { calculateQuote } from '@zaure/domain/bookings';
import { addToDate, getLagosInstant } from '@zaure/domain/calendarDates';
import { signUpTenant, type TestUser } from './accounts';
import { getSuccessBody } from './apiClient';
import { runJobsAt, setClock } from './control';
import { createVerifiedListing } from './listings';
import { setPaymentOutcome, startPayment } from './payments';

/** With the default listing: 1 to 4 March 2027, for a total of ₦63,000. */
const DEFAULT_STAY = { startDate: '2027-03-01', periodCount: 3, guestCount: 1 };

/** A listing whose bookings the owner must accept. The default stay totals ₦630,000. */
export function createApartmentListing(overrides = {}, owner?: TestUser) {
  const terms = { type: 'apartment', priceUnit: 'month', priceKobo: 200_000_00 };
  return createVerifiedListing({ ...terms, ...overrides }, owner);
}

export function requestBooking(tenant: TestUser, listing, overrides = {}) {
  const stay = { ...DEFAULT_STAY, ...overrides };
  const expectedTotalKobo = calculateQuote(listing, stay).totalKobo;
  return tenant.post('/bookings', { listingId: listing.id, expectedTotalKobo, ...stay });
}

export async function createPendingBooking(listing, overrides = {}, existingTenant?: TestUser) {
  const tenant = existingTenant ?? (await signUpTenant());
  const booking = await getSuccessBody(requestBooking(tenant, listing, overrides));
  return { ...booking, tenant, owner: listing.owner };
}

/** Returns the tenant's current view of `booking`. */
export async function reloadBooking({ id, tenant, owner }) {
  return { ...(await getSuccessBody(tenant.get(`/bookings/${id}`))), tenant, owner };
}

export async function payBooking(booking, method = 'card') {
  await setPaymentOutcome(await startPayment(booking, method), 'succeeded');
  return reloadBooking(booking);
}

/** `listing` must be an apartment. */
export async function createRequestedBooking(listing, overrides = {}, tenant?: TestUser) {
  return payBooking(await createPendingBooking(listing, overrides, tenant));
}

/** The owner accepts the booking if `listing` is an apartment. */
export async function createConfirmedBooking(listing, overrides = {}, tenant?: TestUser) {
  const booking = await payBooking(await createPendingBooking(listing, overrides, tenant));
  if (booking.status === 'confirmed') return booking;
  await getSuccessBody(requestAcceptance(booking));
  return reloadBooking(booking);
}

/** Leaves the clock at 09:00 on the day after endDate. Earlier stays complete too. */
export async function completeBooking(booking) {
  await runJobsAt(getLagosInstant(addToDate(booking.endDate, 1, 'day'), 9));
  return reloadBooking(booking);
}

/** Sets the clock to the morning of startDate to book, and leaves it as completeBooking does. */
export async function createCompletedBooking(listing, overrides = {}, tenant?: TestUser) {
  const { startDate } = { ...DEFAULT_STAY, ...overrides };
  await setClock(getLagosInstant(startDate, 9));
  return completeBooking(await createConfirmedBooking(listing, overrides, tenant));
}

export function requestAcceptance(booking) {
  return booking.owner.post(`/bookings/${booking.id}/accept`);
}

export function requestDecline(booking, input = {}) {
  return booking.owner.post(`/bookings/${booking.id}/decline`, input);
}

export function requestCancellation(user: TestUser, booking, input = {}) {
  return user.post(`/bookings/${booking.id}/cancel`, input);
}
