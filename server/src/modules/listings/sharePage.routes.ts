import { Router } from 'express';
import type { ServerContext } from '../../lib/context';

export function createSharePageRouter(context: ServerContext): Router {
  return Router();
}
