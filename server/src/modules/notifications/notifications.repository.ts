import { MAX_UNREAD_COUNT } from '@zaure/domain/notifications';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../../lib/database';
import type { Notifications } from '../../lib/database.generated';
import { createNotFoundError } from '../../lib/httpError';
import type { TimeSequenceKeyset } from '../../lib/pagination';

export type NotificationRow = Selectable<Notifications>;

/** Newest first. */
export function listNotificationRows(
  database: Database,
  userId: string,
  rowCount: number,
  keyset?: TimeSequenceKeyset
): Promise<NotificationRow[]> {
  const query = database
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(rowCount);
  if (!keyset) return query.execute();

  const { time, sequenceNumber } = keyset;
  return query
    .where(sql<boolean>`(created_at, sequence_number) < (${time}, ${sequenceNumber})`)
    .execute();
}

export async function countUnreadNotifications(
  database: Database,
  userId: string
): Promise<number> {
  const rows = await database
    .selectFrom('notifications')
    .select('userId')
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .limit(MAX_UNREAD_COUNT)
    .execute();
  return rows.length;
}

/** Keeps the first read time. Throws a 404 unless the notification belongs to userId. */
export async function markNotificationRead(
  database: Database,
  userId: string,
  notificationId: string,
  now: Date
): Promise<void> {
  await database
    .updateTable('notifications')
    .set((builder) => ({ readAt: builder.fn.coalesce('readAt', builder.val(now)) }))
    .where('id', '=', notificationId)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('notification'));
}

export async function markAllNotificationsRead(
  database: Database,
  userId: string,
  now: Date
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ readAt: now })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .execute();
}
