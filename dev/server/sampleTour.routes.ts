import type { ServerContext } from '@zaure/server/lib/context';
import { Router } from 'express';
import path from 'node:path';
import { TEST_LOGINS } from '../seed/testLogins';

const TOUR_PATH = '/sample-tour';
const DEV_DIRECTORY = path.join(import.meta.dirname, '..');

export function createSampleTourRouter(): Router {
  const router = Router();
  router.get(TOUR_PATH, (_request, response) => {
    response.sendFile('server/sampleTour.html', { root: DEV_DIRECTORY });
  });
  router.get(`${TOUR_PATH}/panorama.jpg`, (_request, response) => {
    response.sendFile('seed/images/panorama-01.jpg', { root: DEV_DIRECTORY });
  });
  return router;
}

/**
 * Points the sample listing's tour at this server, whose address can differ on every start.
 * It writes the column directly, because the API accepts only HTTPS links.
 */
export async function linkSampleTour({ database, publicUrl }: ServerContext): Promise<void> {
  const ownerId = database
    .selectFrom('users')
    .select('id')
    .where('email', '=', TEST_LOGINS.tunde.identifier);
  await database
    .updateTable('listings')
    .set({ tourUrl: publicUrl + TOUR_PATH })
    .where('ownerId', '=', ownerId)
    .where('title', '=', '2-bed near the lagoon')
    .where((builder) => builder('tourUrl', 'is', null).or('tourUrl', 'like', `%${TOUR_PATH}`))
    .execute();
}
