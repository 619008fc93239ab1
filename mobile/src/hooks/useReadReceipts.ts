import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import type { Message } from '@zaure/domain/messages';
import type { Page } from '@zaure/domain/pagination';
import { useEffect, useSyncExternalStore } from 'react';
import { sendReadReceipt } from '../api/messages';
import { listLoadedItems, type PagedQuery } from '../api/pagination';
import { useIsOnline } from '../stores/connectionStore';
import { useCurrentUser } from '../stores/sessionStore';

/** Reports received messages as read, but only while the chat is on screen in the foreground. */
export function useReadReceipts({ data, dataUpdatedAt }: PagedQuery<Page<Message>>): void {
  const viewerId = useCurrentUser()?.id;
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const canReport = useIsOnline() && isScreenFocused && isAppActive && viewerId !== undefined;
  const newestUnread = listLoadedItems(data).find(
    (message) => message.senderId !== viewerId && !message.readAt
  );

  // dataUpdatedAt changes with every refetch, which repeats a receipt that failed.
  useEffect(() => {
    if (!canReport || !newestUnread) return;
    const { conversationId, sequenceNumber } = newestUnread;
    sendReadReceipt(conversationId, sequenceNumber).catch(() => undefined);
  }, [canReport, newestUnread, dataUpdatedAt]);
}
