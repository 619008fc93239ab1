import type { Router } from 'express';
import { once } from 'node:events';
import { createApp } from './app';
import type { ServerConfig } from './config';
import { JOBS, PERIODIC_TASKS } from './jobs';
import type { ServerAdapters, ServerContext } from './lib/context';
import { createDatabase, createPool } from './lib/database';
import { createAppServer } from './lib/httpServer';
import { startJobRunner } from './lib/jobQueue';
import { getListeningPort } from './lib/listeningPort';
import { createLogger } from './lib/logger';
import { createPhotoStorage } from './lib/photoStorage';
import { createRateLimiter } from './lib/rateLimiter';
import { createRealtime, destroySocketConnections, startSocketServer } from './lib/realtime';
import { registerSocketHandlers } from './sockets';

export interface RunningServer {
  url: string;
  context: ServerContext;
  close(): Promise<void>;
}

const OPTIONAL_ADAPTER_NAMES = ['paymentProvider', 'payoutProvider', 'pushSender'] as const;

/** `createAdditionalRouter` lets an entry point serve its own routes outside the API base path. */
export async function startServer(
  config: ServerConfig,
  adapters: ServerAdapters,
  createAdditionalRouter?: (context: ServerContext) => Router
): Promise<RunningServer> {
  const logger = createLogger(config.logLevel);
  for (const adapterName of OPTIONAL_ADAPTER_NAMES) {
    if (!adapters[adapterName]) logger.warn(`adapters.${adapterName} is not set`);
  }

  const pool = createPool(config.databaseUrl, logger);
  const socketServer = await startSocketServer(pool, logger);

  const { httpServer, attachApp } = createAppServer();
  await once(httpServer.listen(config.port, config.host), 'listening');
  const url = `http://127.0.0.1:${getListeningPort(httpServer)}`;
  const publicUrl = config.publicUrl ?? url;

  const context: ServerContext = {
    ...adapters,
    config,
    publicUrl,
    logger,
    database: createDatabase(pool),
    realtime: createRealtime(socketServer),
    rateLimiter: createRateLimiter(pool),
    photoStorage: createPhotoStorage(config.photoDirectory, publicUrl),
  };

  attachApp(createApp(context, createAdditionalRouter?.(context)));
  registerSocketHandlers(context, socketServer);
  socketServer.attach(httpServer);
  const jobRunner = await startJobRunner(context, pool, JOBS, PERIODIC_TASKS);
  logger.info({ url }, 'Server is listening');

  return {
    url,
    context,
    async close() {
      destroySocketConnections(socketServer);
      // socketServer.close() also closes httpServer and waits for requests in progress.
      await Promise.all([socketServer.close(), jobRunner.stop()]);
      await pool.end();
    },
  };
}
