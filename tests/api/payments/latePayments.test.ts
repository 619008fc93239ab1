import { beforeEach, describe, expect, test } from 'vitest';
import { blockDates, listUnavailableDates } from '../../support/availability';
import {
  createApartmentListing,
  createConfirmedBooking,
  createPendingBooking,
  reloadBooking,
  requestCancellation,
} from '../../support/bookings';
import { addFeed, formatCalendar, formatStay } from '../../support/calendarSync';
import { listPushes, runJobs, runJobsAt, setClock } from '../../support/control';
import { createVerifiedListing, pauseListing } from '../../support/listings';
import { getRefundedKobo, setPaymentOutcome, startPayment } from '../../support/payments';
import { eraseUser } from '../../support/privacy';

const LATE_PAYMENT_TIME = '2027-02-01T08:22:00Z';
const ONE_NIGHT_FEED = formatCalendar(formatStay('20270302', '20270303'));

let listing;
let booking;
let payment;

beforeEach(async () => {
  listing = await createVerifiedListing();
  booking = await createPendingBooking(listing, { startDate: '2027-03-01', periodCount: 3 });
  payment = await startPayment(booking);
});

test('confirms a released hold whose dates are available', async () => {
  await runJobsAt(LATE_PAYMENT_TIME);

  await setPaymentOutcome(payment, 'succeeded');

  expect(await reloadBooking(booking)).toMatchObject({
    status: 'confirmed',
    cancellationReason: null,
    ownerAmountKobo: 60_000_00,
  });
  expect(await listUnavailableDates(listing)).toEqual(['2027-03-01', '2027-03-02', '2027-03-03']);
});

test('confirms an expired hold that no job has released yet', async () => {
  await setClock(LATE_PAYMENT_TIME);

  await setPaymentOutcome(payment, 'succeeded');

  expect(await reloadBooking(booking)).toMatchObject({ status: 'confirmed' });
});

test('confirms the booking although another tenant has an expired hold', async () => {
  await setClock(LATE_PAYMENT_TIME);
  await createPendingBooking(listing);
  await setClock('2027-02-01T08:40:00Z');

  await setPaymentOutcome(payment, 'succeeded');

  expect(await reloadBooking(booking)).toMatchObject({ status: 'confirmed' });
});

test("counts the owner's 48 hours from a late payment for an apartment", async () => {
  const apartmentBooking = await createPendingBooking(await createApartmentListing());
  const apartmentPayment = await startPayment(apartmentBooking);
  await runJobsAt(LATE_PAYMENT_TIME);

  await setPaymentOutcome(apartmentPayment, 'succeeded');

  expect(await reloadBooking(apartmentBooking)).toMatchObject({
    status: 'requested',
    responseDueAt: '2027-02-03T08:22:00.000Z',
  });
});

test.each([
  [
    'another tenant holds a night',
    () => createPendingBooking(listing, { startDate: '2027-03-03' }),
  ],
  ['the owner blocked a night', () => blockDates(listing, ['2027-03-02'])],
  ['another site booked a night', () => addFeed(listing, ONE_NIGHT_FEED)],
  ['the owner paused the listing', () => pauseListing(listing)],
  ['the tenant cancelled', () => requestCancellation(booking.tenant, booking)],
  ['the start date passed', () => runJobsAt('2027-03-02T08:00:00Z')],
])('refunds a late payment once after %s', async (_name, invalidateHold) => {
  await setClock(LATE_PAYMENT_TIME);
  await invalidateHold();

  await setPaymentOutcome(payment, 'succeeded');
  await setPaymentOutcome(payment, 'succeeded');
  await runJobs();

  expect(await getRefundedKobo(payment)).toBe(63_000_00);
  expect(await reloadBooking(booking)).toMatchObject({
    status: 'cancelled',
    refunds: [{ reason: 'late_payment' }],
  });
});

test('notifies the tenant that a late payment is being refunded', async () => {
  await requestCancellation(booking.tenant, booking);

  await setPaymentOutcome(payment, 'succeeded');
  await runJobs();

  const pushes = await listPushes(booking.tenant);
  expect(pushes.map(({ title }) => title)).toContain('We are refunding ₦63,000');
});

test('refunds a late payment of a tenant who was erased', async () => {
  await runJobsAt(LATE_PAYMENT_TIME);
  await eraseUser(booking.tenant);

  await setPaymentOutcome(payment, 'succeeded');
  await runJobs();

  expect(await getRefundedKobo(payment)).toBe(63_000_00);
});

describe('a late payment for a hotel that still has a free room', () => {
  let hotel;
  let hotelBooking;
  let hotelPayment;

  beforeEach(async () => {
    hotel = await createVerifiedListing({ type: 'hotel', roomCount: 2 });
    hotelBooking = await createPendingBooking(hotel, { startDate: '2027-03-01', periodCount: 3 });
    hotelPayment = await startPayment(hotelBooking);
  });

  test('is refunded when the tenant booked those nights again after the hold expired', async () => {
    await setClock(LATE_PAYMENT_TIME);
    await createConfirmedBooking(hotel, { startDate: '2027-03-01' }, hotelBooking.tenant);

    await setPaymentOutcome(hotelPayment, 'succeeded');
    await runJobs();

    expect(await getRefundedKobo(hotelPayment)).toBe(63_000_00);
  });

  test.each([
    ['a second room during the hold', '2027-02-01T08:14:59Z', '2027-03-01'],
    ['the following nights', LATE_PAYMENT_TIME, '2027-03-04'],
  ])('is applied when the tenant booked %s', async (_name, bookingTime, startDate) => {
    await setClock(bookingTime);
    await createConfirmedBooking(hotel, { startDate }, hotelBooking.tenant);
    await setClock(LATE_PAYMENT_TIME);

    await setPaymentOutcome(hotelPayment, 'succeeded');

    expect(await reloadBooking(hotelBooking)).toMatchObject({ status: 'confirmed' });
  });
});
