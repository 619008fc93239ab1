import { sql, type NotNull, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database, Transaction } from '../../lib/database';
import type { DB, PendingErasures } from '../../lib/database.generated';
import type { TimeKeyset } from '../../lib/pagination';
import type { UserRow } from '../accounts/users.repository';

interface DeletionRequestRow extends UserRow {
  deletionRequestedAt: Date;
}

function selectDeletionRequests(
  database: Database
): SelectQueryBuilder<DB, 'users', DeletionRequestRow> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('deletionRequestedAt', 'is not', null)
    .where('erasedAt', 'is', null)
    .orderBy('deletionRequestedAt')
    .orderBy('id')
    .$narrowType<{ deletionRequestedAt: NotNull }>();
}

/** Oldest first. */
export function listDeletionRequests(
  database: Database,
  rowCount: number,
  after: TimeKeyset | undefined
): Promise<DeletionRequestRow[]> {
  let query = selectDeletionRequests(database);
  if (after) {
    query = query.where(sql<boolean>`(deletion_requested_at, id) > (${after.time}, ${after.id})`);
  }
  return query.limit(rowCount).execute();
}

export function listDueDeletionRequests(
  database: Database,
  latestRequestTime: Date
): Promise<DeletionRequestRow[]> {
  return selectDeletionRequests(database)
    .where('deletionRequestedAt', '<=', latestRequestTime)
    .execute();
}

/** Locks the user's row. Returns undefined without a deletion request, or after erasure. */
export function lockDeletionRequest(
  transaction: Transaction,
  userId: string
): Promise<DeletionRequestRow | undefined> {
  return selectDeletionRequests(transaction)
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function insertPendingErasure(transaction: Transaction, user: UserRow): Promise<void> {
  await transaction
    .insertInto('pendingErasures')
    .values({ userId: user.id, suspendedAt: user.suspendedAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function lockPendingErasure(
  transaction: Transaction,
  userId: string
): Promise<Selectable<PendingErasures> | undefined> {
  return transaction
    .selectFrom('pendingErasures')
    .selectAll()
    .where('userId', '=', userId)
    .forUpdate()
    .executeTakeFirst();
}

/** Each id is that of a user. */
export function listPendingErasures(database: Database): Promise<{ id: string }[]> {
  return database.selectFrom('pendingErasures').select('userId as id').execute();
}

export async function markTicketOpened(
  transaction: Transaction,
  userId: string,
  ticketOpenedAt: Date
): Promise<void> {
  await transaction
    .updateTable('pendingErasures')
    .set({ ticketOpenedAt })
    .where('userId', '=', userId)
    .execute();
}

export async function deletePendingErasure(
  transaction: Transaction,
  userId: string
): Promise<void> {
  await transaction.deleteFrom('pendingErasures').where('userId', '=', userId).execute();
}
