import { SEND_REFUND_JOB } from '@zaure/server/modules/payments/refunds.service';
import { expect, test, vi } from 'vitest';
import { postAsAdmin } from '../../support/admin';
import { createConfirmedBooking, reloadBooking, requestCancellation } from '../../support/bookings';
import { listPushes, runJobs } from '../../support/control';
import { createVerifiedListing } from '../../support/listings';
import { getRefundedKobo, setRefundOutcome } from '../../support/payments';

async function createCancelledBooking(refundOutcome) {
  const booking = await createConfirmedBooking(await createVerifiedListing());
  await setRefundOutcome(booking.payment, refundOutcome);
  await requestCancellation(booking.tenant, booking);
  await runJobs();
  return reloadBooking(booking);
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

test('notifies the tenant that a refund failed', async () => {
  const booking = await createCancelledBooking('failed');

  const pushes = await listPushes(booking.tenant);

  expect(pushes.map(({ title }) => title)).toContain('Your ₦63,000 refund is delayed');
});

test('refuses to retry a refund that succeeded', async () => {
  const booking = await createCancelledBooking('succeeded');

  const response = await postAsAdmin(`/refunds/${booking.refunds[0].id}/retry`);

  expect(response.body.code).toBe('refund_not_failed');
});
