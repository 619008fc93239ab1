import { Router } from 'express';
import type { ServerContext } from '../../lib/context';

export function createPayoutsRouter(context: ServerContext): Router {
  return Router();
}
