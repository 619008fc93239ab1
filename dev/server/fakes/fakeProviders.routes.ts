import {
  createBooleanSchema,
  createEnumSchema,
  createIntegerSchema,
} from '@zaure/domain/validation';
import { createNotFoundError } from '@zaure/server/lib/httpError';
import { validateInput } from '@zaure/server/lib/validation';
import { Router, urlencoded } from 'express';
import { object } from 'yup';
import { renderCardPage } from './cardPage';
import type { FakeAdapters } from './fakeAdapters';
import { FAKE_OUTCOMES } from './fakeOutcomes';
import { calculateSettlementTime } from './fakePaymentProvider';
import { findFakePayment, getRefundedKobo, updateFakePayment } from './fakePayments.repository';
import { getReceivedKobo, setTransferOutcome } from './fakePayoutProvider';
import type { FakePaymentRow } from './providerDatabase';
import { TEST_CARDS } from './testCards';
import { deliverWebhook } from './webhooks';

const outcomeInputSchema = object({
  outcome: createEnumSchema('the outcome', FAKE_OUTCOMES).required(),
});

const paymentOutcomeInputSchema = outcomeInputSchema.shape({
  amountKobo: createIntegerSchema('the amount received', 1, Number.MAX_SAFE_INTEGER),
  shouldDeliverWebhook: createBooleanSchema('whether to deliver the webhook').default(true),
});

async function getFakePayment(fakes: FakeAdapters, ref: string): Promise<FakePaymentRow> {
  const payment = await findFakePayment(fakes.providerDatabase, ref, fakes.clock.getCurrentTime());
  if (!payment) throw createNotFoundError('payment');
  return payment;
}

/** The provider's card page. A phone opens it, so it is not limited to loopback callers. */
export function createCardPageRouter(fakes: FakeAdapters): Router {
  const router = Router().use(urlencoded());

  router.get('/:ref', async (request, response) => {
    response.send(renderCardPage(await getFakePayment(fakes, request.params.ref)));
  });

  router.post('/:ref', async (request, response) => {
    const payment = await getFakePayment(fakes, request.params.ref);
    const digits = String(request.body?.cardNumber).replace(/\D/g, '');
    const card = TEST_CARDS.find(({ number }) => number.replaceAll(' ', '') === digits);
    if (!card) {
      response.send(renderCardPage(payment, 'That is not a test card. Use one of those below.'));
      return;
    }

    if (payment.outcome === 'pending') {
      await updateFakePayment(fakes.providerDatabase, payment.ref, {
        outcome: card.outcome,
        succeedsAt: card.outcome === 'timeout' ? calculateSettlementTime(fakes.clock) : null,
      });
      await deliverWebhook(request, payment.ref);
    }
    response.redirect(303, request.originalUrl);
  });

  return router;
}

/** The control routes that decide the outcome of payments, refunds and transfers. */
export function createProviderControlRouter(fakes: FakeAdapters): Router {
  const router = Router();
  const database = fakes.providerDatabase;

  router.get('/payments/:ref', async (request, response) => {
    const { ref, amountKobo } = await getFakePayment(fakes, request.params.ref);
    response.json({ amountKobo, refundedKobo: await getRefundedKobo(database, ref) });
  });

  router.post('/payments/:ref', async (request, response) => {
    const { ref } = await getFakePayment(fakes, request.params.ref);
    const input = await validateInput(paymentOutcomeInputSchema, request.body);
    const { shouldDeliverWebhook, ...changes } = input;
    await updateFakePayment(database, ref, { ...changes, succeedsAt: null });
    if (shouldDeliverWebhook && input.outcome !== 'timeout') await deliverWebhook(request, ref);
    response.json({});
  });

  router.post('/payments/:ref/refunds', async (request, response) => {
    const { ref } = await getFakePayment(fakes, request.params.ref);
    const { outcome } = await validateInput(outcomeInputSchema, request.body);
    await updateFakePayment(database, ref, { refundOutcome: outcome });
    response.json({});
  });

  router.get('/bank-accounts/:accountNumber', async (request, response) => {
    response.json({ receivedKobo: await getReceivedKobo(database, request.params.accountNumber) });
  });

  router.post('/bank-accounts/:accountNumber', async (request, response) => {
    const { outcome } = await validateInput(outcomeInputSchema, request.body);
    await setTransferOutcome(database, request.params.accountNumber, outcome);
    response.json({});
  });

  return router;
}
