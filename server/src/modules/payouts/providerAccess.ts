import type { ServerContext } from '../../lib/context';
import { HttpError } from '../../lib/httpError';
import type { PayoutProvider } from '../../lib/payoutProvider';

/** For requests. Throws a 503 when there is no provider or it does not answer. */
export async function queryPayoutProvider<Result>(
  { payoutProvider, logger }: ServerContext,
  query: (provider: PayoutProvider) => Promise<Result>
): Promise<Result> {
  try {
    if (payoutProvider) return await query(payoutProvider);
  } catch (error) {
    logger.warn({ err: error }, 'payoutProvider query failed');
  }
  throw new HttpError(503, 'payouts_unavailable', 'We cannot reach the banks. Try again soon.');
}
