import type { ServerContext } from '../../lib/context';
import { HttpError } from '../../lib/httpError';
import type { PaymentProvider } from '../../lib/paymentProvider';

export function createPaymentsUnavailableError(): HttpError {
  const message = 'We cannot take payments right now. You have not been charged. Try again soon.';
  return new HttpError(503, 'payments_unavailable', message);
}

/** Throws a 503 when the entry point passed no provider. */
export function getPaymentProvider({ paymentProvider }: ServerContext): PaymentProvider {
  if (!paymentProvider) throw createPaymentsUnavailableError();
  return paymentProvider;
}
