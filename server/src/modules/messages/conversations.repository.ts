import { sql, type Selectable } from 'kysely';
import type { Database, Transaction } from '../../lib/database';
import type { Conversations } from '../../lib/database.generated';
import { createNotFoundError } from '../../lib/httpError';

export type ConversationRow = Selectable<Conversations>;

export interface ConversationFields {
  tenantId: string;
  ownerId: string;
  listingId: string | null;
  rentalRequestId?: string;
}

/** Creates the conversation or returns the existing one. In a transaction it also locks the row. */
export function upsertConversation(
  database: Database,
  fields: ConversationFields,
  now: Date
): Promise<ConversationRow> {
  return database
    .insertInto('conversations')
    .values({ ...fields, createdAt: now })
    .onConflict((conflict) =>
      conflict.expression(sql`tenant_id, coalesce(listing_id, owner_id)`).doUpdateSet({
        rentalRequestId: sql`coalesce(excluded.rental_request_id, conversations.rental_request_id)`,
      })
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Throws a 404 unless participantId is the conversation's tenant or owner. */
export function lockConversation(
  transaction: Transaction,
  participantId: string,
  conversationId: string
): Promise<ConversationRow> {
  return transaction
    .selectFrom('conversations')
    .selectAll()
    .where('id', '=', conversationId)
    .where((builder) => builder.or({ tenantId: participantId, ownerId: participantId }))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('conversation'));
}

export async function hasParticipant(
  database: Database,
  conversationId: string,
  userId: string
): Promise<boolean> {
  const row = await database
    .selectFrom('conversations')
    .select(['tenantId', 'ownerId'])
    .where('id', '=', conversationId)
    .executeTakeFirst();
  return row?.tenantId === userId || row?.ownerId === userId;
}

export async function setLastSequenceNumber(
  transaction: Transaction,
  conversationId: string,
  lastSequenceNumber: number
): Promise<void> {
  await transaction
    .updateTable('conversations')
    .set({ lastSequenceNumber })
    .where('id', '=', conversationId)
    .execute();
}
