import type { AuditAction, AuditDetails, AuditEntry, AuditQuery } from '@zaure/domain/audit';
import type { Page } from '@zaure/domain/pagination';
import type { ServerContext } from '../../lib/context';
import type { Transaction } from '../../lib/database';
import { createPage, decodeCursor, timeSequenceCursorSchema } from '../../lib/pagination';
import { toPublicUser } from '../accounts/users.mapper';
import { insertAuditEntry, listAuditRows, type AuditEntryRow } from './audit.repository';

interface AuditEntryInput {
  adminId: string;
  action: AuditAction;
  /** The account that the action affected. */
  userId: string;
  /** A record of the kind in RECORD_KIND_BY_AUDIT_ACTION. Defaults to userId. */
  recordId?: string;
  details?: AuditDetails;
}

/** Pass the transaction of the action: the entry then exists exactly when the action took effect. */
export function recordAuditEntry(
  context: ServerContext,
  transaction: Transaction,
  { adminId, action, userId, recordId = userId, details = {} }: AuditEntryInput
): Promise<void> {
  const createdAt = context.clock.getCurrentTime();
  return insertAuditEntry(transaction, { adminId, action, userId, recordId, details, createdAt });
}

export async function listAuditEntries(
  context: ServerContext,
  { userId, cursor, limit }: AuditQuery
): Promise<Page<AuditEntry>> {
  const rows = await listAuditRows(context.database, {
    userId,
    before: decodeCursor(timeSequenceCursorSchema, cursor),
    rowCount: limit + 1,
  });
  return createPage(
    rows,
    limit,
    (row) => toAuditEntry(context, row),
    ({ createdAt, sequenceNumber }) => ({ time: createdAt, sequenceNumber })
  );
}

function toAuditEntry(context: ServerContext, row: AuditEntryRow): AuditEntry {
  return {
    id: row.id,
    action: row.action,
    admin: toPublicUser(context, row.admin),
    user: toPublicUser(context, row.user),
    recordId: row.recordId,
    details: row.details,
    createdAt: row.createdAt.toISOString(),
  };
}
