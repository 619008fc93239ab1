import { Router } from 'express';
import type { ServerContext } from '../../lib/context';

export function createLocationsRouter(context: ServerContext): Router {
  return Router();
}
