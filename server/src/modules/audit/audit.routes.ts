import { auditQuerySchema, type AuditEntry } from '@zaure/domain/audit';
import type { Page } from '@zaure/domain/pagination';
import { Router, type Response } from 'express';
import type { ServerContext } from '../../lib/context';
import { validateInput } from '../../lib/validation';
import { authenticateAdmin } from '../accounts/authentication.service';
import { listAuditEntries } from './audit.service';

export function createAuditRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/admin/audit-entries', async (request, response: Response<Page<AuditEntry>>) => {
    await authenticateAdmin(context, request);
    const query = await validateInput(auditQuerySchema, request.query);
    response.json(await listAuditEntries(context, query));
  });

  return router;
}
