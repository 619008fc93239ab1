import {
  calendarFeedInputSchema,
  type CalendarExport,
  type CalendarFeed,
} from '@zaure/domain/calendarSync';
import type { Page } from '@zaure/domain/pagination';
import { Router, type Response } from 'express';
import type { ServerContext } from '../../lib/context';
import { validateId, validateInput } from '../../lib/validation';
import { authenticateRequest } from '../accounts/authentication.service';
import { getCalendarExport, readExport, resetCalendarExport } from './export.service';
import {
  addCalendarFeed,
  listCalendarFeeds,
  removeCalendarFeed,
  syncCalendarFeed,
  type FeedKey,
} from './feeds.service';

const EXPORT_PATH = '/listings/:id/calendar-export';
const FEEDS_PATH = '/listings/:id/calendar-feeds';

function validateFeedKey({ id, feedId }: { id: string; feedId: string }): FeedKey {
  return { listingId: validateId(id, 'listing'), feedId: validateId(feedId, 'calendar') };
}

export function createCalendarSyncRouter(context: ServerContext): Router {
  const router = Router();

  router.get(EXPORT_PATH, async (request, response: Response<CalendarExport>) => {
    const owner = await authenticateRequest(context, request);
    const listingId = validateId(request.params.id, 'listing');
    response.json(await getCalendarExport(context, owner.id, listingId));
  });

  router.post(`${EXPORT_PATH}/reset`, async (request, response: Response<CalendarExport>) => {
    const owner = await authenticateRequest(context, request);
    const listingId = validateId(request.params.id, 'listing');
    response.json(await resetCalendarExport(context, owner.id, listingId));
  });

  router.get(FEEDS_PATH, async (request, response: Response<Page<CalendarFeed>>) => {
    const owner = await authenticateRequest(context, request);
    const listingId = validateId(request.params.id, 'listing');
    const items = await listCalendarFeeds(context, owner.id, listingId);
    response.json({ items, nextCursor: null });
  });

  router.post(FEEDS_PATH, async (request, response: Response<CalendarFeed>) => {
    const owner = await authenticateRequest(context, request);
    const listingId = validateId(request.params.id, 'listing');
    const input = await validateInput(calendarFeedInputSchema, request.body);
    response.status(201).json(await addCalendarFeed(context, owner.id, listingId, input));
  });

  router.post(`${FEEDS_PATH}/:feedId/sync`, async (request, response: Response<CalendarFeed>) => {
    const owner = await authenticateRequest(context, request);
    response.json(await syncCalendarFeed(context, owner.id, validateFeedKey(request.params)));
  });

  router.delete(`${FEEDS_PATH}/:feedId`, async (request, response) => {
    const owner = await authenticateRequest(context, request);
    await removeCalendarFeed(context, owner.id, validateFeedKey(request.params));
    response.sendStatus(204);
  });

  return router;
}

/** Serves the export URL to other sites, whose only credential is its token. */
export function createCalendarFileRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/calendars/:id.ics', async (request, response) => {
    const listingId = validateId(request.params.id, 'calendar');
    const text = await readExport(context, listingId, String(request.query.token));
    response.set('Cache-Control', 'no-store').type('text/calendar').send(text);
  });

  return router;
}
