import type { Page } from '@zaure/domain/pagination';
import {
  savedSearchInputSchema,
  savedSearchUpdateSchema,
  type SavedSearch,
} from '@zaure/domain/savedSearches';
import { Router, type Response } from 'express';
import type { ServerContext } from '../../lib/context';
import { validateId, validateInput } from '../../lib/validation';
import { authenticateRequest } from '../accounts/authentication.service';
import { toSavedSearch } from './savedSearches.mapper';
import { listSavedSearches } from './savedSearches.repository';
import { removeSavedSearch, saveSearch, setSearchAlert } from './savedSearches.service';

export function createSavedSearchesRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/saved-searches', async (request, response: Response<Page<SavedSearch>>) => {
    const user = await authenticateRequest(context, request);
    const rows = await listSavedSearches(context.database, user.id);
    response.json({ items: rows.map(toSavedSearch), nextCursor: null });
  });

  router.post('/saved-searches', async (request, response: Response<SavedSearch>) => {
    const user = await authenticateRequest(context, request);
    const input = await validateInput(savedSearchInputSchema, request.body);
    response.status(201).json(await saveSearch(context, user.id, input));
  });

  router.patch('/saved-searches/:id', async (request, response: Response<SavedSearch>) => {
    const user = await authenticateRequest(context, request);
    const savedSearchId = validateId(request.params.id, 'saved search');
    const { isAlertEnabled } = await validateInput(savedSearchUpdateSchema, request.body);
    response.json(await setSearchAlert(context, user.id, savedSearchId, isAlertEnabled));
  });

  router.delete('/saved-searches/:id', async (request, response) => {
    const user = await authenticateRequest(context, request);
    await removeSavedSearch(context, user.id, validateId(request.params.id, 'saved search'));
    response.sendStatus(204);
  });

  return router;
}
