import type { BlockedUser, ContactRestriction } from '@zaure/domain/moderation';
import type { Page, PageQuery } from '@zaure/domain/pagination';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { createNotFoundError, HttpError } from '../../lib/httpError';
import { createPage, decodeCursor, sequenceCursorSchema } from '../../lib/pagination';
import { toPublicUser } from '../accounts/users.mapper';
import { cancelOpenInspections } from '../inspections/closing.service';
import { insertUserBlock, listUserBlocks, selectContactRestriction } from './blocks.repository';
import { findTargetUserId } from './targets.repository';

const RESTRICTION_MESSAGES: Record<ContactRestriction, string> = {
  erased: 'This person has left Zaure.',
  blocked_by_viewer: 'You blocked this person. Unblock them to send a message.',
  blocked_by_recipient: 'This person is not taking messages from you.',
};

export async function assertCanContact(
  database: Database,
  senderId: string,
  recipientId: string
): Promise<void> {
  const { restriction } = await database
    .selectNoFrom(selectContactRestriction(senderId, recipientId).as('restriction'))
    .executeTakeFirstOrThrow();
  if (restriction)
    throw new HttpError(403, 'contact_restricted', RESTRICTION_MESSAGES[restriction]);
}

export async function blockUser(
  context: ServerContext,
  blockerId: string,
  blockedId: string
): Promise<void> {
  const { database, clock } = context;
  if (blockedId === blockerId)
    throw new HttpError(403, 'own_account', 'You cannot block yourself.');
  if (!(await findTargetUserId(database, blockerId, { type: 'user', id: blockedId }))) {
    throw createNotFoundError('person');
  }
  await insertUserBlock(database, { blockerId, blockedId }, clock.getCurrentTime());
  await cancelOpenInspections(context, blockerId, blockedId);
}

export async function listBlockedUsers(
  context: ServerContext,
  blockerId: string,
  { cursor, limit }: PageQuery
): Promise<Page<BlockedUser>> {
  const keyset = decodeCursor(sequenceCursorSchema, cursor);
  return createPage(
    await listUserBlocks(context.database, blockerId, limit + 1, keyset?.sequenceNumber),
    limit,
    (row) => ({ ...toPublicUser(context, row.user), blockedAt: row.createdAt.toISOString() }),
    ({ sequenceNumber }) => ({ sequenceNumber })
  );
}
