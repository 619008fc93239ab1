import type { Message, MessageInput } from '@zaure/domain/messages';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../lib/context';
import type { Transaction } from '../../lib/database';
import { HttpError } from '../../lib/httpError';
import { enqueueJob } from '../../lib/jobQueue';
import type { RateLimit } from '../../lib/rateLimiter';
import { assertCanContact } from '../moderation/blocks.service';
import {
  lockConversation,
  setLastSequenceNumber,
  upsertConversation,
  type ConversationFields,
  type ConversationRow,
} from './conversations.repository';
import { NOTIFY_UNREAD_MESSAGE_JOB } from './messageNotifications.service';
import { toMessage } from './messages.mapper';
import { findMessage, insertMessage, type MessageRow } from './messages.repository';

const MESSAGE_RATE_LIMIT: RateLimit = {
  name: 'messages',
  maxCount: 120,
  windowSeconds: 60,
  message: 'You can send 120 messages a minute. Wait a moment and try again.',
};

/** The caller holds the row lock of `conversation`. */
async function appendMessage(
  context: ServerContext,
  transaction: Transaction,
  { id: conversationId, tenantId, ownerId }: ConversationRow,
  fields: Pick<MessageRow, 'senderId' | 'clientId' | 'body'>
): Promise<MessageRow> {
  const recipientId = fields.senderId === tenantId ? ownerId : tenantId;
  await assertCanContact(transaction, fields.senderId, recipientId);
  const message = await insertMessage(transaction, {
    ...fields,
    conversationId,
    recipientId,
    sentAt: context.clock.getCurrentTime(),
  });
  if (!message) {
    throw new HttpError(
      409,
      'client_id_conflict',
      'That message was sent in another conversation.'
    );
  }

  await setLastSequenceNumber(transaction, conversationId, message.sequenceNumber);
  return message;
}

/** Call it after the transaction that stored `message` commits. */
export function publishMessage(context: ServerContext, message: MessageRow): void {
  const participantIds = [message.senderId, message.recipientId];
  context.realtime.publishToUsers(participantIds, 'message:created', toMessage(message));
}

/** A resend returns the stored message. It is not published again or counted by the rate limit. */
export async function sendChatMessage(
  context: ServerContext,
  senderId: string,
  { conversationId, clientId, body }: MessageInput
): Promise<Message> {
  const storedMessage = await findMessage(context.database, { senderId, clientId, conversationId });
  if (storedMessage) return toMessage(storedMessage);
  await context.rateLimiter.countAttempt(MESSAGE_RATE_LIMIT, senderId);

  const result = await context.database.transaction().execute(async (transaction) => {
    const conversation = await lockConversation(transaction, senderId, conversationId);
    // A resend on a new socket can overlap the first attempt on the socket that was lost.
    const duplicateMessage = await findMessage(transaction, { senderId, clientId, conversationId });
    if (duplicateMessage) return { message: duplicateMessage, isNew: false };

    const message = await appendMessage(context, transaction, conversation, {
      senderId,
      clientId,
      body,
    });
    await enqueueJob(transaction, NOTIFY_UNREAD_MESSAGE_JOB, message.id);
    return { message, isNew: true };
  });

  if (result.isNew) publishMessage(context, result.message);
  return toMessage(result.message);
}

/**
 * Adds a message to the conversation that `fields` identify, and creates the conversation if
 * needed. The caller notifies the recipient, and calls publishMessage after the commit.
 */
export async function openConversationWithMessage(
  context: ServerContext,
  transaction: Transaction,
  fields: ConversationFields,
  { senderId, body }: Pick<MessageRow, 'senderId' | 'body'>
): Promise<MessageRow> {
  const conversation = await upsertConversation(
    transaction,
    fields,
    context.clock.getCurrentTime()
  );
  return appendMessage(context, transaction, conversation, {
    senderId,
    body,
    clientId: randomUUID(),
  });
}
