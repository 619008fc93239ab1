import type { Conversation, Message } from '@zaure/domain/messages';
import type { ServerContext } from '../../lib/context';
import { toPublicUser } from '../accounts/users.mapper';
import { toListingSummary } from '../listings/listings.mapper';
import type { ConversationDetailRow } from './conversationDetails.repository';
import type { NestedMessageRow } from './messages.repository';

export function toMessage(row: NestedMessageRow): Message {
  return {
    id: row.id,
    sequenceNumber: row.sequenceNumber,
    conversationId: row.conversationId,
    senderId: row.senderId,
    clientId: row.clientId,
    body: row.body,
    sentAt: new Date(row.sentAt).toISOString(),
    readAt: row.readAt && new Date(row.readAt).toISOString(),
  };
}

export function toConversation(context: ServerContext, row: ConversationDetailRow): Conversation {
  return {
    id: row.id,
    tenant: toPublicUser(context, row.tenant),
    owner: toPublicUser(context, row.owner),
    listing: row.listing && toListingSummary(context, row.listing),
    rentalRequestId: row.rentalRequestId,
    booking: row.booking,
    lastMessage: row.lastMessage && toMessage(row.lastMessage),
    unreadCount: row.unreadCount,
    restriction: row.restriction,
  };
}
