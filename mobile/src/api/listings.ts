import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Listing } from '@zaure/domain/listings';
import { getServerUrl, sendRequest } from './httpClient';

export function useListingQuery(listingId: string): UseQueryResult<Listing> {
  return useQuery({
    queryKey: ['listings', listingId],
    queryFn: ({ signal }) => sendRequest<Listing>('GET', `/listings/${listingId}`, { signal }),
    meta: { persist: true },
  });
}

/** The server's public page for a listing, which has a link preview and opens the app. */
export function getListingShareUrl(listingId: string): string {
  return `${getServerUrl()}/listings/${listingId}`;
}
