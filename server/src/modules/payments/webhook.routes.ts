import { raw, Router } from 'express';
import type { ServerContext } from '../../lib/context';
import { MAX_BODY_KILOBYTES } from '../../lib/errorHandler';
import { PAYMENT_WEBHOOK_PATH } from '../../lib/paymentProvider';
import { handlePaymentWebhook } from './reconciliation.service';

// The signature covers the exact bytes, which parsing the JSON would not preserve.
const readRawBody = raw({ type: () => true, limit: `${MAX_BODY_KILOBYTES}kb` });

export function createPaymentWebhookRouter(context: ServerContext): Router {
  return Router().post(PAYMENT_WEBHOOK_PATH, readRawBody, async (request, response) => {
    await handlePaymentWebhook(context, request.body ?? Buffer.alloc(0), request.headers);
    response.sendStatus(200);
  });
}
