import type { TestUser } from './accounts';
import { postAsAdmin } from './admin';
import { getSuccessBody } from './apiClient';

export function requestDeletion(user: TestUser) {
  return getSuccessBody(user.post('/me/deletion-request'));
}

export function withdrawDeletion(user: TestUser) {
  return getSuccessBody(user.delete('/me/deletion-request'));
}

export async function getDeletionRequestTime(user: TestUser) {
  return (await getSuccessBody(user.get('/me'))).deletionRequestedAt;
}

export function requestErasure(user: { id: string }) {
  return postAsAdmin(`/deletion-requests/${user.id}/erase`);
}

/** The user asks for deletion, and an admin erases the account at once. */
export async function eraseUser(user: TestUser) {
  await requestDeletion(user);
  await getSuccessBody(requestErasure(user));
}
