import { Router } from 'express';
import type { ServerContext } from '../../lib/context';

export function createPaymentsRouter(context: ServerContext): Router {
  return Router();
}
