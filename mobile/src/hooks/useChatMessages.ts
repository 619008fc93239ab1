import type { Message } from '@zaure/domain/messages';
import { useMemo } from 'react';
import type { ChatMessage } from '../lib/chatMessages';
import { hasFailed, useQueuedMessages, type QueuedMessage } from '../stores/outboxStore';
import { useCurrentUser } from '../stores/sessionStore';

function toStoredChatMessage(message: Message, viewerId: string): ChatMessage {
  const { id, senderId, clientId, body, sentAt, readAt } = message;
  const key = `${senderId}:${clientId}`;
  if (senderId !== viewerId) return { key, id, body, sentAt, isOwn: false };
  return { key, id, body, sentAt, isOwn: true, status: readAt ? 'read' : 'sent' };
}

function toQueuedChatMessages(queue: QueuedMessage[], viewerId: string): ChatMessage[] {
  const pendingStatus = queue.some(hasFailed) ? 'waiting' : 'sending';
  return queue.map((message) => ({
    key: `${viewerId}:${message.clientId}`,
    body: message.body,
    sentAt: message.queuedAt,
    isOwn: true,
    status: hasFailed(message) ? 'failed' : pendingStatus,
  }));
}

/** The conversation's queued messages followed by storedMessages, all newest first. */
export function useChatMessages(conversationId: string, storedMessages: Message[]): ChatMessage[] {
  const viewerId = useCurrentUser()?.id;
  const queue = useQueuedMessages(conversationId);

  return useMemo(() => {
    if (!viewerId) return [];
    const stored = storedMessages.map((message) => toStoredChatMessage(message, viewerId));
    // After a lost acknowledgement, a message is stored and still queued.
    const storedKeys = new Set(stored.map(({ key }) => key));
    const queued = toQueuedChatMessages(queue, viewerId).filter(({ key }) => !storedKeys.has(key));
    return [...queued.reverse(), ...stored];
  }, [storedMessages, queue, viewerId]);
}
