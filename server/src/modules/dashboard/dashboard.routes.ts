import { Router } from 'express';
import type { ServerContext } from '../../lib/context';

export function createDashboardRouter(context: ServerContext): Router {
  return Router();
}
