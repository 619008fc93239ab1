import type { Report, ReportedContent } from '@zaure/domain/moderation';
import type { ServerContext } from '../../lib/context';
import { toPublicUser } from '../accounts/users.mapper';
import { toListingSummary } from '../listings/listings.mapper';
import type { ReportDetailRow } from './reports.repository';

function toReportedContent(
  context: ServerContext,
  { listing, review, rentalRequest, message }: ReportDetailRow
): ReportedContent {
  if (listing) return { type: 'listing', listing: toListingSummary(context, listing) };
  if (review) return { type: 'review', ...review };
  if (rentalRequest) return { type: 'rental_request', ...rentalRequest };
  if (message) {
    return { type: 'message', body: message.body, sentAt: new Date(message.sentAt).toISOString() };
  }
  return { type: 'user' };
}

export function toReport(context: ServerContext, row: ReportDetailRow): Report {
  return {
    id: row.id,
    targetId: row.targetId,
    content: toReportedContent(context, row),
    reason: row.reason,
    note: row.note,
    reporter: toPublicUser(context, row.reporter),
    reportedUser: toPublicUser(context, row.reportedUser),
    reportCount: row.reportCount,
    createdAt: row.createdAt.toISOString(),
  };
}
