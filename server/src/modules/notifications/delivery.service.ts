import type { NotificationKind, NotificationPayload } from '@zaure/domain/notifications';
import type { ServerContext } from '../../lib/context';
import type { Transaction } from '../../lib/database';
import { enqueueJob, type Job } from '../../lib/jobQueue';
import { toNotification } from './notifications.mapper';
import { findNotification, insertNotification } from './notifications.repository';

export const DELIVER_NOTIFICATION_JOB: Job = {
  name: 'deliver_notification',
  run: deliverNotification,
};

/** Adds to the in-app list in `transaction`. The socket event and the push follow the commit. */
export async function notifyUser(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
  kind: NotificationKind,
  payload: NotificationPayload
): Promise<void> {
  const createdAt = context.clock.getCurrentTime();
  const notification = await insertNotification(transaction, { userId, kind, payload, createdAt });
  await enqueueJob(transaction, DELIVER_NOTIFICATION_JOB, notification.id);
}

async function deliverNotification(context: ServerContext, notificationId: string): Promise<void> {
  const row = await findNotification(context.database, notificationId);
  if (!row) return;
  context.realtime.publishToUser(row.userId, 'notification:created', toNotification(row));

  const { title, body, ...target } = row.payload;
  await context.pushSender?.send(row.userId, title, body, {
    ...target,
    kind: row.kind,
    notificationId,
  });
}
