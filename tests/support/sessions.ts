import { createTokenClient, signedOutClient } from './apiClient';

export function requestSignIn(identifier: string, password: string) {
  return signedOutClient.post('/auth/sign-in', { identifier, password });
}

export function requestSignOut({ refreshToken }) {
  return signedOutClient.post('/auth/sign-out', { refreshToken });
}

/** 200 while the session is valid, and 401 once it is revoked. */
export async function getProfileStatus({ accessToken }) {
  const response = await createTokenClient(accessToken).get('/me');
  return response.status;
}
