// A ticket fixture is the Ticket response whose `user` is a TestUser.
import { signUpTenant, type TestUser } from './accounts';
import { postAsAdmin } from './admin';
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

export function replyAsSupport(ticket, body = 'We are checking.') {
  return postAsAdmin(`/tickets/${ticket.id}/messages`, { body });
}

export function resolveTicket(ticket) {
  return postAsAdmin(`/tickets/${ticket.id}/resolve`);
}

/** Oldest first. */
export async function listTicketMessages(ticket) {
  const { items } = await getSuccessBody(ticket.user.get(`/tickets/${ticket.id}/messages`));
  return items.reverse();
}
