import type { ServerContext } from './context';

/** Returns undefined when the provider does not answer, which leaves the call's outcome unknown. */
export async function callProvider<Result>(
  { logger }: ServerContext,
  description: string,
  call: () => Promise<Result>
): Promise<Result | undefined> {
  try {
    return await call();
  } catch (error) {
    logger.warn({ err: error }, `Provider call failed: ${description}`);
    return undefined;
  }
}
