import type { Ticket, TicketMessage } from '@zaure/domain/support';
import type { ServerContext } from '../../lib/context';
import { toPublicUser } from '../accounts/users.mapper';
import { toListingSummary } from '../listings/listings.mapper';
import type { TicketDetailRow } from './ticketDetails.repository';
import type { TicketMessageRow } from './ticketMessages.repository';

/** Omits authorId, so that a user cannot identify the admin who replied. */
export function toTicketMessage(row: TicketMessageRow | TicketMessage): TicketMessage {
  return {
    id: row.id,
    sender: row.sender,
    body: row.body,
    sentAt: new Date(row.sentAt).toISOString(),
  };
}

export function toTicket(context: ServerContext, row: TicketDetailRow): Ticket {
  const { booking } = row;

  return {
    id: row.id,
    user: toPublicUser(context, row.user),
    subject: row.subject,
    status: row.status,
    isAnswered: row.isAnswered,
    hasUnreadReply: row.hasUnreadReply,
    booking: booking && { ...booking, listing: toListingSummary(context, booking.listing) },
    problemKind: row.problemKind,
    lastMessage: toTicketMessage(row.lastMessage),
    createdAt: row.createdAt.toISOString(),
    queuedAt: row.queuedAt.toISOString(),
  };
}
