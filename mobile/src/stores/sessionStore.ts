import type { Session, SessionTokens, User } from '@zaure/domain/accounts';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

let tokenStorage: StateStorage | undefined;

// The store exists before the entry point supplies the device's storage to restoreSession.
const deferredStorage: StateStorage = {
  getItem: (key) => tokenStorage?.getItem(key) ?? null,
  setItem: (key, value) => tokenStorage?.setItem(key, value),
  removeItem: (key) => tokenStorage?.removeItem(key),
};

const useSessionStore = create(
  persist<{ session: Session | null }>(() => ({ session: null }), {
    name: 'session',
    storage: createJSONStorage(() => deferredStorage),
    skipHydration: true,
  })
);

export async function restoreSession(storage: StateStorage): Promise<void> {
  tokenStorage = storage;
  await useSessionStore.persist.rehydrate();
}

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function setSession(session: Session | null): void {
  useSessionStore.setState({ session });
}

/** Does nothing while signed out. */
export function updateSession(changes: SessionTokens | { user: User }): void {
  const session = getSession();
  if (session) setSession({ ...session, ...changes });
}

export function useCurrentUser(): User | undefined {
  return useSessionStore((state) => state.session?.user);
}

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.session !== null);
}

/** Calls `listener` on sign-in and on sign-out. Returns the function that unsubscribes. */
export function subscribeToUserChange(listener: () => void): () => void {
  return useSessionStore.subscribe((state, previousState) => {
    if (state.session?.user.id !== previousState.session?.user.id) listener();
  });
}

/** A store that holds a user's data clears it through this. */
export function subscribeToSignOut(listener: () => void): () => void {
  return subscribeToUserChange(() => {
    if (!getSession()) listener();
  });
}
