import type { ServerContext } from '../../lib/context';
import type { Transaction } from '../../lib/database';
import { notifyUsers } from '../notifications/delivery.service';
import { hasAdminNotification, listAdminIds } from './adminNotifications.repository';
import type { TicketRow } from './tickets.repository';

/** Notifies every admin who may answer `ticket`, once per entry into the waiting queue. */
export async function notifyAdmins(
  context: ServerContext,
  transaction: Transaction,
  ticket: TicketRow
): Promise<void> {
  if (await hasAdminNotification(transaction, ticket.id)) return;

  const adminIds = (await listAdminIds(transaction)).filter((id) => id !== ticket.userId);
  await notifyUsers(context, transaction, adminIds, 'ticket_waiting', {
    title: ticket.problemKind ? 'A tenant has a problem with a stay' : 'A ticket needs an answer',
    body: ticket.subject,
    path: `admin/tickets/${ticket.id}`,
    mode: 'admin',
    ticketId: ticket.id,
  });
}
