import type { ModeratedReview } from '@zaure/domain/moderation';
import type { Page, PageQuery } from '@zaure/domain/pagination';
import type { ServerContext } from '../../lib/context';
import { createPage, decodeCursor, sequenceCursorSchema } from '../../lib/pagination';
import { recordAuditEntry } from '../audit/audit.service';
import { notifyUser } from '../notifications/delivery.service';
import { toReview } from '../reviews/reviews.mapper';
import { listAllReviews } from '../reviews/reviews.repository';
import { recomputeListingRating } from '../reviews/reviews.service';
import { lockReview, updateReviewVisibility } from './content.repository';
import { closeReports } from './reports.repository';
import { assertAdminUnaffected } from './reports.service';

export async function listRecentReviews(
  context: ServerContext,
  { cursor, limit }: PageQuery
): Promise<Page<ModeratedReview>> {
  const keyset = decodeCursor(sequenceCursorSchema, cursor);
  return createPage(
    await listAllReviews(context.database, limit + 1, keyset?.sequenceNumber),
    limit,
    (row) => ({ ...toReview(context, row), hiddenReason: row.hiddenReason }),
    ({ sequenceNumber }) => ({ sequenceNumber })
  );
}

/** Also resolves the review's open reports. A review that is already hidden keeps its reason. */
export function hideReview(
  context: ServerContext,
  adminId: string,
  reviewId: string,
  reason: string
): Promise<void> {
  const hiddenAt = context.clock.getCurrentTime();
  return context.database.transaction().execute(async (transaction) => {
    const review = await lockReview(transaction, reviewId);
    assertAdminUnaffected(adminId, [review.authorId, review.ownerId]);
    await closeReports(transaction, { targetId: reviewId }, 'resolved');
    if (review.hiddenAt) return;

    await updateReviewVisibility(transaction, reviewId, { hiddenAt, hiddenReason: reason });
    await recomputeListingRating(transaction, review.listingId);
    await notifyUser(context, transaction, review.authorId, 'review_hidden', {
      title: 'We hid your review',
      body: reason,
      path: `bookings/${review.bookingId}`,
      mode: 'tenant',
      listingId: review.listingId,
    });
    await recordAuditEntry(context, transaction, {
      adminId,
      action: 'review_hidden',
      userId: review.authorId,
      recordId: reviewId,
    });
  });
}

export function restoreReview(
  context: ServerContext,
  adminId: string,
  reviewId: string
): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const review = await lockReview(transaction, reviewId);
    assertAdminUnaffected(adminId, [review.authorId, review.ownerId]);
    if (!review.hiddenAt) return;

    await updateReviewVisibility(transaction, reviewId, { hiddenAt: null, hiddenReason: null });
    await recomputeListingRating(transaction, review.listingId);
    await recordAuditEntry(context, transaction, {
      adminId,
      action: 'review_restored',
      userId: review.authorId,
      recordId: reviewId,
    });
  });
}
