import type { Selectable } from 'kysely';
import type { Database } from '../../lib/database';
import type { PasswordResets } from '../../lib/database.generated';

type PasswordResetRow = Selectable<PasswordResets>;

export async function replacePasswordReset(
  database: Database,
  reset: PasswordResetRow
): Promise<void> {
  await database
    .insertInto('passwordResets')
    .values(reset)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(reset))
    .execute();
}

/** Returns undefined when userId has no unexpired code. */
export function incrementResetAttemptCount(
  database: Database,
  userId: string,
  now: Date
): Promise<PasswordResetRow | undefined> {
  return database
    .updateTable('passwordResets')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('userId', '=', userId)
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
}

export async function deletePasswordReset(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('passwordResets').where('userId', '=', userId).execute();
}
