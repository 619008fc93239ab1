import { addToInstant } from '@zaure/domain/calendarDates';
import { getTicketQueue, type TicketQueue } from '@zaure/domain/support';
import type { ServerContext } from '../../lib/context';
import type { Transaction } from '../../lib/database';
import { notifyUser } from '../notifications/delivery.service';
import { deleteAdminNotifications } from './adminNotifications.repository';
import { notifyAdmins } from './adminNotifications.service';
import {
  findLastAuthoredMessage,
  insertTicketMessage,
  type TicketMessageRow,
} from './ticketMessages.repository';
import { COLUMNS_BY_QUEUE } from './ticketQueues';
import { lockTicket, updateTicket, type TicketRow } from './tickets.repository';

const RETRY_WINDOW_MINUTES = 2;

/** A ticket that `transaction` has locked or inserted. */
export interface LockedTicket {
  transaction: Transaction;
  ticket: TicketRow;
  now: Date;
}

interface AuthoredMessage {
  authorId: string;
  body: string;
}

export function runWithLockedTicket(
  context: ServerContext,
  ticketId: string,
  callback: (lockedTicket: LockedTicket) => Promise<void>
): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const ticket = await lockTicket(transaction, ticketId);
    await callback({ transaction, ticket, now: context.clock.getCurrentTime() });
  });
}

/** Whether `message` repeats the latest one, as a retry after a lost response does. */
export async function isRepeatedMessage(
  { transaction, ticket, now }: LockedTicket,
  message: AuthoredMessage
): Promise<boolean> {
  const lastMessage = await findLastAuthoredMessage(transaction, ticket.id);
  return (
    lastMessage?.authorId === message.authorId &&
    lastMessage.body === message.body &&
    now < addToInstant(lastMessage.sentAt, RETRY_WINDOW_MINUTES, 'minute')
  );
}

/** Reopens a resolved ticket. */
export function appendUserMessage(
  context: ServerContext,
  lockedTicket: LockedTicket,
  message: AuthoredMessage
): Promise<void> {
  return appendMessage(context, lockedTicket, { ...message, sender: 'user' }, 'waiting');
}

/** An automatic message is not an answer, so the ticket waits for an admin. */
export function appendSystemMessage(
  context: ServerContext,
  lockedTicket: LockedTicket,
  body: string
): Promise<void> {
  return appendMessage(
    context,
    lockedTicket,
    { sender: 'system', authorId: null, body },
    'waiting'
  );
}

/** Also notifies the ticket's user. */
export async function appendSupportMessage(
  context: ServerContext,
  lockedTicket: LockedTicket,
  message: AuthoredMessage,
  queue: 'answered' | 'resolved'
): Promise<void> {
  const { transaction, ticket } = lockedTicket;
  await appendMessage(context, lockedTicket, { ...message, sender: 'support' }, queue);
  await notifyUser(context, transaction, ticket.userId, 'support_reply', {
    title: queue === 'resolved' ? 'Your ticket is resolved' : 'Zaure support replied',
    body: `About “${ticket.subject}”`,
    path: `tickets/${ticket.id}`,
  });
}

async function appendMessage(
  context: ServerContext,
  { transaction, ticket, now }: LockedTicket,
  message: Pick<TicketMessageRow, 'sender' | 'authorId' | 'body'>,
  queue: TicketQueue
): Promise<void> {
  await insertTicketMessage(transaction, { ...message, ticketId: ticket.id, sentAt: now });
  await updateTicket(transaction, ticket.id, {
    ...COLUMNS_BY_QUEUE[queue],
    // A follow-up message must not move a waiting ticket to the end of its queue.
    queuedAt: queue === getTicketQueue(ticket) ? ticket.queuedAt : now,
    lastMessageAt: now,
    hasUnreadReply: ticket.hasUnreadReply || message.sender === 'support',
  });
  if (queue === 'waiting') await notifyAdmins(context, transaction, ticket);
  else await deleteAdminNotifications(transaction, ticket.id);
}
