import { sql } from 'kysely';
import type { Database, Transaction } from '../../lib/database';

const PAYLOAD_TICKET_ID = sql<string>`payload ->> 'ticketId'`;

export async function listAdminIds(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('users')
    .select('id')
    .where(sql<boolean>`'admin' = ANY (roles)`)
    .where('suspendedAt', 'is', null)
    .execute();
  return rows.map(({ id }) => id);
}

export async function hasAdminNotification(database: Database, ticketId: string): Promise<boolean> {
  const row = await database
    .selectFrom('notifications')
    .select('id')
    .where(PAYLOAD_TICKET_ID, '=', ticketId)
    .executeTakeFirst();
  return row !== undefined;
}

export async function deleteAdminNotifications(
  transaction: Transaction,
  ticketId: string
): Promise<void> {
  await transaction.deleteFrom('notifications').where(PAYLOAD_TICKET_ID, '=', ticketId).execute();
}
