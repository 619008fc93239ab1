import {
  useMutation,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ListingInput, OwnerListing, OwnerListingSummary } from '@zaure/domain/listingDrafts';
import type { ListingStatus } from '@zaure/domain/listings';
import type { Page } from '@zaure/domain/pagination';
import { discardListingEdits } from '../stores/listingEditsStore';
import { removeUploads } from '../stores/photoUploadsStore';
import { sendRequest } from './httpClient';
import { listLoadedItems, usePagedQuery, type PagedQuery } from './pagination';
import { invalidateResources, queryClient } from './queryClient';

interface ListingUpdate {
  listingId: string;
  input: ListingInput;
}

interface ListingSubmission {
  listingId: string;
  hasNoExtraFees: boolean;
}

interface ListingDuplication {
  listingId: string;
  shouldCopyPhotos: boolean;
}

export function getOwnerListingQueryKey(listingId: string | undefined): QueryKey {
  return ['ownerListings', 'detail', listingId];
}

/** Refetches everything that shows a listing's content or status. */
export function invalidateListings(): Promise<void> {
  return invalidateResources(
    'ownerListings',
    'listings',
    'dashboard',
    'verification',
    'search',
    'home'
  );
}

function cacheListing(listing: OwnerListing): void {
  queryClient.setQueryData(getOwnerListingQueryKey(listing.id), listing);
  void invalidateListings();
}

export function useOwnerListingsQuery(
  status?: ListingStatus
): PagedQuery<Page<OwnerListingSummary>> {
  return usePagedQuery({
    queryKey: ['ownerListings', 'list', status],
    url: '/owner/listings',
    params: { status },
    meta: { persist: true },
  });
}

/** The loaded listings of `query`, without the drafts. */
export function listSubmittedListings(
  query: PagedQuery<Page<OwnerListingSummary>>
): OwnerListingSummary[] {
  return listLoadedItems(query.data).filter(({ status }) => status !== 'draft');
}

/** The query is disabled while listingId is undefined. */
export function useOwnerListingQuery(listingId: string | undefined): UseQueryResult<OwnerListing> {
  return useQuery({
    queryKey: getOwnerListingQueryKey(listingId),
    queryFn: ({ signal }) =>
      sendRequest<OwnerListing>('GET', `/owner/listings/${listingId}`, { signal }),
    enabled: listingId !== undefined,
    meta: { persist: true },
  });
}

export function useCreateListingMutation(): UseMutationResult<OwnerListing, Error, ListingInput> {
  return useMutation({
    mutationFn: (input) => sendRequest<OwnerListing>('POST', '/listings', { data: input }),
    onSuccess(listing) {
      cacheListing(listing);
      // The first listing adds the owner role.
      void invalidateResources('me');
    },
  });
}

export function useUpdateListingMutation(): UseMutationResult<OwnerListing, Error, ListingUpdate> {
  return useMutation({
    // Updates run in order, so an autosave cannot overwrite a later save.
    scope: { id: 'listingUpdate' },
    mutationFn: ({ listingId, input }) =>
      sendRequest<OwnerListing>('PATCH', `/listings/${listingId}`, { data: input }),
    onSuccess: cacheListing,
  });
}

export function useSubmitListingMutation(): UseMutationResult<
  OwnerListing,
  Error,
  ListingSubmission
> {
  return useMutation({
    mutationFn: ({ listingId, ...data }) =>
      sendRequest<OwnerListing>('POST', `/listings/${listingId}/submit`, { data }),
    onSuccess: cacheListing,
  });
}

/** Resolves with the new draft. */
export function useDuplicateListingMutation(): UseMutationResult<
  OwnerListing,
  Error,
  ListingDuplication
> {
  return useMutation({
    mutationFn: ({ listingId, ...data }) =>
      sendRequest<OwnerListing>('POST', `/listings/${listingId}/duplicate`, { data }),
    onSuccess: cacheListing,
  });
}

/** The mutation's variable is the listing id. */
export function useListingActionMutation(
  action: 'pause' | 'resume'
): UseMutationResult<OwnerListing, Error, string> {
  return useMutation({
    mutationFn: (listingId) =>
      sendRequest<OwnerListing>('POST', `/listings/${listingId}/${action}`),
    onSuccess: cacheListing,
  });
}

export function useDeleteDraftMutation(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (listingId) => sendRequest('DELETE', `/listings/${listingId}`),
    onSuccess(_body, listingId) {
      discardListingEdits(listingId);
      removeUploads((upload) => upload.listingId === listingId);
      queryClient.removeQueries({ queryKey: getOwnerListingQueryKey(listingId) });
      void invalidateListings();
    },
  });
}
