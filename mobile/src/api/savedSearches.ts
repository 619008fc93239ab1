import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Page } from '@zaure/domain/pagination';
import type { SavedSearch, SavedSearchInput, SavedSearchUpdate } from '@zaure/domain/savedSearches';
import { showErrorToast } from '../lib/toasts';
import { useIsSignedIn } from '../stores/sessionStore';
import { sendRequest } from './httpClient';
import { usePagedQuery, type PagedQuery } from './pagination';
import { invalidateResources } from './queryClient';

export function useSavedSearchesQuery(): PagedQuery<Page<SavedSearch>> {
  return usePagedQuery({
    queryKey: ['savedSearches'],
    url: '/saved-searches',
    enabled: useIsSignedIn(),
    meta: { persist: true },
  });
}

export function useSaveSearchMutation(): UseMutationResult<SavedSearch, Error, SavedSearchInput> {
  return useMutation({
    mutationFn: (input) => sendRequest<SavedSearch>('POST', '/saved-searches', { data: input }),
    onSuccess: () => invalidateResources('savedSearches'),
    onError: (error) => showErrorToast(error),
  });
}

export function useUpdateSavedSearchMutation(
  savedSearchId: string
): UseMutationResult<void, Error, SavedSearchUpdate> {
  return useMutation({
    mutationFn: (update) =>
      sendRequest('PATCH', `/saved-searches/${savedSearchId}`, { data: update }),
    onSuccess: () => invalidateResources('savedSearches'),
    onError: (error) => showErrorToast(error),
  });
}

/** Takes the id of the saved search. */
export function useDeleteSavedSearchMutation(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (savedSearchId) => sendRequest('DELETE', `/saved-searches/${savedSearchId}`),
    onSuccess: () => invalidateResources('savedSearches'),
  });
}
