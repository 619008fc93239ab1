import { expect, test } from 'vitest';
import { signUpTenant } from '../../support/accounts';
import { createTokenClient } from '../../support/apiClient';
import { requestSignIn, requestSignOut } from '../../support/sessions';
import { testServer } from '../support/testServer';

function registerToken(client, token) {
  return client.post('/me/push-tokens', { token });
}

async function listTokens(user) {
  const rows = await testServer.context.database
    .selectFrom('pushTokens')
    .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
    .select('token')
    .where('userId', '=', user.id)
    .execute();
  return rows.map((row) => row.token);
}

test('replaces the token of a session', async () => {
  const user = await signUpTenant();
  await registerToken(user, 'previous-token');

  await registerToken(user, 'next-token');

  expect(await listTokens(user)).toEqual(['next-token']);
});

test('moves a token to the user who registered it last', async () => {
  const [firstUser, secondUser] = [await signUpTenant(), await signUpTenant()];
  await registerToken(firstUser, 'shared-token');

  await registerToken(secondUser, 'shared-token');

  expect(await listTokens(firstUser)).toEqual([]);
  expect(await listTokens(secondUser)).toEqual(['shared-token']);
});

test('removes only the token of the device that signs out', async () => {
  const user = await signUpTenant();
  const { body: tabletSession } = await requestSignIn(user.identifier, user.password);
  await registerToken(user, 'phone-token');
  await registerToken(createTokenClient(tabletSession.accessToken), 'tablet-token');

  await requestSignOut(user.session);

  expect(await listTokens(user)).toEqual(['tablet-token']);
});

test('accepts concurrent registrations of one token', async () => {
  const user = await signUpTenant();

  const responses = await Promise.all(
    [user, user, user].map((client) => registerToken(client, 'parallel-token'))
  );

  expect(responses.map((response) => response.status)).toEqual([204, 204, 204]);
});

test('names the limit for an oversized token', async () => {
  const user = await signUpTenant();

  const response = await registerToken(user, 'a'.repeat(513));

  expect(response.body.message).toBe('Use at most 512 characters for the push token.');
});
