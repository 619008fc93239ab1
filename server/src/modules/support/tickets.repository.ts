import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Database, Transaction } from '../../lib/database';
import type { Tickets } from '../../lib/database.generated';
import { createNotFoundError } from '../../lib/httpError';

export type TicketRow = Selectable<Tickets>;
type TicketFields = Pick<Insertable<Tickets>, 'userId' | 'subject' | 'bookingId' | 'problemKind'>;

/** The caller adds the first message in the same transaction. */
export function insertTicket(
  transaction: Transaction,
  fields: TicketFields,
  now: Date
): Promise<TicketRow> {
  return transaction
    .insertInto('tickets')
    .values({ ...fields, createdAt: now, lastMessageAt: now, queuedAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findTicket(database: Database, ticketId: string): Promise<TicketRow | undefined> {
  return database.selectFrom('tickets').selectAll().where('id', '=', ticketId).executeTakeFirst();
}

/** Throws a 404 if the ticket does not exist. A ticket is last in the lock order. */
export function lockTicket(transaction: Transaction, ticketId: string): Promise<TicketRow> {
  return transaction
    .selectFrom('tickets')
    .selectAll()
    .where('id', '=', ticketId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('ticket'));
}

export function lockProblemTicket(
  transaction: Transaction,
  bookingId: string
): Promise<TicketRow | undefined> {
  return transaction
    .selectFrom('tickets')
    .selectAll()
    .where('bookingId', '=', bookingId)
    .where('problemKind', 'is not', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function lockMatchingOpenTicket(
  transaction: Transaction,
  { userId, subject, bookingId }: Pick<TicketRow, 'userId' | 'subject' | 'bookingId'>
): Promise<TicketRow | undefined> {
  return transaction
    .selectFrom('tickets')
    .selectAll()
    .where((builder) => builder.and({ userId, subject, status: 'open' }))
    .where('bookingId', 'is not distinct from', bookingId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function updateTicket(
  transaction: Transaction,
  ticketId: string,
  changes: Updateable<Tickets>
): Promise<TicketRow> {
  return transaction
    .updateTable('tickets')
    .set(changes)
    .where('id', '=', ticketId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function markTicketNotificationsRead(
  transaction: Transaction,
  ticket: TicketRow,
  readAt: Date
): Promise<void> {
  await transaction
    .updateTable('notifications')
    .set({ readAt })
    .where('userId', '=', ticket.userId)
    .where('readAt', 'is', null)
    .where(sql<string>`payload ->> 'path'`, '=', `tickets/${ticket.id}`)
    .execute();
}
