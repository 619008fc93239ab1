import { expect, test } from 'vitest';
import {
  createApartmentListing,
  createCompletedBooking,
  createConfirmedBooking,
  createPendingBooking,
  createRequestedBooking,
  requestCancellation,
} from '../../support/bookings';
import { runJobs, runJobsAt } from '../../support/control';
import { createVerifiedListing } from '../../support/listings';
import { setPaymentOutcome, startPayment } from '../../support/payments';

/** The payloads of the notifications about `booking`, oldest first. */
async function listPayloads(user, booking) {
  const response = await user.get('/notifications');
  const payloads = response.body.items.map(({ payload }) => payload);
  return payloads.filter(({ bookingId }) => bookingId === booking.id).reverse();
}

async function listTitlesByRole(booking) {
  const listTitles = async (user) => (await listPayloads(user, booking)).map(({ title }) => title);
  return { tenant: await listTitles(booking.tenant), owner: await listTitles(booking.owner) };
}

test('notifies the owner of a new booking with their share', async () => {
  const booking = await createConfirmedBooking(await createVerifiedListing());

  expect(await listPayloads(booking.owner, booking)).toMatchObject([
    {
      body: 'Bright 2-bed with a balcony (1 – 4 Mar). You earn ₦60,000.',
      path: `bookings/${booking.id}`,
      mode: 'owner',
    },
  ]);
});

test('notifies the tenant that a request was accepted', async () => {
  const booking = await createConfirmedBooking(await createApartmentListing());

  expect(await listTitlesByRole(booking)).toEqual({
    tenant: ['Your request is with the owner', 'Your request was accepted'],
    owner: ['New booking request'],
  });
});

test('notifies both parties that a request expired', async () => {
  const booking = await createRequestedBooking(await createApartmentListing());

  await runJobsAt('2027-02-03T08:00:00Z');

  expect(await listTitlesByRole(booking)).toEqual({
    tenant: [
      'Your request is with the owner',
      'The owner did not answer in time',
      '₦630,000 refunded',
    ],
    owner: ['New booking request', 'You missed a booking request'],
  });
});

test('notifies both parties that the tenant cancelled', async () => {
  const booking = await createConfirmedBooking(await createVerifiedListing());

  await requestCancellation(booking.tenant, booking);
  await runJobs();

  expect(await listTitlesByRole(booking)).toEqual({
    tenant: ['You’re booked', 'You cancelled your booking', '₦63,000 refunded'],
    owner: ['New booking', 'The tenant cancelled'],
  });
});

test('notifies only the tenant of a hold that was never paid', async () => {
  const booking = await createPendingBooking(await createVerifiedListing());
  await setPaymentOutcome(await startPayment(booking), 'failed');

  await runJobsAt('2027-02-01T08:15:00Z');

  expect(await listTitlesByRole(booking)).toEqual({
    tenant: ['Your payment did not go through', 'Your dates are no longer held'],
    owner: [],
  });
});

test('sends the tenant a review request after the stay', async () => {
  const booking = await createCompletedBooking(await createVerifiedListing());

  const payloads = await listPayloads(booking.tenant, booking);

  expect(payloads.at(-1)).toMatchObject({
    title: 'How was your stay?',
    path: `bookings/${booking.id}/review`,
  });
});
