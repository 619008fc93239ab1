import type { SessionTokens } from '@zaure/domain/accounts';
import type { ErrorBody } from '@zaure/domain/errors';
import { API_BASE_PATH, SERVER_TIME_HEADER } from '@zaure/domain/http';
import { create as createAxios, isAxiosError, type AxiosRequestConfig } from 'axios';
import { synchronizeClock } from '../lib/clock';
import { hasErrorCode, RequestError } from '../lib/errors';
import { showToast } from '../lib/toasts';
import { getSession, setSession, updateSession } from '../stores/sessionStore';
import { checkServerHealth } from './connection';

const UNREACHABLE_ERROR: ErrorBody = {
  code: 'unreachable',
  message: 'We could not reach Zaure. Check your connection and try again.',
};

// `indexes: null` repeats the key of an array parameter.
const axiosClient = createAxios({ timeout: 15_000, paramsSerializer: { indexes: null } });
let serverUrl = '';
let pendingRefresh: Promise<void> | undefined;

export function setServerUrl(url: string): void {
  serverUrl = url;
}

export function getServerUrl(): string {
  return serverUrl;
}

async function sendHttpRequest<Body>(
  config: AxiosRequestConfig,
  accessToken?: string
): Promise<Body> {
  try {
    const response = await axiosClient.request<Body>({
      ...config,
      baseURL: serverUrl + API_BASE_PATH,
      headers: { ...config.headers, Authorization: accessToken && `Bearer ${accessToken}` },
    });
    const serverTime: unknown = response.headers[SERVER_TIME_HEADER];
    if (typeof serverTime === 'string') synchronizeClock(serverTime);
    return response.data;
  } catch (error) {
    if (!isAxiosError<ErrorBody | undefined>(error) || config.signal?.aborted) throw error;
    if (error.response?.data?.code) {
      throw new RequestError(error.response.data, error.response.status);
    }
    void checkServerHealth();
    throw new RequestError(UNREACHABLE_ERROR);
  }
}

async function rotateTokens(refreshToken: string): Promise<void> {
  // The user can sign out, and another can sign in, while the request is in progress.
  const isSameSession = (): boolean => getSession()?.refreshToken === refreshToken;
  try {
    const tokens = await sendHttpRequest<SessionTokens>({
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken },
    });
    if (isSameSession()) updateSession(tokens);
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated') || !isSameSession()) throw error;
    setSession(null);
    showToast('info', 'You have been signed out. Sign in again to continue.');
  }
}

/** Replaces a rejected access token, or ends a revoked session. Parallel callers share one request. */
export async function refreshAccessToken(rejectedToken: string): Promise<void> {
  const session = getSession();
  if (session?.accessToken !== rejectedToken) return;
  pendingRefresh ??= rotateTokens(session.refreshToken).finally(() => {
    pendingRefresh = undefined;
  });
  await pendingRefresh;
}

/** Sends an API request as the current user and returns its body. Throws a RequestError. */
export async function sendRequest<Body = void>(
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  url: string,
  options: AxiosRequestConfig = {}
): Promise<Body> {
  const config = { ...options, method, url };
  const session = getSession();
  try {
    return await sendHttpRequest<Body>(config, session?.accessToken);
  } catch (error) {
    const isTokenRejected =
      hasErrorCode(error, 'token_expired') || hasErrorCode(error, 'unauthenticated');
    if (!session || !isTokenRejected) throw error;

    await refreshAccessToken(session.accessToken);
    const refreshedSession = getSession();
    const isSameUser = refreshedSession?.user.id === session.user.id;
    return sendHttpRequest<Body>(config, isSameUser ? refreshedSession.accessToken : undefined);
  }
}
