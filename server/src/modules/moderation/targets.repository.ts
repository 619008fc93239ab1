import type { ReportTarget, ReportTargetType } from '@zaure/domain/moderation';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../lib/database';

/**
 * The id of the user who is responsible for the target. Undefined when the target was erased or
 * was never visible to viewerId.
 */
export async function findTargetUserId(
  database: Database,
  viewerId: string,
  { type, id }: ReportTarget
): Promise<string | undefined> {
  const userIdQueries: Record<ReportTargetType, RawBuilder<string>> = {
    listing: sql`(SELECT owner_id FROM listings WHERE id = ${id} AND verified_at IS NOT NULL)`,
    review: sql`(SELECT author_id FROM reviews WHERE id = ${id})`,
    rental_request: sql`(SELECT tenant_id FROM rental_requests WHERE id = ${id})`,
    message: sql`(SELECT sender_id FROM messages WHERE id = ${id} AND recipient_id = ${viewerId})`,
    user: sql.val(id),
  };
  const user = await database
    .selectFrom('users')
    .select(['id', 'erasedAt'])
    .where('id', '=', userIdQueries[type])
    .executeTakeFirst();
  // The starCount of a review stays public after its author is erased.
  if (user?.erasedAt && type !== 'review') return undefined;
  return user?.id;
}
