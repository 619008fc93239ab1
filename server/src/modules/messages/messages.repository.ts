import type { ReadReceipt } from '@zaure/domain/messages';
import { MAX_UNREAD_COUNT } from '@zaure/domain/notifications';
import type { Insertable, Selectable } from 'kysely';
import type { Database, Transaction } from '../../lib/database';
import type { Messages } from '../../lib/database.generated';

export type MessageRow = Selectable<Messages>;

/** The instants are strings when the row is nested in another as JSON. */
export interface NestedMessageRow extends Omit<MessageRow, 'sentAt' | 'readAt'> {
  sentAt: Date | string;
  readAt: Date | string | null;
}

/** Returns undefined when the sender has already used clientId. */
export function insertMessage(
  transaction: Transaction,
  message: Insertable<Messages>
): Promise<MessageRow | undefined> {
  return transaction
    .insertInto('messages')
    .values(message)
    .onConflict((conflict) => conflict.columns(['senderId', 'clientId']).doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function findMessage(
  database: Database,
  key: Pick<MessageRow, 'id'> | Pick<MessageRow, 'conversationId' | 'senderId' | 'clientId'>
): Promise<MessageRow | undefined> {
  return database
    .selectFrom('messages')
    .selectAll()
    .where((builder) => builder.and(key))
    .executeTakeFirst();
}

/** Newest first. */
export function listMessageRows(
  database: Database,
  conversationId: string,
  rowCount: number,
  beforeSequenceNumber = Number.MAX_SAFE_INTEGER
): Promise<MessageRow[]> {
  return database
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .where('sequenceNumber', '<', beforeSequenceNumber)
    .orderBy('sequenceNumber', 'desc')
    .limit(rowCount)
    .execute();
}

/** Stops counting at MAX_UNREAD_COUNT. */
export async function countUnreadMessages(
  database: Database,
  recipientId: string
): Promise<number> {
  const rows = await database
    .selectFrom('messages')
    .select('recipientId')
    .where('recipientId', '=', recipientId)
    .where('readAt', 'is', null)
    .limit(MAX_UNREAD_COUNT)
    .execute();
  return rows.length;
}

export function summarizeUnreadMessages(
  database: Database,
  recipientId: string,
  conversationId: string
): Promise<{ unreadCount: number; lastSequenceNumber: number | null }> {
  return database
    .selectFrom('messages')
    .select(({ fn }) => [
      fn.countAll<number>().as('unreadCount'),
      fn.max('sequenceNumber').as('lastSequenceNumber'),
    ])
    .where((builder) => builder.and({ recipientId, conversationId }))
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
}

/** Keeps the first read time of each message. Returns the number of messages that were unread. */
export async function markMessagesRead(
  transaction: Transaction,
  { conversationId, readerId, sequenceNumber, readAt }: ReadReceipt
): Promise<number> {
  const { numUpdatedRows } = await transaction
    .updateTable('messages')
    .set({ readAt })
    .where((builder) => builder.and({ recipientId: readerId, conversationId }))
    .where('sequenceNumber', '<=', sequenceNumber)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}
