import type { Insertable, Selectable } from 'kysely';
import type { Database, Transaction } from '../../lib/database';
import type { Sessions } from '../../lib/database.generated';
import { prepareQuery } from '../../lib/preparedQuery';
import type { UserRow } from './users.repository';

type SessionRow = Selectable<Sessions>;

export interface AuthenticatedUser extends UserRow {
  sessionId: string;
}

export function insertSession(
  database: Database,
  session: Insertable<Sessions>
): Promise<SessionRow> {
  return database.insertInto('sessions').values(session).returningAll().executeTakeFirstOrThrow();
}

const querySessionUser = prepareQuery<{ sessionId: string }, AuthenticatedUser>(
  (bindArgument, database) =>
    database
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .selectAll('users')
      .select('sessions.id as sessionId')
      .where('sessions.id', '=', bindArgument('sessionId'))
      .where('users.suspendedAt', 'is', null)
);

export async function findSessionUser(
  database: Database,
  sessionId: string
): Promise<AuthenticatedUser | undefined> {
  const [user] = await querySessionUser(database, { sessionId });
  return user;
}

export function lockSession(
  transaction: Transaction,
  sessionId: string
): Promise<SessionRow | undefined> {
  return transaction
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', sessionId)
    .forUpdate()
    .executeTakeFirst();
}

export function lockSessionByRefreshToken(
  transaction: Transaction,
  tokenHash: string
): Promise<SessionRow | undefined> {
  return transaction
    .selectFrom('sessions')
    .innerJoin('refreshTokens', 'refreshTokens.sessionId', 'sessions.id')
    .selectAll('sessions')
    .where('refreshTokens.tokenHash', '=', tokenHash)
    .forUpdate('sessions')
    .executeTakeFirst();
}

export async function extendSession(
  database: Database,
  sessionId: string,
  expiresAt: Date
): Promise<void> {
  await database.updateTable('sessions').set({ expiresAt }).where('id', '=', sessionId).execute();
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

/** Returns the ids of the deleted sessions. */
export async function deleteUserSessions(
  database: Database,
  userId: string,
  keptSessionId?: string
): Promise<string[]> {
  const sessions = await database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keptSessionId ?? null)
    .returning('id')
    .execute();
  return sessions.map((session) => session.id);
}

export async function deleteExpiredSessions(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
}

export async function insertRefreshToken(
  database: Database,
  sessionId: string,
  tokenHash: string
): Promise<void> {
  await database.insertInto('refreshTokens').values({ sessionId, tokenHash }).execute();
}

export function findRefreshToken(
  database: Database,
  tokenHash: string
): Promise<{ sessionId: string } | undefined> {
  return database
    .selectFrom('refreshTokens')
    .select('sessionId')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
}

/** Returns the time of the token's first use, which is `now` unless it was used before. */
export async function markRefreshTokenUsed(
  database: Database,
  tokenHash: string,
  now: Date
): Promise<Date> {
  const { usedAt } = await database
    .updateTable('refreshTokens')
    .set((builder) => ({ usedAt: builder.fn.coalesce('usedAt', builder.val(now)) }))
    .where('tokenHash', '=', tokenHash)
    .returning('usedAt')
    .executeTakeFirstOrThrow();
  return usedAt ?? now;
}
