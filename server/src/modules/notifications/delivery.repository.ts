import type { NotificationCategory, NotificationContent } from '@zaure/domain/notifications';
import { sql } from 'kysely';
import type { Database } from '../../lib/database';
import type { NotificationRow } from './notifications.repository';

interface NotificationBatch extends NotificationContent {
  id: string;
  userIds: string[];
  createdAt: Date;
}

export interface UndeliveredNotificationRow extends NotificationRow {
  mutedCategories: NotificationCategory[];
}

/** Skips erased users, whose bookings and payouts still cause events. */
export async function insertNotificationBatch(
  database: Database,
  batch: NotificationBatch
): Promise<void> {
  await sql`
    INSERT INTO notifications (user_id, kind, payload, created_at, delivery_batch_id)
    SELECT id, ${batch.kind}, ${JSON.stringify(batch.payload)}, ${batch.createdAt}, ${batch.id}
    FROM users WHERE id = ANY (${batch.userIds}) AND erased_at IS NULL
  `.execute(database);
}

export function listUndeliveredNotifications(
  database: Database,
  batchId: string
): Promise<UndeliveredNotificationRow[]> {
  const mutedCategories = sql<NotificationCategory[]>`
    ARRAY(SELECT category FROM muted_push_categories WHERE user_id = notifications.user_id)
  `;
  return database
    .selectFrom('notifications')
    .selectAll()
    .select(mutedCategories.as('mutedCategories'))
    .where('deliveryBatchId', '=', batchId)
    .execute();
}

export async function markBatchDelivered(
  database: Database,
  batchId: string,
  failedNotificationIds: string[]
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ deliveryBatchId: null })
    .where('deliveryBatchId', '=', batchId)
    .where(sql<boolean>`id <> ALL (${failedNotificationIds})`)
    .execute();
}
