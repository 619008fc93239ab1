import type { ServerConfig } from '@zaure/server/config';
import { createPublicCalendarFetcher } from '@zaure/server/lib/calendarFetcher';
import { startServer, type RunningServer } from '@zaure/server/server';
import { Router } from 'express';
import { createControlRouter } from './control.routes';
import { createFakeAdapters, type FakeAdapters } from './fakes/fakeAdapters';
import { CARD_PAGE_PATH } from './fakes/fakePaymentProvider';
import { createCardPageRouter } from './fakes/fakeProviders.routes';
import { openProviderDatabase } from './fakes/providerDatabase';
import { createSampleTourRouter, linkSampleTour } from './sampleTour.routes';

export interface DevServer extends RunningServer {
  fakes: FakeAdapters;
}

type DevServerConfig = Pick<ServerConfig, 'databaseUrl' | 'photoDirectory'> & Partial<ServerConfig>;

/** 31 February never occurs, so periodic tasks run only through POST /dev/jobs/run. */
export const DISABLED_SCHEDULE = '0 0 31 2 *';

const DEFAULT_CONFIG = {
  host: '127.0.0.1',
  port: 0,
  tokenSecret: 'development-token-secret-not-for-production',
  supportEmail: 'support@zaure.example',
  trustedProxyCount: 0,
  logLevel: process.env.LOG_LEVEL ?? 'error',
};

/** Starts the real server with the fakes and the control routes. */
export async function startDevServer(
  config: DevServerConfig,
  calendarFetcher = createPublicCalendarFetcher()
): Promise<DevServer> {
  const fakes = createFakeAdapters(await openProviderDatabase(config.databaseUrl));
  const adapters = { ...fakes, calendarFetcher };
  const server = await startServer({ ...DEFAULT_CONFIG, ...config }, adapters, (context) => {
    // This callback runs once the port is known and before the first request is handled.
    fakes.paymentProvider.publicUrl = context.publicUrl;
    return Router()
      .use('/dev', createControlRouter(context, fakes))
      .use(CARD_PAGE_PATH, createCardPageRouter(fakes))
      .use(createSampleTourRouter());
  });
  await linkSampleTour(server.context);

  return {
    ...server,
    fakes,
    async close() {
      await server.close();
      await fakes.providerDatabase.destroy();
    },
  };
}
