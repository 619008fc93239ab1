import { Router } from 'express';
import type { ServerContext } from '../../lib/context';

export function createTransactionsRouter(context: ServerContext): Router {
  return Router();
}
