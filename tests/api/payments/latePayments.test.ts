import { beforeEach, expect, test } from 'vitest';
import { blockDates, listUnavailableDates } from '../../support/availability';
import {
  createApartmentListing,
  createPendingBooking,
  reloadBooking,
  requestCancellation,
} from '../../support/bookings';
import { addFeed, formatCalendar, formatStay } from '../../support/calendarSync';
import { listPushes, runJobs, setClock } from '../../support/control';
import { createVerifiedListing } from '../../support/listings';
import { getRefundedKobo, setPaymentOutcome, startPayment } from '../../support/payments';

const MINUTE_22 = '2027-02-01T08:22:00Z';
const ONE_NIGHT_FEED = formatCalendar(formatStay('20270302', '20270303'));

let listing;
let booking;
let payment;

beforeEach(async () => {
  listing = await createVerifiedListing();
  booking = await createPendingBooking(listing, { startDate: '2027-03-01', periodCount: 3 });
  payment = await startPayment(booking);
});

async function expireHolds(now = MINUTE_22) {
  await setClock(now);
  await runJobs();
}

test('confirms the booking when money arrives at minute 22 for free dates', async () => {
  await expireHolds();

  await setPaymentOutcome(payment, 'succeeded');

  expect(await reloadBooking(booking)).toMatchObject({
    status: 'confirmed',
    cancellationReason: null,
    ownerAmountKobo: 60_000_00,
  });
  expect(await listUnavailableDates(listing)).toEqual(['2027-03-01', '2027-03-02', '2027-03-03']);
});

test('confirms an expired hold that no job has released yet', async () => {
  await setClock(MINUTE_22);

  await setPaymentOutcome(payment, 'succeeded');

  expect(await reloadBooking(booking)).toMatchObject({ status: 'confirmed' });
});

test("takes the dates back from another tenant's expired hold", async () => {
  await setClock(MINUTE_22);
  await createPendingBooking(listing);
  await setClock('2027-02-01T08:40:00Z');

  await setPaymentOutcome(payment, 'succeeded');

  expect(await reloadBooking(booking)).toMatchObject({ status: 'confirmed' });
});

test("starts the owner's 48 hours when late money for an apartment arrives", async () => {
  const request = await createPendingBooking(await createApartmentListing());
  const requestPayment = await startPayment(request);
  await expireHolds();

  await setPaymentOutcome(requestPayment, 'succeeded');

  expect(await reloadBooking(request)).toMatchObject({
    status: 'requested',
    responseDueAt: '2027-02-03T08:22:00.000Z',
  });
});

test.each([
  ['another tenant took a night', () => createPendingBooking(listing, { startDate: '2027-03-03' })],
  ['the owner blocked a night', () => blockDates(listing, ['2027-03-02'])],
  ['another site booked a night', () => addFeed(listing, ONE_NIGHT_FEED)],
  ['the owner paused the listing', () => listing.owner.post(`/listings/${listing.id}/pause`)],
  ['the tenant cancelled', () => requestCancellation(booking.tenant, booking)],
  ['the start date passed', () => expireHolds('2027-03-02T08:00:00Z')],
])('refunds late money once after %s', async (_name, loseDates) => {
  await setClock(MINUTE_22);
  await loseDates();

  await setPaymentOutcome(payment, 'succeeded');
  await setPaymentOutcome(payment, 'succeeded');
  await runJobs();

  expect(await getRefundedKobo(payment)).toBe(63_000_00);
  expect(await reloadBooking(booking)).toMatchObject({
    status: 'cancelled',
    refunds: [{ reason: 'late_payment' }],
  });
});

test('tells the tenant that late money is being refunded', async () => {
  await requestCancellation(booking.tenant, booking);

  await setPaymentOutcome(payment, 'succeeded');
  await runJobs();

  const pushes = await listPushes(booking.tenant);
  expect(pushes.map(({ title }) => title)).toContain('We are refunding ₦63,000');
});
