import type { ServerConfig } from '@zaure/server/config';
import { startServer, type RunningServer } from '@zaure/server/server';
import { Router } from 'express';
import { createControlRouter } from './control.routes';
import { createFakeAdapters, type FakeAdapters } from './fakes/fakeAdapters';
import { createSampleTourRouter } from './sampleTour.routes';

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
export async function startDevServer(config: DevServerConfig): Promise<DevServer> {
  const fakes = createFakeAdapters();
  const server = await startServer({ ...DEFAULT_CONFIG, ...config }, fakes, (context) =>
    Router().use('/dev', createControlRouter(context, fakes)).use(createSampleTourRouter())
  );
  return { ...server, fakes };
}
