import { useEffect } from 'react';
import type { StateStorage } from 'zustand/middleware';
import { useDevice } from '../lib/device';
import { useIsOnline } from '../stores/connectionStore';
import { getSession, setSession, useCurrentUser } from '../stores/sessionStore';
import { sendRequest } from './httpClient';

// One entry is enough: the next sign-in needs a connection, which sends the entry first.
const STORAGE_KEY = 'unrevokedRefreshToken';

/** Ends the session on the phone, offline too. useSessionRevocation then ends it on the server. */
export async function signOut(tokenStorage: StateStorage): Promise<void> {
  const session = getSession();
  if (!session) return;
  try {
    await tokenStorage.setItem(STORAGE_KEY, session.refreshToken);
  } finally {
    setSession(null);
  }
}

async function revokeStoredSession(tokenStorage: StateStorage): Promise<void> {
  const refreshToken = await tokenStorage.getItem(STORAGE_KEY);
  if (!refreshToken) return;
  await sendRequest('POST', '/auth/sign-out', { data: { refreshToken } });
  await tokenStorage.removeItem(STORAGE_KEY);
}

/** Revokes a signed-out session and its push token. Runs on launch, reconnection and user change. */
export function useSessionRevocation(): void {
  const { tokenStorage } = useDevice();
  const isOnline = useIsOnline();
  const userId = useCurrentUser()?.id;

  useEffect(() => {
    // After a failure the token stays stored for the next run.
    if (isOnline) void Promise.allSettled([revokeStoredSession(tokenStorage)]);
  }, [tokenStorage, isOnline, userId]);
}
