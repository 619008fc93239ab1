import type { User } from '@zaure/domain/accounts';
import { pageQuerySchema, type Page } from '@zaure/domain/pagination';
import {
  DATA_EXPORT_FILE_NAME,
  type DeletionRequest,
  type ErasureImpact,
} from '@zaure/domain/privacy';
import { Router, type Response } from 'express';
import type { ServerContext } from '../../lib/context';
import { validateId, validateInput } from '../../lib/validation';
import { authenticateAdmin, authenticateRequest } from '../accounts/authentication.service';
import {
  getErasureImpact,
  listDeletionQueue,
  requestDeletion,
  withdrawDeletion,
} from './deletionRequests.service';
import { eraseUserNow } from './erasure.service';
import { createDataExport } from './export.service';

export function createPrivacyRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/me/data-export', async (request, response) => {
    const user = await authenticateRequest(context, request);
    const dataExport = await createDataExport(context, user);
    response.attachment(DATA_EXPORT_FILE_NAME).send(JSON.stringify(dataExport, null, 2));
  });

  router.get('/me/erasure-impact', async (request, response: Response<ErasureImpact>) => {
    const user = await authenticateRequest(context, request);
    response.json(await getErasureImpact(context, user));
  });

  router.post('/me/deletion-request', async (request, response: Response<User>) => {
    const user = await authenticateRequest(context, request);
    response.status(201).json(await requestDeletion(context, user.id));
  });

  router.delete('/me/deletion-request', async (request, response: Response<User>) => {
    const user = await authenticateRequest(context, request);
    response.json(await withdrawDeletion(context, user.id));
  });

  router.get(
    '/admin/deletion-requests',
    async (request, response: Response<Page<DeletionRequest>>) => {
      await authenticateAdmin(context, request);
      const query = await validateInput(pageQuerySchema, request.query);
      response.json(await listDeletionQueue(context, query));
    }
  );

  router.post('/admin/deletion-requests/:userId/erase', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    await eraseUserNow(context, admin.id, validateId(request.params.userId, 'deletion request'));
    response.sendStatus(204);
  });

  return router;
}
