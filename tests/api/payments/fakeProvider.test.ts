import { DISABLED_SCHEDULE, startDevServer } from '@zaure/dev/server/devServer';
import { TEST_CARDS } from '@zaure/dev/server/fakes/testCards';
import { expect, onTestFinished, test } from 'vitest';
import { createPendingBooking, reloadBooking } from '../../support/bookings';
import { setClock } from '../../support/control';
import { createVerifiedListing } from '../../support/listings';
import { setPaymentOutcome, startPayment } from '../../support/payments';
import { testServer } from '../support/testServer';

const CARD_NUMBERS = Object.fromEntries(TEST_CARDS.map(({ outcome, number }) => [outcome, number]));

async function createAttempt(method) {
  const booking = await createPendingBooking(await createVerifiedListing());
  return { booking, payment: await startPayment(booking, method) };
}

test.each([
  [CARD_NUMBERS.succeeded, 'Card charged', { status: 'succeeded' }],
  [
    CARD_NUMBERS.failed.replaceAll(' ', ''),
    'Card refused',
    { status: 'failed', failureReason: 'declined' },
  ],
  [
    CARD_NUMBERS.timeout.replaceAll(' ', '-'),
    'The bank is slow to answer',
    { status: 'pending', isOutcomeUnknown: true },
  ],
  [
    '4111 1111 1111 1111',
    'That is not a test card.',
    { status: 'pending', isOutcomeUnknown: false },
  ],
])('responds to the card %s with "%s"', async (cardNumber, expectedText, expectedPayment) => {
  const { booking, payment } = await createAttempt('card');

  const response = await fetch(payment.instructions.checkoutUrl, {
    method: 'POST',
    body: new URLSearchParams({ cardNumber }),
  });

  expect(await response.text()).toContain(expectedText);
  expect(await reloadBooking(booking)).toMatchObject({ payment: expectedPayment });
});

test.each([
  ['bank_transfer', '2027-02-01T08:00:14Z', 'pending'],
  ['bank_transfer', '2027-02-01T08:00:15Z', 'succeeded'],
  ['ussd', '2027-02-01T08:00:15Z', 'succeeded'],
  ['card', '2027-02-01T08:00:15Z', 'pending'],
])('reports a %s payment from 08:00 at %s as %s', async (method, now, expectedStatus) => {
  const { booking, payment } = await createAttempt(method);
  await setClock(now);

  const response = await booking.tenant.get(`/payments/${payment.id}`);

  expect(response.body.status).toBe(expectedStatus);
});

test('shares its payments with another server on the same database', async () => {
  const { payment } = await createAttempt('card');
  await setPaymentOutcome(payment, 'succeeded');

  const otherServer = await startDevServer({
    ...testServer.context.config,
    periodicTaskSchedule: DISABLED_SCHEDULE,
  });
  onTestFinished(() => otherServer.close());

  expect(await otherServer.fakes.paymentProvider.getStatus(payment.providerRef)).toEqual({
    status: 'succeeded',
    amountKobo: 63_000_00,
  });
});
