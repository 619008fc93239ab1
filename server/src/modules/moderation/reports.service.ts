import type { Report, ReportDecision, ReportInput } from '@zaure/domain/moderation';
import type { Page, PageQuery } from '@zaure/domain/pagination';
import type { ServerContext } from '../../lib/context';
import { createNotFoundError, HttpError } from '../../lib/httpError';
import { createPage, decodeCursor, sequenceCursorSchema } from '../../lib/pagination';
import type { RateLimit } from '../../lib/rateLimiter';
import { recordAuditEntry } from '../audit/audit.service';
import { toReport } from './reports.mapper';
import { closeReports, getReport, listOpenReports, upsertReport } from './reports.repository';
import { findTargetUserId } from './targets.repository';

const REPORT_LIMIT: RateLimit = {
  name: 'reports',
  maxCount: 20,
  windowSeconds: 60 * 60,
  message: 'You can send 20 reports an hour. Try again later.',
};

const STATUS_BY_DECISION = { dismiss: 'dismissed', resolve: 'resolved' } as const;

export async function createReport(
  { database, clock, rateLimiter }: ServerContext,
  reporterId: string,
  input: ReportInput
): Promise<{ id: string }> {
  await rateLimiter.countAttempt(REPORT_LIMIT, reporterId);
  const target = { type: input.targetType, id: input.targetId };
  const reportedUserId = await findTargetUserId(database, reporterId, target);
  if (!reportedUserId) throw createNotFoundError('item');
  if (reportedUserId === reporterId) {
    throw new HttpError(403, 'own_account', 'You cannot report yourself or what you posted.');
  }
  const createdAt = clock.getCurrentTime();
  return upsertReport(database, { ...input, reporterId, reportedUserId, createdAt });
}

export async function listReportQueue(
  context: ServerContext,
  { cursor, limit }: PageQuery
): Promise<Page<Report>> {
  const keyset = decodeCursor(sequenceCursorSchema, cursor);
  return createPage(
    await listOpenReports(context.database, limit + 1, keyset?.sequenceNumber),
    limit,
    (row) => toReport(context, row),
    ({ sequenceNumber }) => ({ sequenceNumber })
  );
}

/** An admin does not moderate a case that affects their own account. */
export function assertAdminUnaffected(adminId: string, affectedUserIds: string[]): void {
  if (!affectedUserIds.includes(adminId)) return;
  throw new HttpError(403, 'own_account', 'This concerns you, so another admin must decide it.');
}

export function decideReport(
  context: ServerContext,
  adminId: string,
  reportId: string,
  decision: ReportDecision
): Promise<void> {
  const status = STATUS_BY_DECISION[decision];
  return context.database.transaction().execute(async (transaction) => {
    const { reportedUserId } = await getReport(transaction, reportId);
    assertAdminUnaffected(adminId, [reportedUserId]);
    const closedCount = await closeReports(transaction, { id: reportId }, status);
    if (closedCount === 0)
      throw new HttpError(409, 'report_closed', 'This report is already closed.');

    await recordAuditEntry(context, transaction, {
      adminId,
      action: `report_${status}`,
      userId: reportedUserId,
      recordId: reportId,
    });
  });
}
