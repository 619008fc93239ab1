import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../lib/database';
import type { Notifications } from '../../lib/database.generated';

export type NotificationRow = Selectable<Notifications>;

export function insertNotification(
  database: Database,
  notification: Insertable<Notifications>
): Promise<NotificationRow> {
  return database
    .insertInto('notifications')
    .values(notification)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findNotification(
  database: Database,
  notificationId: string
): Promise<NotificationRow | undefined> {
  return database
    .selectFrom('notifications')
    .selectAll()
    .where('id', '=', notificationId)
    .executeTakeFirst();
}
