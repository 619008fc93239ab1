import { Router } from 'express';
import type { ServerContext } from '../../lib/context';

export function createEarningsRouter(context: ServerContext): Router {
  return Router();
}
