import { Router } from 'express';
import type { ServerContext } from '../../lib/context';

export function createVerificationRouter(context: ServerContext): Router {
  return Router();
}
