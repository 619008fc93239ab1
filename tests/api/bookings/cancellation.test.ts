// Every booking here totals ₦63,000 and checks in on 1 March 2027 at 13:00 UTC.
import { expect, test } from 'vitest';
import { listUnavailableDates } from '../../support/availability';
import { createConfirmedBooking, reloadBooking, requestCancellation } from '../../support/bookings';
import { runJobs, runJobsAt, setClock } from '../../support/control';
import { createVerifiedListing } from '../../support/listings';
import { getRefundedKobo } from '../../support/payments';
import { addPayoutAccount, getReceivedKobo } from '../../support/payouts';

async function createBooking(cancellationPolicy = 'flexible') {
  return createConfirmedBooking(await createVerifiedListing({ cancellationPolicy }));
}

test.each([
  ['tenant', 'flexible', '2027-02-28T13:00:00Z', { refundedKobo: 63_000_00, paidOutKobo: 0 }],
  ['tenant', 'flexible', '2027-02-28T13:00:01Z', { refundedKobo: 0, paidOutKobo: 60_000_00 }],
  [
    'tenant',
    'moderate',
    '2027-02-24T13:00:00Z',
    { refundedKobo: 31_500_00, paidOutKobo: 30_000_00 },
  ],
  ['tenant', 'moderate', '2027-02-24T13:00:01Z', { refundedKobo: 0, paidOutKobo: 60_000_00 }],
  ['owner', 'moderate', '2027-03-01T12:59:59Z', { refundedKobo: 63_000_00, paidOutKobo: 0 }],
])(
  'the %s cancelling a %s booking at %s results in %o',
  async (role, policy, now, expectedAmounts) => {
    const booking = await createBooking(policy);
    const accountNumber = await addPayoutAccount(booking.owner);
    await setClock(now);

    await requestCancellation(booking[role], booking);
    await runJobsAt('2027-03-02T13:00:00Z');

    expect({
      refundedKobo: await getRefundedKobo(booking.payment),
      paidOutKobo: await getReceivedKobo(accountNumber),
    }).toEqual(expectedAmounts);
  }
);

test('frees the dates of a cancelled booking', async () => {
  const booking = await createBooking();

  await requestCancellation(booking.tenant, booking);

  expect(await listUnavailableDates(booking.listing)).toEqual([]);
});

test('keeps the booking when its refund is no longer the expected one', async () => {
  const booking = await createBooking();
  await setClock('2027-02-28T13:00:01Z');

  const response = await requestCancellation(booking.tenant, booking, {
    expectedRefundKobo: 63_000_00,
  });

  expect(response.body.code).toBe('refund_changed');
  expect(await reloadBooking(booking)).toMatchObject({ status: 'confirmed' });
});

test.each(['tenant', 'owner'])('refuses a cancellation by the %s at check-in', async (role) => {
  const booking = await createBooking();
  await setClock('2027-03-01T13:00:00Z');

  const response = await requestCancellation(booking[role], booking);

  expect(response.status).toBe(409);
  expect(response.body.message).toBe(
    'Check-in time has passed, so only Zaure support can cancel this booking.'
  );
});

test('keeps the status succeeded for a half-refunded payment', async () => {
  const booking = await createBooking('moderate');

  await requestCancellation(booking.tenant, booking);
  await runJobs();

  expect(await reloadBooking(booking)).toMatchObject({
    payment: { status: 'succeeded' },
    refunds: [{ amountKobo: 31_500_00, status: 'succeeded' }],
  });
});
