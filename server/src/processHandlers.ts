import { waitWithTimeout } from './lib/timeout';
import type { RunningServer } from './server';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function closeAndExit(server: RunningServer): Promise<void> {
  const { logger } = server.context;
  logger.info('Server is shutting down');
  try {
    await waitWithTimeout(server.close(), SHUTDOWN_TIMEOUT_MS);
    process.exit(0);
  } catch (error) {
    logger.error({ err: error }, 'Graceful shutdown failed');
    process.exit(1);
  }
}

/** For an entry point whose process runs only `server`. */
export function registerProcessHandlers(server: RunningServer): void {
  // The listeners stay registered, since npm repeats a signal that the whole process group got.
  const signal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  void signal.then(() => closeAndExit(server));

  // graphile-worker does not await the query that records a job's result, so a lost connection
  // would end the process. RELEASE_STALE_JOB_LOCKS_TASK recovers that job.
  process.on('unhandledRejection', (error) => {
    server.context.logger.error({ err: error }, 'Unhandled rejection');
  });
}
