import pLimit, { type LimitFunction } from 'p-limit';
import { HttpError } from '../../../lib/httpError';
import type { FeedResult, ParseRequest } from './parseFeed';
import { parseFeedInWorker } from './parseFeedInWorker';

interface OwnerQueue {
  runSerially: LimitFunction;
  /** The requests that are running or waiting. */
  requestCount: number;
}

// Bounds the memory of queued text, since an owner can download feeds faster than they time out.
const MAX_REQUEST_COUNT = 20;

const queueByOwnerId = new Map<string, OwnerQueue>();

/** Parses one feed of ownerId at a time, so that one owner occupies at most one worker. */
export async function parseOwnerFeed(ownerId: string, request: ParseRequest): Promise<FeedResult> {
  const queue = queueByOwnerId.get(ownerId) ?? { runSerially: pLimit(1), requestCount: 0 };
  if (queue.requestCount >= MAX_REQUEST_COUNT) {
    const message = 'Your other calendars are still syncing. Wait a moment and try again.';
    throw new HttpError(429, 'rate_limited', message);
  }

  queueByOwnerId.set(ownerId, queue);
  queue.requestCount += 1;
  try {
    return await queue.runSerially(() => parseFeedInWorker(request));
  } finally {
    queue.requestCount -= 1;
    if (queue.requestCount === 0) queueByOwnerId.delete(ownerId);
  }
}
