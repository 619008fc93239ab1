import { Router } from 'express';
import type { ServerContext } from '../../lib/context';

export function createReviewsRouter(context: ServerContext): Router {
  return Router();
}
