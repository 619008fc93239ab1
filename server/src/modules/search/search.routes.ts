import { Router } from 'express';
import type { ServerContext } from '../../lib/context';

export function createSearchRouter(context: ServerContext): Router {
  return Router();
}
