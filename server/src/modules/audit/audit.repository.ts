import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database, Transaction } from '../../lib/database';
import type { AuditEntries } from '../../lib/database.generated';
import type { TimeSequenceKeyset } from '../../lib/pagination';
import { selectPublicUser, type PublicUserRow } from '../accounts/users.repository';

export interface AuditEntryRow extends Selectable<AuditEntries> {
  admin: PublicUserRow;
  user: PublicUserRow;
}

interface AuditListOptions {
  userId: string | undefined;
  before: TimeSequenceKeyset | undefined;
  rowCount: number;
}

export async function insertAuditEntry(
  transaction: Transaction,
  entry: Insertable<AuditEntries>
): Promise<void> {
  await transaction.insertInto('auditEntries').values(entry).execute();
}

/** Newest first. */
export function listAuditRows(
  database: Database,
  { userId, before, rowCount }: AuditListOptions
): Promise<AuditEntryRow[]> {
  let query = database
    .selectFrom('auditEntries')
    .selectAll()
    .select([
      selectPublicUser('auditEntries.adminId').as('admin'),
      selectPublicUser('auditEntries.userId').as('user'),
    ]);
  if (userId) query = query.where('userId', '=', userId);
  if (before) {
    query = query.where(
      sql<boolean>`(created_at, sequence_number) < (${before.time}, ${before.sequenceNumber})`
    );
  }
  return query
    .orderBy('createdAt', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(rowCount)
    .execute();
}
