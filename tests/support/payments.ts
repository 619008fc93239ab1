import type { TestUser } from './accounts';
import { getSuccessBody } from './apiClient';
import { getControl, postControl } from './control';

export function requestPayment(booking, method = 'card') {
  return booking.tenant.post(`/bookings/${booking.id}/payments`, { method });
}

export function startPayment(booking, method = 'card') {
  return getSuccessBody(requestPayment(booking, method));
}

/** `options` can hold the `amountKobo` received and `shouldDeliverWebhook: false`. */
export function setPaymentOutcome(payment, outcome, options = {}) {
  return postControl(`/payments/${payment.providerRef}`, { outcome, ...options });
}

export function setRefundOutcome(payment, outcome) {
  return postControl(`/payments/${payment.providerRef}/refunds`, { outcome });
}

/** The money that the provider has returned for `payment`. */
export async function getRefundedKobo(payment) {
  const { refundedKobo } = await getControl(`/payments/${payment.providerRef}`);
  return refundedKobo;
}

/** The pending payment that `tenant` started in the app. */
export async function getPendingPayment(tenant: TestUser) {
  const { items } = await getSuccessBody(tenant.get('/bookings', { limit: 50 }));
  return items.find(({ payment }) => payment?.status === 'pending').payment;
}
