import type { ServerContext } from './context';
import { waitWithTimeout } from './timeout';

/** Shorter than the app's request timeout of 15 seconds. */
export const PROVIDER_TIMEOUT_MS = 10_000;

/** Returns undefined when `call` rejects or times out, which leaves its outcome unknown. */
export async function callProvider<Result>(
  { logger }: ServerContext,
  description: string,
  call: () => Promise<Result>
): Promise<Result | undefined> {
  try {
    return await waitWithTimeout(call(), PROVIDER_TIMEOUT_MS);
  } catch (error) {
    logger.warn({ err: error }, `Provider call failed: ${description}`);
    return undefined;
  }
}
