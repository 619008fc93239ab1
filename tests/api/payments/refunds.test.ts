import { retryRefund, SEND_REFUND_JOB } from '@zaure/server/modules/payments/refunds.service';
import { expect, test, vi } from 'vitest';
import { createConfirmedBooking, reloadBooking, requestCancellation } from '../../support/bookings';
import { listPushes, runJobs } from '../../support/control';
import { createVerifiedListing } from '../../support/listings';
import { getRefundedKobo, setRefundOutcome } from '../../support/payments';
import { testServer } from '../support/testServer';

async function createCancelledBooking(refundOutcome) {
  const booking = await createConfirmedBooking(await createVerifiedListing());
  await setRefundOutcome(booking.payment, refundOutcome);
  await requestCancellation(booking.tenant, booking);
  await runJobs();
  return reloadBooking(booking);
}

function retryBookingRefund({ refunds: [refund] }) {
  return testServer.context.database
    .transaction()
    .execute((transaction) => retryRefund(transaction, refund.id));
}

test.each([
  ['pending', 'pending'],
  ['timeout', 'pending'],
  ['failed', 'failed'],
])('records the provider outcome %s as a %s refund', async (outcome, expectedStatus) => {
  const booking = await createCancelledBooking(outcome);

  expect(booking).toMatchObject({
    payment: { status: 'succeeded' },
    refunds: [{ status: expectedStatus }],
  });
});

test.each(['pending', 'timeout'])(
  'completes a refund once after the outcome %s',
  async (outcome) => {
    const booking = await createCancelledBooking(outcome);

    await setRefundOutcome(booking.payment, 'succeeded');
    await runJobs();

    expect(await getRefundedKobo(booking.payment)).toBe(63_000_00);
    expect(await reloadBooking(booking)).toMatchObject({
      payment: { status: 'refunded' },
      refunds: [{ status: 'succeeded' }],
    });
  }
);

test('sends a refund whose job was lost', async () => {
  vi.spyOn(SEND_REFUND_JOB, 'run').mockResolvedValueOnce();

  const booking = await createCancelledBooking('succeeded');

  expect(await getRefundedKobo(booking.payment)).toBe(63_000_00);
});

test('tells the tenant that a refund failed', async () => {
  const booking = await createCancelledBooking('failed');

  const pushes = await listPushes(booking.tenant);

  expect(pushes.map(({ title }) => title)).toContain('Your ₦63,000 refund is delayed');
});

test('sends a failed refund that support retries', async () => {
  const booking = await createCancelledBooking('failed');
  await setRefundOutcome(booking.payment, 'succeeded');

  await retryBookingRefund(booking);
  await runJobs();

  expect(await getRefundedKobo(booking.payment)).toBe(63_000_00);
});

test('refuses to retry a refund that succeeded', async () => {
  const booking = await createCancelledBooking('succeeded');

  await expect(retryBookingRefund(booking)).rejects.toMatchObject({ code: 'refund_not_failed' });
});
