import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { OwnerListing } from '@zaure/domain/listingDrafts';
import type { Page } from '@zaure/domain/pagination';
import type { ListingVerification, VerificationQueueItem } from '@zaure/domain/verification';
import { sendRequest } from './httpClient';
import { invalidateListings } from './ownerListings';
import { usePagedQuery, type PagedQuery } from './pagination';

interface DecisionInput {
  revision: number;
  /** Required for a rejection. */
  reason?: string;
}

// These queries hold other users' addresses and contact details, so they are not persisted.

export function useVerificationQueueQuery(): PagedQuery<Page<VerificationQueueItem>> {
  return usePagedQuery({ queryKey: ['verification', 'queue'], url: '/admin/listings' });
}

export function useVerificationQuery(listingId: string): UseQueryResult<ListingVerification> {
  return useQuery({
    queryKey: ['verification', 'detail', listingId],
    queryFn: ({ signal }) =>
      sendRequest<ListingVerification>('GET', `/admin/listings/${listingId}`, { signal }),
    // A cached revision would be reported as an edit during the check once it is refetched.
    gcTime: 0,
  });
}

export function useDecisionMutation(
  listingId: string,
  decision: 'verify' | 'reject'
): UseMutationResult<OwnerListing, Error, DecisionInput> {
  return useMutation({
    mutationFn: (data) =>
      sendRequest<OwnerListing>('POST', `/admin/listings/${listingId}/${decision}`, { data }),
    // A 409 means that the listing changed, so a failure also refetches it.
    onSettled: () => void invalidateListings(),
  });
}
