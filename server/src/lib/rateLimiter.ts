import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from './httpError';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
  /** The user-facing text of the 429. It states the limit and when to retry. */
  message: string;
}

/** Counts are stored in PostgreSQL, so every server process enforces the same limit. */
export interface RateLimiter {
  /** Counts one attempt for `key`, and throws a 429 when it exceeds the limit. */
  countAttempt(limit: RateLimit, key: string): Promise<void>;
  resetCount(limit: RateLimit, key: string): Promise<void>;
}

export function createRateLimiter(pool: Pool): RateLimiter {
  const counters = new Map<RateLimit, RateLimiterPostgres>();

  function getCounter(limit: RateLimit): RateLimiterPostgres {
    const counter =
      counters.get(limit) ??
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: limit.name,
        points: limit.maxCount,
        duration: limit.windowSeconds,
      });
    counters.set(limit, counter);
    return counter;
  }

  return {
    async countAttempt(limit, key) {
      try {
        await getCounter(limit).consume(key);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new HttpError(429, 'rate_limited', limit.message);
      }
    },
    async resetCount(limit, key) {
      await getCounter(limit).delete(key);
    },
  };
}
