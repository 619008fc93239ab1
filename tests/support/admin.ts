import { getAdmin } from './accounts';
import { getSuccessBody } from './apiClient';

export async function getAsAdmin(path: string, query = {}) {
  const admin = await getAdmin();
  return getSuccessBody(admin.get(`/admin${path}`, query));
}

export async function postAsAdmin(path: string, body = {}) {
  const admin = await getAdmin();
  return admin.post(`/admin${path}`, body);
}

export function suspendAccount(user: { id: string }, reason = 'fraud') {
  return postAsAdmin(`/users/${user.id}/suspend`, { reason });
}

export function restoreAccount(user: { id: string }) {
  return postAsAdmin(`/users/${user.id}/restore`);
}

export function releasePayout(booking) {
  return postAsAdmin(`/bookings/${booking.id}/release`);
}

export function refundBooking(booking, refundKobo: number) {
  return postAsAdmin(`/bookings/${booking.id}/refund`, { refundKobo });
}

/** The entries that affected `user`, newest first. */
export async function listAuditEntries(user: { id: string }) {
  const { items } = await getAsAdmin('/audit-entries', { userId: user.id });
  return items;
}
