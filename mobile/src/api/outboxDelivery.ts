import { useEffect } from 'react';
import {
  findNextQueuedMessage,
  recordRefusal,
  removeQueuedMessage,
  useOutboxStore,
  type QueuedMessage,
} from '../stores/outboxStore';
import { checkServerHealth } from './connection';
import { cacheMessage } from './messageCache';
import { useConnectedSocket, type AppSocket } from './socket';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 15_000;

/** Returns whether the server stored the message. */
async function sendQueuedMessage(
  socket: AppSocket,
  { conversationId, clientId, body }: QueuedMessage
): Promise<boolean> {
  const response = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck('message:send', { conversationId, clientId, body })
    .catch(() => undefined);

  // A timeout or a disconnection is not a refusal. The server de-duplicates the resend.
  if (!response) {
    // A change of network leaves the connection half-open, which the heartbeat takes 45 s to detect.
    if (socket.connected) socket.disconnect().connect();
    void checkServerHealth();
    return false;
  }
  if ('error' in response) {
    if (response.error.code !== 'rate_limited') recordRefusal(clientId, response.error.message);
    return false;
  }
  cacheMessage(response.message);
  removeQueuedMessage(clientId);
  return true;
}

/** Sends one message at a time, oldest first, with backoff. Returns the function that stops it. */
function startOutboxDelivery(socket: AppSocket): () => void {
  let isStopped = false;
  // True from the start of an attempt to the end of its retry delay.
  let isBusy = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function resumeDelivery(): void {
    isBusy = false;
    void sendNextMessage();
  }

  async function sendNextMessage(): Promise<void> {
    const message = findNextQueuedMessage();
    // A disconnected socket would buffer the event and send it as whoever signs in next.
    if (!message || isBusy || !socket.connected) return;

    isBusy = true;
    const isStored = await sendQueuedMessage(socket, message);
    if (isStopped) return;

    // With nothing left to retry, a later message must not inherit the backoff.
    if (isStored || !findNextQueuedMessage()) {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      resumeDelivery();
    } else {
      retryTimer = setTimeout(resumeDelivery, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  const unsubscribeFromOutbox = useOutboxStore.subscribe(sendNextMessage);
  void sendNextMessage();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromOutbox();
  };
}

/** Drains the outbox while the socket is connected, on every screen. */
export function useOutboxDelivery(): void {
  const socket = useConnectedSocket();
  useEffect(() => socket && startOutboxDelivery(socket), [socket]);
}
