import type { Dashboard } from '@zaure/domain/dashboard';
import { Router, type Response } from 'express';
import type { ServerContext } from '../../lib/context';
import { authenticateRequest } from '../accounts/authentication.service';
import { getDashboard } from './dashboard.service';

export function createDashboardRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/dashboard', async (request, response: Response<Dashboard>) => {
    const owner = await authenticateRequest(context, request);
    response.json(await getDashboard(context, owner.id));
  });

  return router;
}
