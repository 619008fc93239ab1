import type { ServerContext } from '../../lib/context';
import { HttpError } from '../../lib/httpError';
import type { PayoutProvider } from '../../lib/payoutProvider';
import { PROVIDER_TIMEOUT_MS } from '../../lib/providerCalls';
import { waitWithTimeout } from '../../lib/timeout';

/** For requests. Throws a 503 when there is no provider or `query` rejects or times out. */
export async function queryPayoutProvider<Result>(
  { payoutProvider, logger }: ServerContext,
  query: (provider: PayoutProvider) => Promise<Result>
): Promise<Result> {
  try {
    if (payoutProvider) return await waitWithTimeout(query(payoutProvider), PROVIDER_TIMEOUT_MS);
  } catch (error) {
    logger.warn({ err: error }, 'payoutProvider query failed');
  }
  throw new HttpError(503, 'payouts_unavailable', 'We cannot reach the banks. Try again soon.');
}
