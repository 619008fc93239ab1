import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@zaure/domain/pagination';
import { sendRequest } from './httpClient';

export type PagedQuery<PageBody> = UseInfiniteQueryResult<InfiniteData<PageBody>>;

interface PagedQueryOptions {
  queryKey: QueryKey;
  url: string;
  params?: object;
  meta?: QueryMeta;
  enabled?: boolean;
  refetchInterval?: number;
}

/** Reads a `{ items, nextCursor }` list page by page. */
export function usePagedQuery<PageBody extends Page<unknown>>({
  url,
  params,
  ...options
}: PagedQueryOptions): PagedQuery<PageBody> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) =>
      sendRequest<PageBody>('GET', url, {
        params: { ...params, cursor: pageParam || undefined },
        signal,
      }),
    initialPageParam: '',
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });
}

/** The items of every loaded page. Empty while `data` is undefined. */
export function listLoadedItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
