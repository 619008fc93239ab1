import {
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@zaure/domain/pagination';
import type {
  RentalDemand,
  RentalRequest,
  RentalRequestInput,
  RentalResponse,
  RentalResponseInput,
} from '@zaure/domain/rentalRequests';
import { useIsSignedIn } from '../stores/sessionStore';
import { invalidateInbox } from './conversations';
import { sendRequest } from './httpClient';
import { listLoadedItems, usePagedQuery, type PagedQuery } from './pagination';
import { invalidateResources, queryClient } from './queryClient';

const LIST_KEY = ['rentalRequests', 'list'];

function getRentalRequestQueryKey(rentalRequestId: string): QueryKey {
  return ['rentalRequests', 'detail', rentalRequestId];
}

function findListedRequest(rentalRequestId: string): RentalRequest | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<RentalRequest>>>({ queryKey: LIST_KEY, type: 'active' })
    .flatMap(([, list]) => listLoadedItems(list))
    .find(({ id }) => id === rentalRequestId);
}

function cacheRentalRequest(rentalRequest: RentalRequest): void {
  queryClient.setQueryData(getRentalRequestQueryKey(rentalRequest.id), rentalRequest);
  void invalidateResources('rentalRequests');
}

/** Without locationId, the open requests of every area. */
export function useOpenRentalRequestsQuery(locationId?: number): PagedQuery<Page<RentalRequest>> {
  return usePagedQuery({
    queryKey: [...LIST_KEY, 'open', locationId],
    url: '/rental-requests',
    params: { locationId },
    meta: { persist: true },
  });
}

export function useTenantRentalRequestsQuery(): PagedQuery<Page<RentalRequest>> {
  return usePagedQuery({
    queryKey: [...LIST_KEY, 'tenant'],
    url: '/me/rental-requests',
    enabled: useIsSignedIn(),
    meta: { persist: true },
  });
}

export function useRentalDemandQuery(): UseQueryResult<RentalDemand> {
  return useQuery({
    queryKey: ['rentalRequests', 'demand'],
    queryFn: ({ signal }) => sendRequest<RentalDemand>('GET', '/owner/rental-demand', { signal }),
    meta: { persist: true, isSilent: true },
  });
}

/** Starts with the item of a mounted list, so every listed request also opens offline. */
export function useRentalRequestQuery(rentalRequestId: string): UseQueryResult<RentalRequest> {
  return useQuery({
    queryKey: getRentalRequestQueryKey(rentalRequestId),
    queryFn: ({ signal }) =>
      sendRequest<RentalRequest>('GET', `/rental-requests/${rentalRequestId}`, { signal }),
    initialData: () => findListedRequest(rentalRequestId),
    initialDataUpdatedAt: 0,
    meta: { persist: true },
  });
}

export function useRentalResponsesQuery(rentalRequestId: string): PagedQuery<Page<RentalResponse>> {
  return usePagedQuery({
    queryKey: ['rentalRequests', 'responses', rentalRequestId],
    url: `/rental-requests/${rentalRequestId}/responses`,
    meta: { persist: true },
  });
}

export function useCreateRentalRequestMutation(): UseMutationResult<
  RentalRequest,
  Error,
  RentalRequestInput
> {
  return useMutation({
    mutationFn: (input) => sendRequest<RentalRequest>('POST', '/rental-requests', { data: input }),
    onSuccess: cacheRentalRequest,
  });
}

export function useCloseRentalRequestMutation(
  rentalRequestId: string
): UseMutationResult<RentalRequest, Error, void> {
  return useMutation({
    mutationFn: () =>
      sendRequest<RentalRequest>('POST', `/rental-requests/${rentalRequestId}/close`),
    onSuccess: cacheRentalRequest,
  });
}

export function useCreateRentalResponseMutation(
  rentalRequestId: string
): UseMutationResult<RentalResponse, Error, RentalResponseInput> {
  return useMutation({
    mutationFn: (input) =>
      sendRequest<RentalResponse>('POST', `/rental-requests/${rentalRequestId}/responses`, {
        data: input,
      }),
    // A refusal can mean that the request has closed, or that an earlier attempt succeeded.
    onSettled() {
      void invalidateResources('rentalRequests');
      invalidateInbox();
    },
  });
}
