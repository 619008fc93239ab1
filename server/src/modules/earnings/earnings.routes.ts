import {
  earningsExportQuerySchema,
  getEarningsFileName,
  type Earnings,
} from '@zaure/domain/earnings';
import { Router, type Response } from 'express';
import type { ServerContext } from '../../lib/context';
import { validateInput } from '../../lib/validation';
import { authenticateRequest } from '../accounts/authentication.service';
import { listMonthlyEarnings } from './earnings.repository';
import { writeEarningsCsv } from './export.service';

export function createEarningsRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/earnings', async (request, response: Response<Earnings>) => {
    const owner = await authenticateRequest(context, request);
    response.json({ months: await listMonthlyEarnings(context.database, owner.id) });
  });

  router.get('/earnings/export', async (request, response) => {
    const owner = await authenticateRequest(context, request);
    const { period } = await validateInput(earningsExportQuerySchema, request.query);
    response.attachment(getEarningsFileName(period));
    await writeEarningsCsv(context, owner.id, period, response);
  });

  return router;
}
