import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { User } from '@zaure/domain/accounts';
import type { Page } from '@zaure/domain/pagination';
import {
  DATA_EXPORT_FILE_NAME,
  type DeletionRequest,
  type ErasureImpact,
} from '@zaure/domain/privacy';
import type { RemoteFile } from './files';
import { sendRequest } from './httpClient';
import { invalidateListings } from './ownerListings';
import { usePagedQuery, type PagedQuery } from './pagination';
import { cacheProfile } from './profile';
import { queryClient } from './queryClient';

export const DATA_EXPORT_FILE: RemoteFile = {
  url: '/me/data-export',
  name: DATA_EXPORT_FILE_NAME,
  mimeType: 'application/json',
};

export function useErasureImpactQuery(): UseQueryResult<ErasureImpact> {
  return useQuery({
    queryKey: ['me', 'erasureImpact'],
    queryFn: ({ signal }) => sendRequest<ErasureImpact>('GET', '/me/erasure-impact', { signal }),
  });
}

export function useDeletionRequestMutation(
  action: 'request' | 'withdraw'
): UseMutationResult<User, Error, void> {
  return useMutation({
    mutationFn: () =>
      sendRequest<User>(action === 'request' ? 'POST' : 'DELETE', '/me/deletion-request'),
    async onSuccess(user) {
      await cacheProfile(user);
      void invalidateListings();
    },
  });
}

// The queue holds other users' contact details, so it is not persisted.
export function useDeletionQueueQuery(): PagedQuery<Page<DeletionRequest>> {
  return usePagedQuery({ queryKey: ['deletionRequests'], url: '/admin/deletion-requests' });
}

export function useEraseUserMutation(userId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => sendRequest('POST', `/admin/deletion-requests/${userId}/erase`),
    // Any query can hold the user's name. A 404 means that the request was withdrawn.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
