import type { TestUser } from './accounts';
import { signedOutClient } from './apiClient';
import { listEmails, runJobs } from './control';

export function requestResetCode(identifier: string) {
  return signedOutClient.post('/auth/reset-code', { identifier });
}

export async function getLatestResetCode(emailAddress: string) {
  await runJobs();
  const emails = await listEmails(emailAddress);
  return /\d{6}/.exec(emails.at(-1).text)[0];
}

export async function createResetCode(user: TestUser) {
  await requestResetCode(user.identifier);
  return getLatestResetCode(user.email);
}

export function requestPasswordReset(
  identifier: string,
  code: string,
  newPassword = 'a new password'
) {
  return signedOutClient.post('/auth/reset-password', { identifier, code, newPassword });
}
