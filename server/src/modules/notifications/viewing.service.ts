import type { Notification } from '@zaure/domain/notifications';
import type { Page, PageQuery } from '@zaure/domain/pagination';
import type { ServerContext } from '../../lib/context';
import { createPage, decodeCursor, timeSequenceCursorSchema } from '../../lib/pagination';
import { toNotification } from './notifications.mapper';
import { listNotificationRows } from './notifications.repository';

export async function listNotifications(
  { database }: ServerContext,
  userId: string,
  { cursor, limit }: PageQuery
): Promise<Page<Notification>> {
  const keyset = decodeCursor(timeSequenceCursorSchema, cursor);
  return createPage(
    await listNotificationRows(database, userId, limit + 1, keyset),
    limit,
    toNotification,
    ({ createdAt, sequenceNumber }) => ({ time: createdAt, sequenceNumber })
  );
}
