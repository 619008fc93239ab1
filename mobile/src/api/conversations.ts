import {
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Conversation, ConversationInput, UnreadMessageCount } from '@zaure/domain/messages';
import type { Page } from '@zaure/domain/pagination';
import { showErrorToast } from '../lib/toasts';
import { useIsSignedIn } from '../stores/sessionStore';
import { sendRequest } from './httpClient';
import { listLoadedItems, usePagedQuery, type PagedQuery } from './pagination';
import { queryClient } from './queryClient';

/** An open chat refetches at this interval, since a socket event can be lost. */
export const CHAT_REFETCH_INTERVAL_MS = 30_000;

const INBOX_KEY = ['conversations', 'inbox'];
const INBOX_LIST_KEY = [...INBOX_KEY, 'list'];

function getConversationQueryKey(conversationId: string): QueryKey {
  return ['conversations', 'detail', conversationId];
}

export function useInboxQuery(): PagedQuery<Page<Conversation>> {
  return usePagedQuery({
    queryKey: INBOX_LIST_KEY,
    url: '/conversations',
    enabled: useIsSignedIn(),
    meta: { persist: true },
  });
}

/** Zero while signed out. */
export function useUnreadMessageCount(): number {
  const { data, isEnabled } = useQuery({
    queryKey: [...INBOX_KEY, 'unreadCount'],
    queryFn: () => sendRequest<UnreadMessageCount>('GET', '/conversations/unread-count'),
    enabled: useIsSignedIn(),
    meta: { persist: true, isSilent: true },
  });
  return isEnabled && data ? data.unreadCount : 0;
}

/** Refetches the list of conversations and the unread count. */
export function invalidateInbox(): void {
  void queryClient.invalidateQueries({ queryKey: INBOX_KEY });
}

/** The conversations that were opened, then those of the inbox. One can be in both. */
export function listCachedConversations(): Conversation[] {
  const details = queryClient.getQueriesData<Conversation>({
    queryKey: ['conversations', 'detail'],
  });
  const inbox = queryClient.getQueryData<InfiniteData<Page<Conversation>>>(INBOX_LIST_KEY);
  return [...details.flatMap(([, conversation]) => conversation ?? []), ...listLoadedItems(inbox)];
}

export function findCachedConversation(conversationId: string): Conversation | undefined {
  return listCachedConversations().find(({ id }) => id === conversationId);
}

export function useConversationQuery(conversationId: string): UseQueryResult<Conversation> {
  return useQuery({
    queryKey: getConversationQueryKey(conversationId),
    queryFn: ({ signal }) =>
      sendRequest<Conversation>('GET', `/conversations/${conversationId}`, { signal }),
    initialData: () => findCachedConversation(conversationId),
    initialDataUpdatedAt: () => queryClient.getQueryState(INBOX_LIST_KEY)?.dataUpdatedAt,
    refetchInterval: CHAT_REFETCH_INTERVAL_MS,
    meta: { persist: true, isSilent: true },
  });
}

export function useStartConversationMutation(): UseMutationResult<
  Conversation,
  Error,
  ConversationInput
> {
  return useMutation({
    mutationFn: (input) => sendRequest<Conversation>('POST', '/conversations', { data: input }),
    onSuccess: (conversation) =>
      queryClient.setQueryData(getConversationQueryKey(conversation.id), conversation),
    onError: (error) => showErrorToast(error),
  });
}
