import type { Ticket } from '@zaure/domain/support';
import type { ServerContext } from '../../lib/context';
import { HttpError } from '../../lib/httpError';
import type { UserRow } from '../accounts/users.repository';
import { recordAuditEntry } from '../audit/audit.service';
import { findBooking } from '../bookings/bookings.repository';
import {
  appendSupportMessage,
  isRepeatedMessage,
  runWithLockedTicket,
  type LockedTicket,
} from './thread.service';
import type { TicketRow } from './tickets.repository';
import { getTicket } from './viewing.service';

const RESOLUTION_MESSAGE =
  'We have marked this as resolved. If you still need help, reply here and it opens again.';

/** Reopens a resolved ticket. */
export async function replyAsSupport(
  context: ServerContext,
  admin: UserRow,
  ticketId: string,
  body: string
): Promise<Ticket> {
  await runWithLockedTicket(context, ticketId, async (lockedTicket) => {
    assertNotOwnTicket(lockedTicket.ticket, admin.id);
    const message = { authorId: admin.id, body };
    if (await isRepeatedMessage(lockedTicket, message)) return;

    await appendSupportMessage(context, lockedTicket, message, 'answered');
    await recordAuditEntry(context, lockedTicket.transaction, {
      adminId: admin.id,
      action: 'ticket_answered',
      userId: lockedTicket.ticket.userId,
      recordId: ticketId,
    });
  });
  return getTicket(context, admin, ticketId);
}

/** Idempotent: a ticket that is already resolved is left unchanged. */
export async function resolveTicket(
  context: ServerContext,
  admin: UserRow,
  ticketId: string
): Promise<Ticket> {
  await runWithLockedTicket(context, ticketId, async (lockedTicket) => {
    assertNotOwnTicket(lockedTicket.ticket, admin.id);
    if (lockedTicket.ticket.status === 'resolved') return;
    await assertPayoutNotFrozen(lockedTicket);

    const message = { authorId: admin.id, body: RESOLUTION_MESSAGE };
    await appendSupportMessage(context, lockedTicket, message, 'resolved');
    await recordAuditEntry(context, lockedTicket.transaction, {
      adminId: admin.id,
      action: 'ticket_resolved',
      userId: lockedTicket.ticket.userId,
      recordId: ticketId,
    });
  });
  return getTicket(context, admin, ticketId);
}

function assertNotOwnTicket(ticket: TicketRow, adminId: string): void {
  if (ticket.userId === adminId) {
    throw new HttpError(403, 'own_ticket', 'Another admin must handle your own ticket.');
  }
}

/** Needs no booking lock: a concurrent report waits for the ticket's lock and then reopens it. */
async function assertPayoutNotFrozen({ transaction, ticket }: LockedTicket): Promise<void> {
  if (!ticket.problemKind || !ticket.bookingId) return;
  const booking = await findBooking(transaction, ticket.bookingId);
  if (booking?.payoutFrozenAt) {
    const message = 'The owner’s payout is still on hold. Release it or refund the tenant first.';
    throw new HttpError(409, 'payout_frozen', message);
  }
}
