import { Router } from 'express';
import type { ServerContext } from '../../lib/context';

export function createSavedSearchesRouter(context: ServerContext): Router {
  return Router();
}
