import { Router } from 'express';
import { sql } from 'kysely';
import type { ServerContext } from './lib/context';
import { waitWithTimeout } from './lib/timeout';

const READINESS_TIMEOUT_MS = 3_000;

/** /health reports that the process runs, and /ready that it also reaches the database. */
export function createHealthRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/health', (_request, response) => {
    response.json({ status: 'ok' });
  });

  router.get('/ready', async (request, response) => {
    try {
      await waitWithTimeout(sql`SELECT 1`.execute(context.database), READINESS_TIMEOUT_MS);
      response.json({ status: 'ok' });
    } catch (error) {
      request.log.warn({ err: error }, 'Readiness query failed');
      response.status(503).json({ status: 'database_unavailable' });
    }
  });

  return router;
}
