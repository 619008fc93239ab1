import type {
  PushPreferenceInput,
  PushPreferences,
  PushTokenInput,
} from '@zaure/domain/notifications';
import type { Database, Transaction } from '../../lib/database';

export async function getPushPreferences(
  database: Database,
  userId: string
): Promise<PushPreferences> {
  const rows = await database
    .selectFrom('mutedPushCategories')
    .select('category')
    .where('userId', '=', userId)
    .orderBy('category')
    .execute();
  return { mutedCategories: rows.map((row) => row.category) };
}

export async function setPushPreference(
  database: Database,
  userId: string,
  { category, isEnabled }: PushPreferenceInput
): Promise<void> {
  if (isEnabled) {
    await database
      .deleteFrom('mutedPushCategories')
      .where((builder) => builder.and({ userId, category }))
      .execute();
  } else {
    await database
      .insertInto('mutedPushCategories')
      .values({ userId, category })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Replaces the token of sessionId, and takes `token` from any other session that has it. */
export async function replacePushToken(
  transaction: Transaction,
  sessionId: string,
  { token, platform }: PushTokenInput
): Promise<void> {
  await transaction.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
  await transaction
    .insertInto('pushTokens')
    .values({ token, sessionId, platform })
    .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionId, platform }))
    .execute();
}
