import { Router } from 'express';
import type { ServerContext } from '../../lib/context';

export function createWishlistRouter(context: ServerContext): Router {
  return Router();
}
