import { randomUUID } from 'node:crypto';
import type { Socket } from 'socket.io-client';
import { signUpTenant, type TestUser } from './accounts';
import { getSuccessBody } from './apiClient';
import { createVerifiedListing } from './listings';
import { connectSocket } from './sockets';

/** Returns a conversation with no message, whose `tenant` and `owner` are test users. */
export async function createConversation(existingListing?, existingTenant?: TestUser) {
  const listing = existingListing ?? (await createVerifiedListing());
  const tenant = existingTenant ?? (await signUpTenant());
  const conversation = await getSuccessBody(
    tenant.post('/conversations', { listingId: listing.id })
  );
  return { ...conversation, tenant, owner: listing.owner };
}

/** Resolves with the acknowledgement. */
export function emitMessage(socket: Socket, conversation, overrides = {}) {
  const input = { conversationId: conversation.id, clientId: randomUUID(), body: 'Good morning' };
  return socket.emitWithAck('message:send', { ...input, ...overrides });
}

/** Sends `bodies` in order on one new socket, and returns the stored messages. */
export async function sendMessages(sender: TestUser, conversation, bodies: string[]) {
  const socket = await connectSocket(sender);
  const responses = await Promise.all(
    bodies.map((body) => emitMessage(socket, conversation, { body }))
  );
  return responses.map(({ message, error }) => {
    if (error) throw new Error(`Expected a message, got error ${JSON.stringify(error)}`);
    return message;
  });
}

export async function sendMessage(sender: TestUser, conversation, body = 'Good morning') {
  const [message] = await sendMessages(sender, conversation, [body]);
  return message;
}

/** "Message 1" to "Message <messageCount>". */
export function createNumberedBodies(messageCount: number) {
  return Array.from({ length: messageCount }, (_, index) => `Message ${index + 1}`);
}

/** Reads every page as the tenant, and returns the bodies oldest first. */
export async function listMessageBodies(conversation) {
  const bodies: string[] = [];
  let cursor;
  do {
    const page = await getSuccessBody(
      conversation.tenant.get(`/conversations/${conversation.id}/messages`, { cursor })
    );
    bodies.push(...page.items.map((message) => message.body));
    cursor = page.nextCursor;
  } while (cursor);
  return bodies.reverse();
}

/** Marks `message` and every earlier message of its conversation as read. */
export function markMessageRead(reader: TestUser, { conversationId, sequenceNumber }) {
  return reader.post(`/conversations/${conversationId}/read`, { sequenceNumber });
}

export async function getUnreadMessageCount(user: TestUser) {
  return (await getSuccessBody(user.get('/conversations/unread-count'))).unreadCount;
}
