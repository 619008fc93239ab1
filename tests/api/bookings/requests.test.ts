import { declineExpiredRequests } from '@zaure/server/modules/bookings/deadlines.service';
import { expect, test } from 'vitest';
import { listUnavailableDates } from '../../support/availability';
import {
  createApartmentListing,
  createRequestedBooking,
  reloadBooking,
  requestAcceptance,
  requestCancellation,
  requestDecline,
} from '../../support/bookings';
import { runJobs, runJobsAt, setClock } from '../../support/control';
import { getRefundedKobo } from '../../support/payments';
import { listPayouts } from '../../support/payouts';
import { testServer } from '../support/testServer';

const RESPONSE_DEADLINE = '2027-02-03T08:00:00.000Z';

async function createRequest(stay = {}) {
  return createRequestedBooking(await createApartmentListing(), stay);
}

test('sets responseDueAt to 48 hours after the payment for an apartment', async () => {
  const booking = await createRequest();

  expect(booking).toMatchObject({ status: 'requested', responseDueAt: RESPONSE_DEADLINE });
});

test('confirms a request that the owner accepts in its last second', async () => {
  const booking = await createRequest();
  await setClock('2027-02-03T07:59:59Z');

  const response = await requestAcceptance(booking);

  expect(response.body.status).toBe('confirmed');
});

test.each([
  ['48 hours', '2027-03-01', RESPONSE_DEADLINE],
  ['its start date', '2027-02-01', '2027-02-01T23:00:00Z'],
])('refuses to accept a request after %s', async (_name, startDate, now) => {
  const booking = await createRequest({ startDate });
  await setClock(now);

  const response = await requestAcceptance(booking);

  expect(response.status).toBe(409);
  expect(response.body.message).toBe('The time to accept this request has passed.');
});

test('refuses an acceptance by the tenant', async () => {
  const booking = await createRequest();

  const response = await booking.tenant.post(`/bookings/${booking.id}/accept`);

  expect(response.status).toBe(403);
});

test('refunds a declined request in full', async () => {
  const booking = await createRequest();

  await requestDecline(booking);
  await runJobs();

  expect(await reloadBooking(booking)).toMatchObject({
    status: 'declined',
    payment: { status: 'refunded' },
    refunds: [{ amountKobo: 630_000_00, status: 'succeeded' }],
  });
});

test('stores the trimmed reason for a decline', async () => {
  const booking = await createRequest();

  const response = await requestDecline(booking, { reason: ' The flat is being painted. ' });

  expect(response.body.cancellationNote).toBe('The flat is being painted.');
});

test('frees the dates of a declined request', async () => {
  const booking = await createRequest();

  await requestDecline(booking);

  expect(await listUnavailableDates(booking.listing)).toEqual([]);
});

test('declines an unanswered request after 48 hours with a full refund', async () => {
  const booking = await createRequest();

  await runJobsAt(RESPONSE_DEADLINE);

  expect(await reloadBooking(booking)).toMatchObject({
    status: 'declined',
    cancellationReason: 'request_expired',
  });
  expect(await getRefundedKobo(booking.payment)).toBe(630_000_00);
});

test('refunds in full a request that the tenant cancels after check-in time', async () => {
  const booking = await createRequest({ startDate: '2027-02-01' });
  await setClock('2027-02-01T18:00:00Z');

  const response = await requestCancellation(booking.tenant, booking);

  expect(response.body.refunds).toMatchObject([{ amountKobo: 630_000_00 }]);
});

test('ends in one state when an accept races the auto-decline', { repeats: 3 }, async () => {
  const booking = await createRequest();
  // The task runs as on a second server whose clock has already reached the deadline.
  const clock = { getCurrentTime: () => new Date(RESPONSE_DEADLINE) };

  const [response] = await Promise.all([
    requestAcceptance(booking),
    declineExpiredRequests({ ...testServer.context, clock }),
  ]);

  const { status, refunds } = await reloadBooking(booking);
  const payouts = await listPayouts(booking.owner);
  expect({
    httpStatus: response.status,
    status,
    refundCount: refunds.length,
    payoutCount: payouts.length,
  }).toBeOneOf([
    { httpStatus: 200, status: 'confirmed', refundCount: 0, payoutCount: 1 },
    { httpStatus: 409, status: 'declined', refundCount: 1, payoutCount: 0 },
  ]);
});
