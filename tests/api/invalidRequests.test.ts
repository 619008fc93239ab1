import { expect, test } from 'vitest';
import { sendApiRequest, signedOutClient } from '../support/apiClient';

test.each([
  ['malformed JSON', '{"identifier":'],
  ['an array', '[]'],
  ['a NUL character', '{"displayName":"a\\u0000","identifier":"a@b.ng","password":"12345678"}'],
  ['an overridden toString', '{"identifier":{"toString":1}}'],
  ['deep nesting', `{"identifier":${'['.repeat(10_000)}${']'.repeat(10_000)}}`],
])('responds to a body of %s with 400', async (_name, body) => {
  const response = await sendApiRequest((agent) =>
    agent.post('/auth/sign-up').type('json').send(body)
  );

  expect(response.status).toBe(400);
  expect(response.body.code).toBe('invalid_input');
});

test('names the limit when a body exceeds 100 kB', async () => {
  const response = await signedOutClient.post('/auth/sign-up', {
    displayName: 'a'.repeat(110_000),
  });

  expect(response.status).toBe(413);
  expect(response.body.message).toContain('100 kB');
});

test('responds to an unknown path with a JSON 404', async () => {
  const response = await signedOutClient.get('/unknown');

  expect(response.status).toBe(404);
  expect(response.body.code).toBe('not_found');
});
