import type { Message, ReadReceipt } from '@zaure/domain/messages';
import type { Page, PageQuery } from '@zaure/domain/pagination';
import type { ServerContext } from '../../lib/context';
import { createNotFoundError } from '../../lib/httpError';
import { createPage, decodeCursor, sequenceCursorSchema } from '../../lib/pagination';
import { hasParticipant, lockConversation } from './conversations.repository';
import { markConversationNotificationsRead } from './messageNotifications.repository';
import { toMessage } from './messages.mapper';
import { listMessageRows, markMessagesRead } from './messages.repository';

export async function listMessages(
  { database }: ServerContext,
  userId: string,
  conversationId: string,
  { cursor, limit }: PageQuery
): Promise<Page<Message>> {
  const isParticipant = await hasParticipant(database, conversationId, userId);
  if (!isParticipant) throw createNotFoundError('conversation');

  const keyset = decodeCursor(sequenceCursorSchema, cursor);
  const rows = await listMessageRows(database, conversationId, limit + 1, keyset?.sequenceNumber);
  return createPage(rows, limit, toMessage, ({ sequenceNumber }) => ({ sequenceNumber }));
}

/** A message after sequenceNumber stays unread, because the reader's device has not shown it. */
export async function markConversationRead(
  context: ServerContext,
  readerId: string,
  conversationId: string,
  sequenceNumber: number
): Promise<ReadReceipt> {
  const readAt = context.clock.getCurrentTime().toISOString();
  const receipt: ReadReceipt = { conversationId, readerId, sequenceNumber, readAt };

  const affectedUserIds = await context.database.transaction().execute(async (transaction) => {
    const { tenantId, ownerId } = await lockConversation(transaction, readerId, conversationId);
    const messageCount = await markMessagesRead(transaction, receipt);
    await markConversationNotificationsRead(transaction, receipt);
    return messageCount > 0 ? [tenantId, ownerId] : [];
  });

  context.realtime.publishToUsers(affectedUserIds, 'conversation:read', receipt);
  return receipt;
}
