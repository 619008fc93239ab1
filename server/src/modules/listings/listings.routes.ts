import { Router } from 'express';
import type { ServerContext } from '../../lib/context';

export function createListingsRouter(context: ServerContext): Router {
  return Router();
}
