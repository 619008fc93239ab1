import {
  CATEGORY_BY_NOTIFICATION_KIND,
  type NotificationKind,
  type NotificationPayload,
} from '@zaure/domain/notifications';
import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import type { ServerContext } from '../../lib/context';
import type { Transaction } from '../../lib/database';
import { enqueueJob, type Job } from '../../lib/jobQueue';
import { PROVIDER_TIMEOUT_MS } from '../../lib/providerCalls';
import { waitWithTimeout } from '../../lib/timeout';
import {
  insertNotificationBatch,
  listUndeliveredNotifications,
  markBatchDelivered,
  type UndeliveredNotificationRow,
} from './delivery.repository';

const BATCH_SIZE = 1_000;
const PUSH_CONCURRENCY = 25;
// Runs after jobs of the default priority, so a mass alert cannot delay a refund.
const BULK_JOB_PRIORITY = 1;

export const DELIVER_NOTIFICATIONS_JOB: Job = { name: 'deliver_notifications', run: deliverBatch };

/** Adds to the in-app list in `transaction`. The socket event and the push follow the commit. */
export function notifyUser(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
  kind: NotificationKind,
  payload: NotificationPayload
): Promise<void> {
  return notifyUsers(context, transaction, [userId], kind, payload);
}

/** As notifyUser, with one insert, one job and one socket broadcast per BATCH_SIZE recipients. */
export async function notifyUsers(
  context: ServerContext,
  transaction: Transaction,
  userIds: string[],
  kind: NotificationKind,
  payload: NotificationPayload
): Promise<void> {
  const createdAt = context.clock.getCurrentTime();
  const priority = userIds.length > 1 ? BULK_JOB_PRIORITY : undefined;
  for (let startIndex = 0; startIndex < userIds.length; startIndex += BATCH_SIZE) {
    const batch = { id: randomUUID(), userIds: userIds.slice(startIndex, startIndex + BATCH_SIZE) };
    await insertNotificationBatch(transaction, { ...batch, kind, payload, createdAt });
    await enqueueJob(transaction, DELIVER_NOTIFICATIONS_JOB, batch.id, priority);
  }
}

/** A retry repeats only the pushes that failed. */
async function deliverBatch(context: ServerContext, batchId: string): Promise<void> {
  const rows = await listUndeliveredNotifications(context.database, batchId);
  if (!rows[0]) return;
  const { kind, payload } = rows[0];
  const userIds = rows.map((row) => row.userId);
  context.realtime.publishToUsers(userIds, 'notification:created', { kind, payload });

  const errorsById = new Map<string, unknown>();
  await pLimit(PUSH_CONCURRENCY).map(rows, (row) =>
    sendPush(context, row).catch((error: unknown) => errorsById.set(row.id, error))
  );
  await markBatchDelivered(context.database, batchId, [...errorsById.keys()]);

  if (errorsById.size > 0) {
    const [firstError] = errorsById.values();
    throw new Error(
      `${errorsById.size} of ${rows.length} pushes failed for batchId ${batchId}: ${firstError}`
    );
  }
}

async function sendPush(context: ServerContext, row: UndeliveredNotificationRow): Promise<void> {
  const category = CATEGORY_BY_NOTIFICATION_KIND[row.kind];
  if (!context.pushSender || row.readAt || row.mutedCategories.includes(category)) return;

  const { title, body, ...target } = row.payload;
  // expo-notifications posts an Android push to the channel that data.channelId names.
  const data = { ...target, kind: row.kind, notificationId: row.id, channelId: category };
  const delivery = context.pushSender.send(row.userId, title, body, data);
  await waitWithTimeout(delivery, PROVIDER_TIMEOUT_MS);
}
