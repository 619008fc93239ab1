import {
  homeQuerySchema,
  searchFiltersSchema,
  searchQuerySchema,
  type HomeFeed,
  type SearchCount,
  type SearchPage,
} from '@zaure/domain/search';
import type { SearchMap } from '@zaure/domain/searchMap';
import { Router, type Response } from 'express';
import type { ServerContext } from '../../lib/context';
import { validateInput } from '../../lib/validation';
import { getHomeFeed } from './home.service';
import { countListings, getSearchMap, searchListings } from './search.service';

export function createSearchRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/listings', async (request, response: Response<SearchPage>) => {
    const query = await validateInput(searchQuerySchema, request.query);
    response.json(await searchListings(context, query));
  });

  router.get('/search/count', async (request, response: Response<SearchCount>) => {
    const filters = await validateInput(searchFiltersSchema, request.query);
    response.json(await countListings(context, filters));
  });

  router.get('/search/map', async (request, response: Response<SearchMap>) => {
    const filters = await validateInput(searchFiltersSchema, request.query);
    response.json(await getSearchMap(context, filters));
  });

  router.get('/home', async (request, response: Response<HomeFeed>) => {
    const position = await validateInput(homeQuerySchema, request.query);
    response.json(await getHomeFeed(context, position));
  });

  return router;
}
