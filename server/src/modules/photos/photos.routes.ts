import { Router } from 'express';
import type { ServerContext } from '../../lib/context';

export function createPhotosRouter(context: ServerContext): Router {
  return Router();
}
