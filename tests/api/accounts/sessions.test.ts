import { expect, test } from 'vitest';
import { signUpTenant } from '../../support/accounts';
import { signedOutClient } from '../../support/apiClient';
import { setClock } from '../../support/control';
import { getProfileStatus, requestSignOut } from '../../support/sessions';
import { connectSocket, waitForEvent } from '../../support/sockets';

function requestRefresh({ refreshToken }) {
  return signedOutClient.post('/auth/refresh', { refreshToken });
}

test.each([
  ['2027-02-01T08:14:59Z', 200],
  ['2027-02-01T08:15:00Z', 401],
])('responds to an access token from 08:00 at %s with %i', async (now, expectedStatus) => {
  const { session } = await signUpTenant();

  await setClock(now);

  expect(await getProfileStatus(session)).toBe(expectedStatus);
});

test('exchanges a refresh token for a working access token', async () => {
  const { session } = await signUpTenant();
  await setClock('2027-02-10T08:00:00Z');

  const response = await requestRefresh(session);

  expect(await getProfileStatus(response.body)).toBe(200);
});

test('accepts a used refresh token for 30 seconds', async () => {
  const { session } = await signUpTenant();
  await requestRefresh(session);
  await setClock('2027-02-01T08:00:30Z');

  const response = await requestRefresh(session);

  expect(response.status).toBe(200);
});

test('counts the 30 seconds from the first use of a refresh token', async () => {
  const { session } = await signUpTenant();
  await requestRefresh(session);
  await setClock('2027-02-01T08:00:20Z');
  await requestRefresh(session);
  await setClock('2027-02-01T08:00:40Z');

  const response = await requestRefresh(session);

  expect(response.status).toBe(401);
});

test.each([
  ['2027-07-31T07:59:59Z', 200],
  ['2027-07-31T08:00:00Z', 401],
])('responds to a refresh token from 1 February at %s with %i', async (now, expectedStatus) => {
  const { session } = await signUpTenant();
  await setClock(now);

  const response = await requestRefresh(session);

  expect(response.status).toBe(expectedStatus);
});

test('counts the 180 days of a session from its last refresh', async () => {
  const { session } = await signUpTenant();
  await setClock('2027-07-01T08:00:00Z');
  const { body: rotatedTokens } = await requestRefresh(session);
  await setClock('2027-12-01T08:00:00Z');

  const response = await requestRefresh(rotatedTokens);

  expect(response.status).toBe(200);
});

test('revokes the session when a refresh token is reused after 30 seconds', async () => {
  const { session } = await signUpTenant();
  const { body: rotatedTokens } = await requestRefresh(session);
  await setClock('2027-02-01T08:00:31Z');

  await requestRefresh(session);

  expect(await getProfileStatus(rotatedTokens)).toBe(401);
});

test('rejects the access token of a session that signed out', async () => {
  const { session } = await signUpTenant();

  await requestSignOut(session);

  expect(await getProfileStatus(session)).toBe(401);
});

test.each([
  ['auth.token', (token) => ({ auth: { token } })],
  ['the bearer header', (token) => ({ extraHeaders: { authorization: `Bearer ${token}` } })],
])('closes on sign-out a socket authenticated by %s', async (_name, getOptions) => {
  const { session } = await signUpTenant();
  const socket = await connectSocket(undefined, getOptions(session.accessToken));
  const disconnection = waitForEvent(socket, 'disconnect');

  await requestSignOut(session);

  expect(await disconnection).toBe('io server disconnect');
});

test('refuses a socket handshake with an invalid token', async () => {
  const connection = connectSocket(undefined, { auth: { token: 'invalid' } });

  await expect(connection).rejects.toMatchObject({ data: { code: 'unauthenticated' } });
});
