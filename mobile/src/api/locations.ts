import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@zaure/domain/pagination';
import type { LocationSuggestion } from '@zaure/domain/search';
import { sendRequest } from './httpClient';

/** Keeps the suggestions for the previous text on screen while the next ones load. */
export function useLocationSuggestionsQuery(query: string): UseQueryResult<LocationSuggestion[]> {
  return useQuery({
    queryKey: ['locations', query],
    queryFn: ({ signal }) =>
      sendRequest<Page<LocationSuggestion>>('GET', '/locations', { params: { query }, signal }),
    select: (page) => page.items,
    placeholderData: keepPreviousData,
    staleTime: 60_000,
    gcTime: 60_000,
  });
}
