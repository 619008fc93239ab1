import type { Role } from '@zaure/domain/accounts';
import {
  expressionBuilder,
  sql,
  type Insertable,
  type RawBuilder,
  type Selectable,
  type Updateable,
} from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database, Transaction } from '../../lib/database';
import type { DB, Users } from '../../lib/database.generated';

export type UserRow = Selectable<Users>;

export interface PublicUserRow extends Pick<UserRow, 'id' | 'displayName' | 'avatarKey'> {
  /** A string when the row is nested in another as JSON. */
  createdAt: Date | string;
}

/** Nests the user that `userIdColumn` refers to in another query's row, for toPublicUser. */
export function selectPublicUser(userIdColumn: string): RawBuilder<PublicUserRow> {
  return jsonObjectFrom(
    expressionBuilder<DB>()
      .selectFrom('users as publicUser')
      .select([
        'publicUser.id',
        'publicUser.displayName',
        'publicUser.avatarKey',
        'publicUser.createdAt',
      ])
      .where('publicUser.id', '=', sql.ref<string>(userIdColumn))
  ).$notNull();
}

/** False when the user in `userIdColumn` is suspended, has requested deletion or was erased. */
export function isUserActive(userIdColumn: string): RawBuilder<boolean> {
  return sql`(
    SELECT num_nonnulls(suspended_at, deletion_requested_at, erased_at) = 0
    FROM users WHERE users.id = ${sql.ref(userIdColumn)}
  )`;
}

/** Returns undefined when another account has the same email or phone. */
export function insertUser(
  database: Database,
  user: Insertable<Users>
): Promise<UserRow | undefined> {
  return database
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function getUser(database: Database, userId: string): Promise<UserRow> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

/** FOR NO KEY UPDATE does not block inserts that only refer to the user. */
export function lockUser(transaction: Transaction, userId: string): Promise<UserRow> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export function updateUser(
  database: Database,
  userId: string,
  changes: Updateable<Users>
): Promise<UserRow> {
  return database
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** `identifier` is a normalized email address or phone number. */
export function findUserByIdentifier(
  database: Database,
  identifier: string
): Promise<UserRow | undefined> {
  return database
    .selectFrom('users')
    .selectAll()
    .where((builder) => builder.or({ email: identifier, phone: identifier }))
    .executeTakeFirst();
}

export async function addUserRole(database: Database, userId: string, role: Role): Promise<void> {
  await database
    .updateTable('users')
    .set({ roles: sql`array_append(roles, ${role})` })
    .where('id', '=', userId)
    .where(sql<boolean>`${role} <> ALL (roles)`)
    .execute();
}
