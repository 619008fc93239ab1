import type { Location } from '@zaure/domain/locations';
import { sql, type Expression, type Insertable, type RawBuilder, type Selectable } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database, Transaction } from '../../lib/database';
import type { Reports } from '../../lib/database.generated';
import { createNotFoundError } from '../../lib/httpError';
import { selectPublicUser, type PublicUserRow } from '../accounts/users.repository';
import { selectListingSummary, type ListingSummaryRow } from '../listings/summaries.repository';
import { selectLocation } from '../locations/locations.repository';

type ReportRow = Selectable<Reports>;

/** At most one of listing, review, rentalRequest and message is set. */
export interface ReportDetailRow extends ReportRow {
  reporter: PublicUserRow;
  reportedUser: PublicUserRow;
  reportCount: number;
  listing: ListingSummaryRow | null;
  review: { starCount: number; text: string } | null;
  rentalRequest: { location: Location; locationText: string; note: string } | null;
  message: { body: string; sentAt: Date | string } | null;
}

/** A second report of one target by one reporter replaces the first while that one is open. */
export function upsertReport(
  database: Database,
  report: Insertable<Reports>
): Promise<{ id: string }> {
  return database
    .insertInto('reports')
    .values(report)
    .onConflict((conflict) =>
      conflict
        .columns(['targetId', 'reporterId'])
        .where('status', '=', sql.lit('open'))
        .doUpdateSet({ reason: report.reason, note: report.note })
    )
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function getReport(database: Database, reportId: string): Promise<ReportRow> {
  return database
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', reportId)
    .executeTakeFirstOrThrow(() => createNotFoundError('report'));
}

/** Returns the number of reports that were open. */
export async function closeReports(
  transaction: Transaction,
  key: Pick<ReportRow, 'id'> | Pick<ReportRow, 'targetId'>,
  status: 'dismissed' | 'resolved'
): Promise<number> {
  const { numUpdatedRows } = await transaction
    .updateTable('reports')
    .set({ status })
    .where((builder) => builder.and(key))
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

function selectReportCount(userId: Expression<string> | string): RawBuilder<number> {
  return sql`(
    SELECT count(*) FROM reports counted
    WHERE counted.reported_user_id = ${userId} AND counted.status <> 'dismissed'
  )`;
}

/** Counts the reports of the user and of the user's content, except those that were dismissed. */
export async function countReportsAgainstUser(database: Database, userId: string): Promise<number> {
  const { reportCount } = await database
    .selectNoFrom(selectReportCount(userId).as('reportCount'))
    .executeTakeFirstOrThrow();
  return reportCount;
}

/** Oldest first. */
export function listOpenReports(
  database: Database,
  rowCount: number,
  afterSequenceNumber = 0
): Promise<ReportDetailRow[]> {
  return database
    .selectFrom('reports')
    .selectAll()
    .select(({ selectFrom }) => [
      selectPublicUser('reports.reporterId').as('reporter'),
      selectPublicUser('reports.reportedUserId').as('reportedUser'),
      selectReportCount(sql.ref('reports.reportedUserId')).as('reportCount'),
      selectListingSummary('reports.targetId').as('listing'),
      jsonObjectFrom(
        selectFrom('reviews')
          .select(['starCount', 'text'])
          .whereRef('reviews.id', '=', 'reports.targetId')
      ).as('review'),
      jsonObjectFrom(
        selectFrom('rentalRequests')
          .select([
            selectLocation('rentalRequests.locationId').$notNull().as('location'),
            'locationText',
            'rentalRequests.note',
          ])
          .whereRef('rentalRequests.id', '=', 'reports.targetId')
      ).as('rentalRequest'),
      jsonObjectFrom(
        selectFrom('messages')
          .select(['body', 'sentAt'])
          .whereRef('messages.id', '=', 'reports.targetId')
      ).as('message'),
    ])
    .where('status', '=', 'open')
    .where('sequenceNumber', '>', afterSequenceNumber)
    .orderBy('sequenceNumber')
    .limit(rowCount)
    .execute();
}
