import AsyncStorage from '@react-native-async-storage/async-storage';
import type { MessageInput } from '@zaure/domain/messages';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';
import { getCurrentTime } from '../lib/clock';
import { getSession, subscribeToSignOut } from './sessionStore';

const MAX_REFUSAL_COUNT = 3;

/** A message that the server has not acknowledged. */
export interface QueuedMessage extends MessageInput {
  queuedAt: string;
  refusalCount: number;
  /** The server's text for the latest refusal. */
  refusalReason?: string;
}

interface OutboxState {
  /** Oldest first, across all conversations. */
  queue: QueuedMessage[];
}

export const useOutboxStore = create(
  persist<OutboxState>(() => ({ queue: [] }), {
    name: 'outbox',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  })
);

function updateQueue(getNextQueue: (queue: QueuedMessage[]) => QueuedMessage[]): void {
  useOutboxStore.setState(({ queue }) => ({ queue: getNextQueue(queue) }));
}

function clearOutbox(): void {
  useOutboxStore.setState({ queue: [] });
}

/** Call it after restoreSession. A queue that outlived its session must not be sent as the next user. */
export async function restoreOutbox(): Promise<void> {
  await useOutboxStore.persist.rehydrate();
  if (!getSession()) clearOutbox();
}

export function hasFailed(message: QueuedMessage): boolean {
  return message.refusalCount >= MAX_REFUSAL_COUNT;
}

/** A failed message blocks the later messages of its conversation, so their order is kept. */
export function findNextQueuedMessage(): QueuedMessage | undefined {
  const { queue } = useOutboxStore.getState();
  const blockedIds = queue.filter(hasFailed).map((message) => message.conversationId);
  return queue.find((message) => !blockedIds.includes(message.conversationId));
}

/** Oldest first. */
export function useQueuedMessages(conversationId: string): QueuedMessage[] {
  return useOutboxStore(
    useShallow(({ queue }) => queue.filter((message) => message.conversationId === conversationId))
  );
}

/** Ignores failed messages, which are not sent again without a retry. */
export function useHasQueuedMessages(): boolean {
  return useOutboxStore(({ queue }) => queue.some((message) => !hasFailed(message)));
}

export function retryQueuedMessages(conversationId: string): void {
  updateQueue((queue) =>
    queue.map((message) =>
      message.conversationId === conversationId ? { ...message, refusalCount: 0 } : message
    )
  );
}

/** Also retries a failed message of the conversation, which would block the new one. */
export function enqueueMessage(conversationId: string, body: string): void {
  const queuedAt = getCurrentTime().toISOString();
  const message = { conversationId, clientId: randomUUID(), body, queuedAt, refusalCount: 0 };
  retryQueuedMessages(conversationId);
  updateQueue((queue) => [...queue, message]);
}

export function recordRefusal(clientId: string, refusalReason: string): void {
  updateQueue((queue) =>
    queue.map((message) =>
      message.clientId === clientId
        ? { ...message, refusalCount: message.refusalCount + 1, refusalReason }
        : message
    )
  );
}

export function removeQueuedMessage(clientId: string): void {
  updateQueue((queue) => queue.filter((message) => message.clientId !== clientId));
}

subscribeToSignOut(clearOutbox);
