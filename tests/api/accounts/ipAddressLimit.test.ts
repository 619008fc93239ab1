import { beforeAll, expect, test } from 'vitest';
import { signedOutClient } from '../../support/apiClient';

// Every request comes from one address, so no other test can share this file's server.
beforeAll(async () => {
  await Promise.all(Array.from({ length: 300 }, () => signedOutClient.post('/auth/sign-in')));
});

test.each(['/auth/sign-in', '/auth/sign-up', '/auth/reset-code', '/auth/reset-password'])(
  'refuses %s after 300 sign-ins from one IP address',
  async (path) => {
    const response = await signedOutClient.post(path);

    expect(response.status).toBe(429);
  }
);
