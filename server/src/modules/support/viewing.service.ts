import type { Page, PageQuery } from '@zaure/domain/pagination';
import type { Ticket, TicketMessage, TicketQueueQuery } from '@zaure/domain/support';
import type { ServerContext } from '../../lib/context';
import { createNotFoundError } from '../../lib/httpError';
import {
  createPage,
  decodeCursor,
  sequenceCursorSchema,
  timeSequenceCursorSchema,
} from '../../lib/pagination';
import type { UserRow } from '../accounts/users.repository';
import {
  findTicketDetail,
  listQueuedTicketDetails,
  listUserTicketDetails,
} from './ticketDetails.repository';
import { listTicketMessageRows } from './ticketMessages.repository';
import { toTicket, toTicketMessage } from './tickets.mapper';
import { findTicket, type TicketRow } from './tickets.repository';

/** A ticket is visible to its user and to admins. */
function assertTicketVisible(ticket: TicketRow | undefined, viewer: UserRow): asserts ticket {
  const hasAccess = ticket?.userId === viewer.id || viewer.roles.includes('admin');
  if (!ticket || !hasAccess) throw createNotFoundError('ticket');
}

export async function getTicket(
  context: ServerContext,
  viewer: UserRow,
  ticketId: string
): Promise<Ticket> {
  const row = await findTicketDetail(context.database, ticketId);
  assertTicketVisible(row, viewer);
  return toTicket(context, row);
}

export async function listTicketMessages(
  { database }: ServerContext,
  viewer: UserRow,
  ticketId: string,
  { cursor, limit }: PageQuery
): Promise<Page<TicketMessage>> {
  assertTicketVisible(await findTicket(database, ticketId), viewer);
  const keyset = decodeCursor(sequenceCursorSchema, cursor);
  const rows = await listTicketMessageRows(database, ticketId, keyset, limit + 1);
  return createPage(rows, limit, toTicketMessage, ({ sequenceNumber }) => ({ sequenceNumber }));
}

export async function listUserTickets(
  context: ServerContext,
  userId: string,
  { cursor, limit }: PageQuery
): Promise<Page<Ticket>> {
  const keyset = decodeCursor(timeSequenceCursorSchema, cursor);
  return createPage(
    await listUserTicketDetails(context.database, userId, keyset, limit + 1),
    limit,
    (row) => toTicket(context, row),
    ({ lastMessageAt, sequenceNumber }) => ({ time: lastMessageAt, sequenceNumber })
  );
}

export async function listTicketQueue(
  context: ServerContext,
  { queue, cursor, limit }: TicketQueueQuery
): Promise<Page<Ticket>> {
  const keyset = decodeCursor(timeSequenceCursorSchema, cursor);
  return createPage(
    await listQueuedTicketDetails(context.database, queue, keyset, limit + 1),
    limit,
    (row) => toTicket(context, row),
    ({ queuedAt, sequenceNumber }) => ({ time: queuedAt, sequenceNumber })
  );
}
