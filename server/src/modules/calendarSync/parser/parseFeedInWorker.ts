import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import type { FeedResult, ParseRequest } from './parseFeed';

const PARSE_TIMEOUT_MS = 5_000;
const MAX_WORKER_COUNT = 2;
const MAX_WORKER_HEAP_MEGABYTES = 256;

const limitConcurrency = pLimit(MAX_WORKER_COUNT);
const idleWorkers: Worker[] = [];

/** Runs parseFeed on a thread that can be terminated, so no feed can stall the server. */
export function parseFeedInWorker(request: ParseRequest): Promise<FeedResult> {
  return limitConcurrency(async (): Promise<FeedResult> => {
    // A worker has one request at a time, so its next message is the result of that request.
    const worker = idleWorkers.pop() ?? (await startWorker());
    worker.postMessage(request);
    try {
      const signal = AbortSignal.timeout(PARSE_TIMEOUT_MS);
      const [result] = await once(worker, 'message', { signal });
      idleWorkers.push(worker);
      return result;
    } catch {
      // The worker exceeded PARSE_TIMEOUT_MS or MAX_WORKER_HEAP_MEGABYTES.
      await worker.terminate();
      return { failure: 'too_complex' };
    }
  });
}

async function startWorker(): Promise<Worker> {
  const newWorker = new Worker(new URL('./workerEntry.js', import.meta.url), {
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: MAX_WORKER_HEAP_MEGABYTES },
  });
  await once(newWorker, 'message');
  // A worker can exceed its heap limit while it terminates, and an unhandled error ends the process.
  newWorker.on('error', () => undefined);
  // An idle worker must not keep the process alive.
  newWorker.unref();
  return newWorker;
}
