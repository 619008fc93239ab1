import { Router } from 'express';
import type { ServerContext } from '../../lib/context';

export function createPaymentWebhookRouter(context: ServerContext): Router {
  return Router();
}
