import type { Page } from '@zaure/domain/pagination';
import { locationQuerySchema, type LocationSuggestion } from '@zaure/domain/search';
import { Router, type Response } from 'express';
import type { ServerContext } from '../../lib/context';
import { validateInput } from '../../lib/validation';
import { suggestLocations } from './locations.service';

export function createLocationsRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/locations', async (request, response: Response<Page<LocationSuggestion>>) => {
    const { query = '' } = await validateInput(locationQuerySchema, request.query);
    response.json({ items: await suggestLocations(context, query), nextCursor: null });
  });

  return router;
}
