import { TEST_LOGINS, TEST_PASSWORD, type LoginName } from '@zaure/dev/seed/testLogins';
import type { Session, SignInInput } from '@zaure/domain/accounts';
import { randomUUID } from 'node:crypto';
import {
  createApiClient,
  getServerId,
  getSuccessBody,
  sendApiRequest,
  signedOutClient,
} from './apiClient';

export type TestUser = ReturnType<typeof createTestUser>;

/** A user with an API client that signs in again when a test moves the clock past its token. */
function createTestUser(session: Session, credentials: SignInInput) {
  let pendingRenewal: Promise<void> | undefined;

  async function renewSession() {
    Object.assign(
      session,
      await getSuccessBody(signedOutClient.post('/auth/sign-in', credentials))
    );
    pendingRenewal = undefined;
  }

  const client = createApiClient(async (buildRequest) => {
    const response = await sendApiRequest(buildRequest, session.accessToken);
    if (response.body.code !== 'token_expired') return response;
    await (pendingRenewal ??= renewSession());
    return sendApiRequest(buildRequest, session.accessToken);
  });
  return { ...session.user, ...credentials, ...client, session };
}

export async function signUpTenant(overrides = {}) {
  const input = {
    displayName: 'Amaka Obi',
    identifier: `${randomUUID()}@example.com`,
    password: randomUUID(),
    ...overrides,
  };
  return createTestUser(await getSuccessBody(signedOutClient.post('/auth/sign-up', input)), input);
}

/** The account gains the owner role with its first listing. */
export function signUpOwner(overrides = {}) {
  return signUpTenant({ displayName: 'Tunde Bakare', ...overrides });
}

export async function signInSeedUser(loginName: LoginName) {
  const input = { identifier: TEST_LOGINS[loginName].identifier, password: TEST_PASSWORD };
  return createTestUser(await getSuccessBody(signedOutClient.post('/auth/sign-in', input)), input);
}

let cachedAdmin: { serverId: number; user: Promise<TestUser> } | undefined;

/** Signs in once per server. */
export function getAdmin() {
  if (cachedAdmin?.serverId !== getServerId()) {
    cachedAdmin = { serverId: getServerId(), user: signInSeedUser('admin') };
  }
  return cachedAdmin.user;
}
