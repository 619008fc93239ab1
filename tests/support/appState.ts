import type { TestUser } from './accounts';

export interface LaunchOptions {
  user?: TestUser;
  mode?: 'tenant' | 'owner' | 'admin';
  /** The link that opens the app, without the scheme: "listings/<id>". */
  path?: string;
  isFirstLaunch?: boolean;
}

/** Returns the values that the app would have stored before this launch. */
export function createStoredState({ user, mode = 'tenant', isFirstLaunch = false }: LaunchOptions) {
  return {
    session: JSON.stringify({ state: { session: user?.session ?? null }, version: 0 }),
    preferences: JSON.stringify({
      state: { mode, hasSeenIntroduction: !isFirstLaunch },
      version: 0,
    }),
  };
}
