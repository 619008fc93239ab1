import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { BlockedUser } from '@zaure/domain/moderation';
import type { Page } from '@zaure/domain/pagination';
import { sendRequest } from './httpClient';
import { usePagedQuery, type PagedQuery } from './pagination';
import { invalidateResources } from './queryClient';

export function useBlockedUsersQuery(): PagedQuery<Page<BlockedUser>> {
  return usePagedQuery({ queryKey: ['blockedUsers'], url: '/blocked-users' });
}

export function useUserBlockMutation(
  userId: string,
  action: 'block' | 'unblock'
): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () =>
      sendRequest(action === 'block' ? 'PUT' : 'DELETE', `/blocked-users/${userId}`),
    onSuccess: () =>
      invalidateResources('blockedUsers', 'conversations', 'rentalRequests', 'inspections'),
  });
}
