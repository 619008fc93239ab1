import { createWebhook } from '@zaure/dev/server/fakes/webhooks';
import supertest from 'supertest';
import { beforeEach, expect, test } from 'vitest';
import { getServerUrl } from '../../support/apiClient';
import { createPendingBooking, payBooking, reloadBooking } from '../../support/bookings';
import { runJobs, runJobsAt } from '../../support/control';
import { createVerifiedListing } from '../../support/listings';
import { getRefundedKobo, setPaymentOutcome, startPayment } from '../../support/payments';
import { listPayouts } from '../../support/payouts';

const WITHOUT_WEBHOOK = { shouldDeliverWebhook: false };

let booking;
let payment;

beforeEach(async () => {
  booking = await createPendingBooking(await createVerifiedListing());
  payment = await startPayment(booking);
});

function postWebhook({ body, headers }) {
  return supertest(getServerUrl()).post('/webhooks/payments').set(headers).send(body);
}

function pollPayment() {
  return booking.tenant.get(`/payments/${payment.id}`);
}

test('confirms a short-let when the webhook reports its payment', async () => {
  await setPaymentOutcome(payment, 'succeeded');

  expect(await reloadBooking(booking)).toMatchObject({
    status: 'confirmed',
    payment: { status: 'succeeded', paidAt: '2027-02-01T08:00:00.000Z' },
  });
});

test.each([
  ['the poll', pollPayment],
  ['the periodic task', runJobs],
])('confirms the booking from %s when the webhook is missing', async (_name, reconcile) => {
  await setPaymentOutcome(payment, 'succeeded', WITHOUT_WEBHOOK);

  await reconcile();

  expect(await reloadBooking(booking)).toMatchObject({ status: 'confirmed' });
});

test('applies a success once when every source reports it concurrently', async () => {
  await setPaymentOutcome(payment, 'succeeded', WITHOUT_WEBHOOK);
  const webhook = createWebhook(payment.providerRef);

  await Promise.all([postWebhook(webhook), postWebhook(webhook), pollPayment(), runJobs()]);

  expect(await reloadBooking(booking)).toMatchObject({ status: 'confirmed', refunds: [] });
  expect(await listPayouts(booking.owner)).toMatchObject([{ amountKobo: 60_000_00 }]);
});

test.each([
  ['succeeded', 'failed'],
  ['failed', 'succeeded'],
])(
  'confirms the booking when the provider reports %s, then %s',
  async (firstOutcome, secondOutcome) => {
    await setPaymentOutcome(payment, firstOutcome);
    await setPaymentOutcome(payment, secondOutcome);

    expect(await reloadBooking(booking)).toMatchObject({
      status: 'confirmed',
      payment: { status: 'succeeded' },
    });
  }
);

test('keeps a payment succeeded when the tenant abandons it afterwards', async () => {
  await setPaymentOutcome(payment, 'succeeded', WITHOUT_WEBHOOK);

  const response = await booking.tenant.post(`/payments/${payment.id}/abandon`);

  expect(response.body.status).toBe('succeeded');
});

test('confirms nothing on a signed webhook for a payment that is still pending', async () => {
  await postWebhook(createWebhook(payment.providerRef));

  expect(await reloadBooking(booking)).toMatchObject({ status: 'pending_payment' });
});

test.each([
  ['no signature', {}],
  ["another body's signature", createWebhook('another-ref').headers],
])('ignores a webhook with %s', async (_name, headers) => {
  await setPaymentOutcome(payment, 'succeeded', WITHOUT_WEBHOOK);

  const response = await postWebhook({ ...createWebhook(payment.providerRef), headers });

  expect(response.status).toBe(401);
  expect(await reloadBooking(booking)).toMatchObject({ status: 'pending_payment' });
});

test('acknowledges a signed webhook for an unknown payment', async () => {
  const response = await postWebhook(createWebhook('unknown-ref'));

  expect(response.status).toBe(200);
});

test('reports an unknown outcome when the provider times out', async () => {
  await setPaymentOutcome(payment, 'timeout');

  const response = await pollPayment();

  expect(response.body).toMatchObject({ status: 'pending', isOutcomeUnknown: true });
});

test('keeps checking a payment through a provider outage of four days', async () => {
  await setPaymentOutcome(payment, 'timeout');
  await runJobsAt('2027-02-05T08:00:00Z');
  await setPaymentOutcome(payment, 'succeeded', WITHOUT_WEBHOOK);

  await runJobsAt('2027-02-06T08:00:00Z');

  expect(await reloadBooking(booking)).toMatchObject({ status: 'confirmed' });
});

test('checks an old payment again when getStatus times out after its webhook', async () => {
  await runJobsAt('2027-02-05T08:00:00Z');
  await setPaymentOutcome(payment, 'timeout');
  await postWebhook(createWebhook(payment.providerRef));

  await setPaymentOutcome(payment, 'succeeded', WITHOUT_WEBHOOK);
  await runJobs();

  expect(await reloadBooking(booking)).toMatchObject({ status: 'confirmed' });
});

test.each([62_999_99, 70_000_00])(
  'refunds a wrong amount of %i kobo without confirming',
  async (amountKobo) => {
    await setPaymentOutcome(payment, 'succeeded', { amountKobo });
    await runJobs();

    expect(await getRefundedKobo(payment)).toBe(amountKobo);
    expect(await reloadBooking(booking)).toMatchObject({
      status: 'pending_payment',
      refunds: [{ reason: 'wrong_amount' }],
    });
  }
);

test('marks a payment of a wrong amount as refunded once that amount is returned', async () => {
  await setPaymentOutcome(payment, 'succeeded', { amountKobo: 50_000_00 });

  await runJobs();

  expect(await reloadBooking(booking)).toMatchObject({ payment: { status: 'refunded' } });
});

test('refunds a second success for one booking', async () => {
  await setPaymentOutcome(payment, 'failed');
  const { payment: appliedPayment } = await payBooking(booking);

  await setPaymentOutcome(payment, 'succeeded');
  await runJobs();

  expect(await reloadBooking(booking)).toMatchObject({
    status: 'confirmed',
    payment: { id: appliedPayment.id, status: 'succeeded' },
    refunds: [{ paymentId: payment.id, amountKobo: 63_000_00, status: 'succeeded' }],
  });
});

test('hides the refund of a wrong amount from the owner', async () => {
  await setPaymentOutcome(payment, 'succeeded', { amountKobo: 50_000_00 });
  await payBooking(booking);

  const response = await booking.owner.get(`/bookings/${booking.id}`);

  expect(response.body.refunds).toEqual([]);
});
