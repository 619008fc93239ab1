import type { ServerContext } from '@zaure/server/lib/context';
import { HttpError } from '@zaure/server/lib/httpError';
import { validateInput } from '@zaure/server/lib/validation';
import { json, Router, type NextFunction, type Request, type Response } from 'express';
import { date, object } from 'yup';
import type { FakeAdapters } from './fakes/fakeAdapters';
import { createProviderControlRouter } from './fakes/fakeProviders.routes';
import { runJobs } from './runJobs';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const clockInputSchema = object({ now: date().nullable().defined() });

function requireLoopbackCaller(request: Request, _response: Response, next: NextFunction): void {
  const { remoteAddress = '' } = request.socket;
  if (!LOOPBACK_ADDRESSES.includes(remoteAddress)) {
    throw new HttpError(
      403,
      'forbidden',
      `Control routes require a loopback caller, got ${remoteAddress}`
    );
  }
  next();
}

/** The routes under /dev, with which tests and developers drive the fakes. */
export function createControlRouter(context: ServerContext, fakes: FakeAdapters): Router {
  const router = Router().use(requireLoopbackCaller, json(), createProviderControlRouter(fakes));

  router.post('/clock', async (request, response) => {
    const { now } = await validateInput(clockInputSchema, request.body);
    fakes.clock.setTime(now);
    response.json({ now: fakes.clock.getCurrentTime() });
  });

  router.post('/jobs/run', async (_request, response) => {
    await runJobs(context);
    response.json({});
  });

  router.get('/pushes', (_request, response) => {
    response.json({ items: fakes.pushSender.sentPushes });
  });

  router.get('/emails', (_request, response) => {
    response.json({ items: fakes.mailer.sentEmails });
  });

  return router;
}
