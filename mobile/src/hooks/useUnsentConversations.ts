import type { Conversation } from '@zaure/domain/messages';
import { useShallow } from 'zustand/react/shallow';
import { findCachedConversation } from '../api/conversations';
import { useMessageDraftsStore } from '../stores/messageDraftsStore';
import { useOutboxStore } from '../stores/outboxStore';

/** The conversations whose first message is still a draft or queued, which the server cannot list. */
export function useUnsentConversations(listedConversations: Conversation[]): Conversation[] {
  const queuedIds = useOutboxStore(
    useShallow(({ queue }) => queue.map((message) => message.conversationId))
  );
  const draftIds = useMessageDraftsStore(
    useShallow(({ draftsByThreadId: drafts }) =>
      Object.keys(drafts).filter((id) => drafts[id]?.trim() !== '')
    )
  );

  return [...new Set([...queuedIds, ...draftIds])]
    .filter((id) => !listedConversations.some((conversation) => conversation.id === id))
    .flatMap((id) => findCachedConversation(id) ?? [])
    .filter((conversation) => conversation.lastMessage === null);
}
