import { reportInputSchema, type BlockedUser } from '@zaure/domain/moderation';
import { pageQuerySchema, type Page } from '@zaure/domain/pagination';
import { Router, type Response } from 'express';
import type { ServerContext } from '../../lib/context';
import { validateId, validateInput } from '../../lib/validation';
import { authenticateRequest } from '../accounts/authentication.service';
import { createAdminModerationRouter } from './adminModeration.routes';
import { deleteUserBlock } from './blocks.repository';
import { blockUser, listBlockedUsers } from './blocks.service';
import { createReport } from './reports.service';

export function createModerationRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/reports', async (request, response: Response<{ id: string }>) => {
    const user = await authenticateRequest(context, request);
    const input = await validateInput(reportInputSchema, request.body);
    response.status(201).json(await createReport(context, user.id, input));
  });

  router.get('/blocked-users', async (request, response: Response<Page<BlockedUser>>) => {
    const user = await authenticateRequest(context, request);
    const query = await validateInput(pageQuerySchema, request.query);
    response.json(await listBlockedUsers(context, user.id, query));
  });

  router.put('/blocked-users/:id', async (request, response) => {
    const user = await authenticateRequest(context, request);
    await blockUser(context, user.id, validateId(request.params.id, 'person'));
    response.sendStatus(204);
  });

  router.delete('/blocked-users/:id', async (request, response) => {
    const user = await authenticateRequest(context, request);
    const blockedId = validateId(request.params.id, 'person');
    await deleteUserBlock(context.database, { blockerId: user.id, blockedId });
    response.sendStatus(204);
  });

  return router.use(createAdminModerationRouter(context));
}
