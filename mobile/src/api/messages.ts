import type { Message, ReadReceipt } from '@zaure/domain/messages';
import type { Page } from '@zaure/domain/pagination';
import { useEffect } from 'react';
import { getSession } from '../stores/sessionStore';
import { CHAT_REFETCH_INTERVAL_MS, invalidateInbox, useInboxQuery } from './conversations';
import { sendRequest } from './httpClient';
import {
  cacheMessage,
  cacheReadReceipt,
  evictOlderMessages,
  getMessagesQueryKey,
} from './messageCache';
import { usePagedQuery, type PagedQuery } from './pagination';
import { invalidateResources } from './queryClient';
import { useConnectedSocket } from './socket';

const MESSAGE_PAGE_SIZE = 50;

/** Newest first. */
export function useMessagesQuery(conversationId: string): PagedQuery<Page<Message>> {
  useEffect(() => () => evictOlderMessages(conversationId), [conversationId]);

  return usePagedQuery({
    queryKey: getMessagesQueryKey(conversationId),
    url: `/conversations/${conversationId}/messages`,
    params: { limit: MESSAGE_PAGE_SIZE },
    refetchInterval: CHAT_REFETCH_INTERVAL_MS,
    meta: { persist: true, isSilent: true },
  });
}

function handleMessage(message: Message): void {
  cacheMessage(message);
  invalidateInbox();
}

function handleReadReceipt(receipt: ReadReceipt): void {
  cacheReadReceipt(receipt);
  invalidateInbox();
  // Reading a conversation also marks its notifications as read.
  if (receipt.readerId === getSession()?.user.id) void invalidateResources('notifications');
}

export async function sendReadReceipt(
  conversationId: string,
  sequenceNumber: number
): Promise<void> {
  const url = `/conversations/${conversationId}/read`;
  handleReadReceipt(await sendRequest<ReadReceipt>('POST', url, { data: { sequenceNumber } }));
}

/** Keeps the inbox, its unread count and every cached chat current. */
export function useMessageSubscription(): void {
  const socket = useConnectedSocket();
  // Keeps the inbox in the offline cache even when its tab is never opened.
  useInboxQuery();

  useEffect(() => {
    if (!socket) return;
    socket.on('message:created', handleMessage);
    socket.on('conversation:read', handleReadReceipt);
    // The refetch covers the events between the last response and this connection.
    void invalidateResources('conversations');

    return () => {
      socket.off('message:created', handleMessage);
      socket.off('conversation:read', handleReadReceipt);
    };
  }, [socket]);
}
