import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Coordinates } from '@zaure/domain/locations';
import {
  searchFiltersSchema,
  type HomeFeed,
  type SearchCount,
  type SearchPage,
} from '@zaure/domain/search';
import type { SearchMap } from '@zaure/domain/searchMap';
import { findLastKnownPosition } from '../lib/position';
import { toSearchFilters, type SearchCriteria } from '../lib/searchCriteria';
import { sendRequest } from './httpClient';
import { usePagedQuery, type PagedQuery } from './pagination';

export interface HomeContent extends HomeFeed {
  /** The position that `nearby` was requested for. */
  position: Coordinates | undefined;
}

export function useHomeQuery(): UseQueryResult<HomeContent> {
  return useQuery({
    // The key omits the position, so the stored feed stays readable after the phone has moved.
    queryKey: ['home'],
    async queryFn({ signal }) {
      const position = await findLastKnownPosition();
      const feed = await sendRequest<HomeFeed>('GET', '/home', { params: position, signal });
      return { ...feed, position };
    },
    meta: { persist: true },
  });
}

export function useSearchResultsQuery(search: SearchCriteria): PagedQuery<SearchPage> {
  const params = { ...toSearchFilters(search), sort: search.sort };
  return usePagedQuery({
    queryKey: ['search', 'results', params],
    url: '/listings',
    params,
    meta: { persist: true },
  });
}

/** Disabled while the filters are invalid, as they are when a maximum price is partly typed. */
export function useSearchCountQuery(search: SearchCriteria): UseQueryResult<SearchCount> {
  const params = toSearchFilters(search);
  return useQuery({
    queryKey: ['search', 'count', params],
    queryFn: ({ signal }) => sendRequest<SearchCount>('GET', '/search/count', { params, signal }),
    enabled: searchFiltersSchema.isValidSync(params),
    placeholderData: keepPreviousData,
    gcTime: 60_000,
    meta: { isSilent: true },
  });
}

/** Keeps the previous markers while the next ones load, so the map stays mounted. */
export function useSearchMapQuery(search: SearchCriteria): UseQueryResult<SearchMap> {
  const params = toSearchFilters(search);
  return useQuery({
    queryKey: ['search', 'map', params],
    queryFn: ({ signal }) => sendRequest<SearchMap>('GET', '/search/map', { params, signal }),
    placeholderData: keepPreviousData,
    meta: { persist: true },
  });
}
