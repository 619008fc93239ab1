import { createSmtpMailer } from '@zaure/server/lib/mailer';
import { expect, test, vi } from 'vitest';
import { signUpTenant } from '../../support/accounts';
import { suspendAccount } from '../../support/admin';
import { listEmails, runJobs, setClock } from '../../support/control';
import {
  createResetCode,
  getLatestResetCode,
  requestPasswordReset,
  requestResetCode,
} from '../../support/passwordReset';
import { getProfileStatus, requestSignIn } from '../../support/sessions';
import { connectSocket, waitForEvent } from '../../support/sockets';
import { startSmtpServer } from '../support/smtpServer';
import { testServer } from '../support/testServer';

function sendInParallel(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, sendRequest));
}

function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

test('delivers a working code over SMTP', async () => {
  const smtpServer = await startSmtpServer();
  const smtpMailer = createSmtpMailer(smtpServer.url, 'Zaure <no-reply@zaure.example>');
  vi.spyOn(testServer.fakes.mailer, 'send').mockImplementationOnce(smtpMailer.send);
  await signUpTenant({ identifier: 'smtp@zaure.example' });

  await requestResetCode('smtp@zaure.example');
  await runJobs();

  const [{ recipients, content }] = smtpServer.messages;
  const [, code] = /password is (\d{6})/.exec(content);
  expect(recipients).toEqual(['smtp@zaure.example']);
  expect((await requestPasswordReset('smtp@zaure.example', code)).status).toBe(200);
});

test('replaces the password', async () => {
  const user = await signUpTenant();

  await requestPasswordReset(user.identifier, await createResetCode(user), 'a new password');

  expect((await requestSignIn(user.identifier, 'a new password')).status).toBe(200);
  expect((await requestSignIn(user.identifier, user.password)).status).toBe(401);
});

test('replaces every session with a new one', async () => {
  const user = await signUpTenant();

  const response = await requestPasswordReset(user.identifier, await createResetCode(user));

  expect(await getProfileStatus(user.session)).toBe(401);
  expect(await getProfileStatus(response.body)).toBe(200);
});

test('closes the sockets of the revoked sessions', async () => {
  const user = await signUpTenant();
  const disconnection = waitForEvent(await connectSocket(user), 'disconnect');

  await requestPasswordReset(user.identifier, await createResetCode(user));

  expect(await disconnection).toBe('io server disconnect');
});

test('responds to a code request for an unknown account as for a known one', async () => {
  const user = await signUpTenant();

  const knownResponse = await requestResetCode(user.identifier);
  const unknownResponse = await requestResetCode('unknown@example.com');
  await runJobs();

  expect([knownResponse.status, unknownResponse.status]).toEqual([202, 202]);
  expect(unknownResponse.body).toEqual(knownResponse.body);
  expect(await listEmails('unknown@example.com')).toEqual([]);
});

test('responds to a reset for an unknown account as for a wrong code', async () => {
  const user = await signUpTenant();
  const wrongCode = createWrongCode(await createResetCode(user));

  const knownResponse = await requestPasswordReset(user.identifier, wrongCode);
  const unknownResponse = await requestPasswordReset('unknown@example.com', wrongCode);

  expect([knownResponse.status, unknownResponse.status]).toEqual([400, 400]);
  expect(unknownResponse.body).toEqual(knownResponse.body);
});

test('emails the code when the request names the phone number', async () => {
  const user = await signUpTenant();
  await user.put('/me/phone', { identifier: '+2348031230001', password: user.password });
  await runJobs();

  await requestResetCode('0803 123 0001');

  const code = await getLatestResetCode(user.email);
  expect((await requestPasswordReset('0803 123 0001', code)).status).toBe(200);
});

test('accepts a code typed with spaces', async () => {
  const user = await signUpTenant();
  const code = await createResetCode(user);

  const response = await requestPasswordReset(
    user.identifier,
    ` ${code.slice(0, 3)} ${code.slice(3)} `
  );

  expect(response.status).toBe(200);
});

test('accepts a code once among concurrent requests', async () => {
  const user = await signUpTenant();
  const code = await createResetCode(user);

  const responses = await sendInParallel(3, () => requestPasswordReset(user.identifier, code));

  expect(responses.map((response) => response.status).sort()).toEqual([200, 400, 400]);
});

test.each([
  ['2027-02-01T08:14:59Z', 200],
  ['2027-02-01T08:15:00Z', 400],
])('responds to a code from 08:00 at %s with %i', async (now, expectedStatus) => {
  const user = await signUpTenant();
  const code = await createResetCode(user);
  await setClock(now);

  const response = await requestPasswordReset(user.identifier, code);

  expect(response.status).toBe(expectedStatus);
});

test.each([
  [4, 200],
  [5, 400],
])(
  'responds to the correct code after %i failures with %i',
  async (attemptCount, expectedStatus) => {
    const user = await signUpTenant();
    const code = await createResetCode(user);
    await sendInParallel(attemptCount, () =>
      requestPasswordReset(user.identifier, createWrongCode(code))
    );

    const response = await requestPasswordReset(user.identifier, code);

    expect(response.status).toBe(expectedStatus);
  }
);

test('refuses a sixth code in a day', async () => {
  const user = await signUpTenant();
  await sendInParallel(5, () => requestResetCode(user.identifier));

  const response = await requestResetCode(user.identifier);

  expect(response.status).toBe(429);
  expect(response.body.message).toContain('5 codes a day');
});

test('refuses a sixth code for an unknown account as for a known one', async () => {
  await sendInParallel(5, () => requestResetCode('unregistered@example.com'));

  const response = await requestResetCode('unregistered@example.com');

  expect(response.status).toBe(429);
  expect(response.body.message).toContain('5 codes a day');
});

test('refuses a code that was sent to a replaced email address', async () => {
  const user = await signUpTenant();
  const code = await createResetCode(user);
  await user.put('/me/email', { identifier: 'replacement@example.com', password: user.password });

  const response = await requestPasswordReset('replacement@example.com', code);

  expect(response.status).toBe(400);
});

test('clears the count of failed sign-ins', async () => {
  const user = await signUpTenant();
  await sendInParallel(10, () => requestSignIn(user.identifier, 'wrong password'));

  await requestPasswordReset(user.identifier, await createResetCode(user), 'a new password');

  expect((await requestSignIn(user.identifier, 'a new password')).status).toBe(200);
});

test('creates no session for a suspended account', async () => {
  const user = await signUpTenant();
  await suspendAccount(user);

  const response = await requestPasswordReset(user.identifier, await createResetCode(user));

  expect(response.body.code).toBe('account_suspended');
});
