import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Location } from '@zaure/domain/locations';
import type { Page } from '@zaure/domain/pagination';
import { sendRequest } from './httpClient';

/** Keeps the suggestions for the previous text on screen while the next ones load. */
export function useLocationSuggestionsQuery(query: string): UseQueryResult<Location[]> {
  return useQuery({
    queryKey: ['locations', query],
    queryFn: ({ signal }) =>
      sendRequest<Page<Location>>('GET', '/locations', { params: { query }, signal }),
    select: (page) => page.items,
    placeholderData: keepPreviousData,
    staleTime: 60_000,
    gcTime: 60_000,
  });
}
