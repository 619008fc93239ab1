import type { TestUser } from './accounts';
import { getSuccessBody } from './apiClient';

/** The pending payment that `tenant` started in the app. */
export async function getPendingPayment(tenant: TestUser) {
  const { items } = await getSuccessBody(tenant.get('/bookings', { limit: 50 }));
  return items.find(({ payment }) => payment?.status === 'pending').payment;
}
