import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type { Message, ReadReceipt } from '@zaure/domain/messages';
import type { Page } from '@zaure/domain/pagination';
import { listLoadedItems } from './pagination';
import { queryClient } from './queryClient';

type MessageHistory = InfiniteData<Page<Message>>;

// A refetch requests every cached page again.
const RETAINED_PAGE_COUNT = 2;

export function getMessagesQueryKey(conversationId: string): QueryKey {
  return ['conversations', 'messages', conversationId];
}

/** getNextPages must be idempotent. */
function updatePages(
  conversationId: string,
  getNextPages: (pages: Page<Message>[]) => Page<Message>[]
): void {
  const queryKey = getMessagesQueryKey(conversationId);

  function applyUpdate(): void {
    queryClient.setQueryData<MessageHistory>(
      queryKey,
      (history) => history && { ...history, pages: getNextPages(history.pages) }
    );
  }

  applyUpdate();

  // The response to a fetch in progress can predate the update, and a failed load leaves no page
  // to update. In both cases the update is repeated after the next response.
  const state = queryClient.getQueryState(queryKey);
  if (state?.fetchStatus === 'fetching' || state?.status === 'error') {
    void queryClient.refetchQueries({ queryKey }, { cancelRefetch: false }).then(applyUpdate);
  }
}

/** A message can arrive as an acknowledgement, as an event and in a page. It is cached once. */
export function cacheMessage(message: Message): void {
  updatePages(message.conversationId, (pages) => {
    const [newestPage, ...olderPages] = pages;
    const isCached = pages.some((page) => page.items.some(({ id }) => id === message.id));
    if (!newestPage || isCached) return pages;

    const items = [message, ...newestPage.items].sort(
      (first, second) => second.sequenceNumber - first.sequenceNumber
    );
    return [{ ...newestPage, items }, ...olderPages];
  });
}

export function cacheReadReceipt(receipt: ReadReceipt): void {
  function applyReceipt(message: Message): Message {
    const isCovered =
      message.senderId !== receipt.readerId && message.sequenceNumber <= receipt.sequenceNumber;
    return isCovered && !message.readAt ? { ...message, readAt: receipt.readAt } : message;
  }

  updatePages(receipt.conversationId, (pages) =>
    pages.map((page) => ({ ...page, items: page.items.map(applyReceipt) }))
  );
}

export function evictOlderMessages(conversationId: string): void {
  queryClient.setQueryData<MessageHistory>(
    getMessagesQueryKey(conversationId),
    (history) =>
      history && {
        pages: history.pages.slice(0, RETAINED_PAGE_COUNT),
        pageParams: history.pageParams.slice(0, RETAINED_PAGE_COUNT),
      }
  );
}

/** Newest first. */
export function listCachedMessages(conversationId: string): Message[] {
  const history = queryClient.getQueryData<MessageHistory>(getMessagesQueryKey(conversationId));
  return listLoadedItems(history);
}
