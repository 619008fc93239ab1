import type { ReportTarget, ReportTargetType } from '@zaure/domain/moderation';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../lib/database';

/**
 * The id of the user who is responsible for `target`. It is undefined when that user was erased or
 * viewerId could never see the target.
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
    .select('id')
    .where('id', '=', userIdQueries[type])
    .where('erasedAt', 'is', null)
    .executeTakeFirst();
  return user?.id;
}
