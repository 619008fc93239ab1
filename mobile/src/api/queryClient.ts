import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, QueryCache, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { AppState } from 'react-native';
import { hasErrorCode } from '../lib/errors';
import { showErrorToast } from '../lib/toasts';
import { getSession, subscribeToUserChange } from '../stores/sessionStore';
import { serializeCache } from './cacheSerialization';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the query readable offline, after a restart too. */
      persist?: boolean;
      /** Suppresses the toast for a failed refresh, for polling and counters. */
      isSilent?: boolean;
    };
  }
}

const CACHE_MAX_AGE_MS = 21 * 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 5_000,
      gcTime: CACHE_MAX_AGE_MS,
      retry: (failureCount, error) => failureCount < 1 && hasErrorCode(error, 'unreachable'),
    },
    // The default mode would pause an offline payment and send it on reconnect.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
  queryCache: new QueryCache({
    onError(error, query) {
      if (query.state.data !== undefined && !query.meta?.isSilent) showErrorToast(error);
    },
  }),
});

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'queryCache',
  serialize: serializeCache,
});

function getPersistOptions(): PersistQueryClientOptions {
  return {
    queryClient,
    persister,
    maxAge: CACHE_MAX_AGE_MS,
    // A stored cache from another app version or another user is discarded.
    buster: `${Constants.expoConfig?.version}:${getSession()?.user.id}`,
    dehydrateOptions: {
      // The default would drop a query after one failed refresh.
      shouldDehydrateQuery: (query) =>
        query.meta?.persist === true && query.state.data !== undefined,
    },
  };
}

export function restoreQueryCache(): Promise<void> {
  return persistQueryClientRestore(getPersistOptions());
}

/** Persists the cache and ties it to the app state and the user. Returns the function that stops it. */
export function startQueryCache(): () => void {
  let stopPersisting = persistQueryClientSubscribe(getPersistOptions());

  const unsubscribeFromUser = subscribeToUserChange(() => {
    stopPersisting();
    stopPersisting = persistQueryClientSubscribe(getPersistOptions());
    if (getSession()) void queryClient.invalidateQueries();
    else queryClient.clear();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
  });

  return () => {
    stopPersisting();
    unsubscribeFromUser();
    appStateSubscription.remove();
  };
}

/** Refetches every query whose key starts with one of `resourceNames`. */
export async function invalidateResources(...resourceNames: string[]): Promise<void> {
  await Promise.all(
    resourceNames.map((name) => queryClient.invalidateQueries({ queryKey: [name] }))
  );
}
