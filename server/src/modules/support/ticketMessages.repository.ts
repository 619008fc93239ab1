import type { Insertable, Selectable } from 'kysely';
import type { Database, Transaction } from '../../lib/database';
import type { TicketMessages } from '../../lib/database.generated';

export type TicketMessageRow = Selectable<TicketMessages>;

export async function insertTicketMessage(
  transaction: Transaction,
  message: Insertable<TicketMessages>
): Promise<void> {
  await transaction.insertInto('ticketMessages').values(message).execute();
}

/** Skips automatic messages. */
export function findLastAuthoredMessage(
  database: Database,
  ticketId: string
): Promise<TicketMessageRow | undefined> {
  return database
    .selectFrom('ticketMessages')
    .selectAll()
    .where('ticketId', '=', ticketId)
    .where('sender', '<>', 'system')
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Newest first. */
export function listTicketMessageRows(
  database: Database,
  ticketId: string,
  before: { sequenceNumber: number } | undefined,
  rowCount: number
): Promise<TicketMessageRow[]> {
  let query = database.selectFrom('ticketMessages').selectAll().where('ticketId', '=', ticketId);
  if (before) query = query.where('sequenceNumber', '<', before.sequenceNumber);
  return query.orderBy('sequenceNumber', 'desc').limit(rowCount).execute();
}
