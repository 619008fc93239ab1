import { addUserRole } from '@zaure/server/modules/accounts/users.repository';
import { expect, test } from 'vitest';
import { signUpTenant } from '../../support/accounts';
import { listAuditEntries, postAsAdmin, suspendAccount } from '../../support/admin';
import { requestPasswordReset } from '../../support/passwordReset';
import { requestSignIn } from '../../support/sessions';
import { testServer } from '../support/testServer';

function issueResetCode(user) {
  return postAsAdmin(`/users/${user.id}/reset-code`);
}

test('issues a code with which a phone-only user sets a new password', async () => {
  const user = await signUpTenant({ identifier: '08035550101' });
  const { body } = await issueResetCode(user);

  await requestPasswordReset('0803 555 0101', body.code, 'a new password');

  expect((await requestSignIn('08035550101', 'a new password')).status).toBe(200);
});

test('omits the code from the audit entry', async () => {
  const user = await signUpTenant({ identifier: '08035550102' });

  await issueResetCode(user);

  const [entry] = await listAuditEntries(user);
  expect(entry.action).toBe('reset_code_issued');
  expect(entry.details).toEqual({});
});

test('refuses a user who has an email', async () => {
  const response = await issueResetCode(await signUpTenant());

  expect(response.body.code).toBe('reset_code_unavailable');
});

test('refuses another admin', async () => {
  const user = await signUpTenant({ identifier: '08035550103' });
  await addUserRole(testServer.context.database, user.id, 'admin');

  const response = await issueResetCode(user);

  expect(response.body.code).toBe('reset_code_unavailable');
});

test('refuses a suspended user', async () => {
  const user = await signUpTenant({ identifier: '08035550104' });
  await suspendAccount(user);

  const response = await issueResetCode(user);

  expect(response.body.code).toBe('account_suspended');
});
