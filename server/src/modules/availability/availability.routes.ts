import { Router } from 'express';
import type { ServerContext } from '../../lib/context';

export function createAvailabilityRouter(context: ServerContext): Router {
  return Router();
}
