import type { DehydratedState } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type StoredQuery = DehydratedState['queries'][number];

// Android cannot read back an async storage value above 2 MB.
const MAX_PERSISTED_LENGTH = 1_000_000;
// Search results reach MAX_PERSISTED_LENGTH first, and must not evict a booking's address.
const PRIORITY_RESOURCE_NAMES: unknown[] = ['bookings', 'inspections', 'wishlist'];

function getPriority({ queryKey }: StoredQuery): number {
  return PRIORITY_RESOURCE_NAMES.includes(queryKey[0]) ? 1 : 0;
}

function compareQueries(first: StoredQuery, second: StoredQuery): number {
  return (
    getPriority(second) - getPriority(first) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** Keeps the queries that fit in MAX_PERSISTED_LENGTH, by priority and then newest first. */
export function serializeCache(client: PersistedClient): string {
  const queries: StoredQuery[] = [];
  let remainingLength = MAX_PERSISTED_LENGTH;

  for (const query of [...client.clientState.queries].sort(compareQueries)) {
    const queryLength = JSON.stringify(query).length;
    if (queryLength > remainingLength) continue;
    queries.push(query);
    remainingLength -= queryLength;
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
