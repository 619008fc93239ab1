import { API_BASE_PATH, SERVER_TIME_HEADER } from '@zaure/domain/http';
import compression from 'compression';
import cors from 'cors';
import express, { type Express, type Router } from 'express';
import helmet from 'helmet';
import { createHealthRouter } from './health.routes';
import type { ServerContext } from './lib/context';
import { handleError, MAX_BODY_KILOBYTES } from './lib/errorHandler';
import { createNotFoundError } from './lib/httpError';
import { sendJson } from './lib/jsonResponse';
import { MEDIA_PATH } from './lib/photoStorage';
import { createRequestLogger } from './lib/requestLogger';
import { createApiRouter, createSiteRouter } from './routes';

export function createApp(context: ServerContext, additionalRouter?: Router): Express {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.disable('etag');
  app.response.json = sendJson;
  app.use(createRequestLogger(context.logger));
  if (additionalRouter) app.use(additionalRouter);

  // Credentials are bearer tokens and never cookies, so any origin may call the server.
  app.use(cors({ exposedHeaders: [SERVER_TIME_HEADER], maxAge: 3600 }));
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(compression());

  app.use(createHealthRouter(context));
  app.use(
    MEDIA_PATH,
    express.static(context.config.photoDirectory, { immutable: true, maxAge: '1y' })
  );
  app.use(API_BASE_PATH, (_request, response, next) => {
    response.set(SERVER_TIME_HEADER, context.clock.getCurrentTime().toISOString());
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(
    API_BASE_PATH,
    express.json({ limit: `${MAX_BODY_KILOBYTES}kb` }),
    createApiRouter(context)
  );
  app.use(createSiteRouter(context));

  app.use(() => {
    throw createNotFoundError('page');
  });
  app.use(handleError);
  return app;
}
