import { sql } from 'kysely';
import type { Transaction } from '../../lib/database';
import { createNotFoundError } from '../../lib/httpError';
import type { RentalRequestRow } from '../rentalRequests/rentalRequests.repository';
import type { ReviewRow } from '../reviews/reviews.repository';

export async function lockReview(transaction: Transaction, reviewId: string): Promise<ReviewRow> {
  // Erasure locks a listing before its reviews, and the reverse order could deadlock with it.
  const listingId = transaction
    .selectFrom('reviews')
    .select('listingId')
    .where('id', '=', reviewId);
  await transaction
    .selectFrom('listings')
    .select('id')
    .where('id', '=', listingId)
    .forNoKeyUpdate()
    .execute();

  return transaction
    .selectFrom('reviews')
    .selectAll()
    .where('id', '=', reviewId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('review'));
}

export async function updateReviewVisibility(
  transaction: Transaction,
  reviewId: string,
  changes: Pick<ReviewRow, 'hiddenAt' | 'hiddenReason'>
): Promise<void> {
  await transaction.updateTable('reviews').set(changes).where('id', '=', reviewId).execute();
}

/** Throws a 404 if the request does not exist or was already taken down. */
export function markRentalRequestTakenDown(
  transaction: Transaction,
  rentalRequestId: string,
  takedownReason: string,
  now: Date
): Promise<RentalRequestRow> {
  return transaction
    .updateTable('rentalRequests')
    .set({ takedownReason, closedAt: sql`least(closed_at, expires_at, ${now})` })
    .where('id', '=', rentalRequestId)
    .where('takedownReason', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError('request'));
}
