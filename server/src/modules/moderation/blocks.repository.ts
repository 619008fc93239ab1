import type { ContactRestriction } from '@zaure/domain/moderation';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../../lib/database';
import { selectPublicUser, type PublicUserRow } from '../accounts/users.repository';

interface BlockKey {
  blockerId: string;
  blockedId: string;
}

interface BlockRow {
  sequenceNumber: number;
  createdAt: Date;
  user: PublicUserRow;
}

/** True when userId has blocked the user in `otherUserIdColumn`, or was blocked by that user. */
export function hasBlockBetween(userId: string, otherUserIdColumn: string): RawBuilder<boolean> {
  return sql`(${sql.ref(otherUserIdColumn)} IN (
    SELECT blocked_id FROM user_blocks WHERE blocker_id = ${userId}
    UNION ALL
    SELECT blocker_id FROM user_blocks WHERE blocked_id = ${userId}
  ))`;
}

export function selectContactRestriction(
  viewerId: string,
  recipientId: Expression<string> | string
): RawBuilder<ContactRestriction | null> {
  return sql`(
    SELECT CASE
      WHEN recipient.erased_at IS NOT NULL THEN 'erased'
      WHEN EXISTS (
        SELECT FROM user_blocks WHERE blocker_id = ${viewerId} AND blocked_id = recipient.id
      ) THEN 'blocked_by_viewer'
      WHEN EXISTS (
        SELECT FROM user_blocks WHERE blocker_id = recipient.id AND blocked_id = ${viewerId}
      ) THEN 'blocked_by_recipient'
    END
    FROM users recipient WHERE recipient.id = ${recipientId}
  )`;
}

export async function insertUserBlock(database: Database, key: BlockKey, now: Date): Promise<void> {
  await database
    .insertInto('userBlocks')
    .values({ ...key, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteUserBlock(database: Database, key: BlockKey): Promise<void> {
  await database
    .deleteFrom('userBlocks')
    .where((builder) => builder.and(key))
    .execute();
}

/** Newest first. */
export function listUserBlocks(
  database: Database,
  blockerId: string,
  rowCount: number,
  beforeSequenceNumber = Number.MAX_SAFE_INTEGER
): Promise<BlockRow[]> {
  return database
    .selectFrom('userBlocks')
    .select(['sequenceNumber', 'createdAt', selectPublicUser('userBlocks.blockedId').as('user')])
    .where('blockerId', '=', blockerId)
    .where('sequenceNumber', '<', beforeSequenceNumber)
    .orderBy('sequenceNumber', 'desc')
    .limit(rowCount)
    .execute();
}
