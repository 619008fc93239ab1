// A ticket fixture is the Ticket response whose `user` is a TestUser.
import { getAdmin, signUpTenant, type TestUser } from './accounts';
import { getSuccessBody } from './apiClient';

export function requestTicket(user: TestUser, overrides = {}) {
  const input = { subject: 'Where is my receipt?', body: 'I need it for my office.' };
  return user.post('/tickets', { ...input, ...overrides });
}

export async function createTicket(overrides = {}, existingUser?: TestUser) {
  const user = existingUser ?? (await signUpTenant());
  return { ...(await getSuccessBody(requestTicket(user, overrides))), user };
}

export function requestProblemReport(user: TestUser, booking, overrides = {}) {
  const input = { kind: 'no_access', body: 'The gate is locked.' };
  return user.post(`/bookings/${booking.id}/problem`, { ...input, ...overrides });
}

export async function reportProblem(booking, overrides = {}) {
  const ticket = await getSuccessBody(requestProblemReport(booking.tenant, booking, overrides));
  return { ...ticket, user: booking.tenant };
}

export function reloadTicket(ticket) {
  return getSuccessBody(ticket.user.get(`/tickets/${ticket.id}`));
}

export function replyAsUser(ticket, body = 'Is there any news?') {
  return ticket.user.post(`/tickets/${ticket.id}/messages`, { body });
}

export async function replyAsSupport(ticket, body = 'We are checking.') {
  const admin = await getAdmin();
  return admin.post(`/admin/tickets/${ticket.id}/messages`, { body });
}

export async function resolveTicket(ticket) {
  const admin = await getAdmin();
  return admin.post(`/admin/tickets/${ticket.id}/resolve`);
}

/** Oldest first. */
export async function listTicketMessages(ticket) {
  const { items } = await getSuccessBody(ticket.user.get(`/tickets/${ticket.id}/messages`));
  return items.reverse();
}
