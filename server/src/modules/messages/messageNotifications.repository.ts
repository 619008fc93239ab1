import type { ReadReceipt } from '@zaure/domain/messages';
import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../../lib/database';

function isConversationNotification(userId: string, conversationId: string): RawBuilder<boolean> {
  return sql`user_id = ${userId} AND payload ->> 'conversationId' = ${conversationId}`;
}

export async function deleteMessageNotifications(
  transaction: Transaction,
  userId: string,
  conversationId: string
): Promise<void> {
  await transaction
    .deleteFrom('notifications')
    .where(isConversationNotification(userId, conversationId))
    .where('kind', '=', 'message_received')
    .execute();
}

export async function markConversationNotificationsRead(
  transaction: Transaction,
  { readerId, conversationId, readAt }: ReadReceipt
): Promise<void> {
  await transaction
    .updateTable('notifications')
    .set({ readAt })
    .where(isConversationNotification(readerId, conversationId))
    .where('readAt', 'is', null)
    .execute();
}
