import { Router } from 'express';
import type { ServerContext } from '../../lib/context';

export function createNotificationsRouter(context: ServerContext): Router {
  return Router();
}
