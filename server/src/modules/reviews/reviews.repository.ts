import type { RatingFrequency } from '@zaure/domain/reviews';
import {
  sql,
  type Insertable,
  type NotNull,
  type Selectable,
  type SelectQueryBuilder,
} from 'kysely';
import type { Database } from '../../lib/database';
import type { DB, Reviews } from '../../lib/database.generated';
import { selectPublicUser, type PublicUserRow } from '../accounts/users.repository';

export type ReviewRow = Selectable<Reviews>;

export interface ReviewDetailRow extends ReviewRow {
  author: PublicUserRow;
  listingTitle: string;
}

/** The reviews of one listing, or of all the listings of one owner. */
export type ReviewScope = { listingId: string } | { ownerId: string };

/** Returns undefined when the booking already has a review. */
export function insertReview(
  database: Database,
  review: Insertable<Reviews>
): Promise<ReviewRow | undefined> {
  return database
    .insertInto('reviews')
    .values(review)
    .onConflict((conflict) => conflict.column('bookingId').doNothing())
    .returningAll()
    .executeTakeFirst();
}

function selectVisibleReviews(
  database: Database,
  scope: ReviewScope
): SelectQueryBuilder<DB, 'reviews', object> {
  const query = database.selectFrom('reviews').where('reviews.hiddenAt', 'is', null);
  return 'listingId' in scope
    ? query.where('reviews.listingId', '=', scope.listingId)
    : query.where('reviews.ownerId', '=', scope.ownerId);
}

/** Newest first. */
function listReviewDetails(
  query: SelectQueryBuilder<DB, 'reviews', object>,
  rowCount: number,
  beforeSequenceNumber = Number.MAX_SAFE_INTEGER
): Promise<ReviewDetailRow[]> {
  return query
    .innerJoin('listings', 'listings.id', 'reviews.listingId')
    .selectAll('reviews')
    .select(['listings.title as listingTitle', selectPublicUser('reviews.authorId').as('author')])
    .where('reviews.sequenceNumber', '<', beforeSequenceNumber)
    .orderBy('reviews.sequenceNumber', 'desc')
    .limit(rowCount)
    .$narrowType<{ listingTitle: NotNull }>()
    .execute();
}

export function listVisibleReviews(
  database: Database,
  scope: ReviewScope,
  rowCount: number,
  beforeSequenceNumber?: number
): Promise<ReviewDetailRow[]> {
  return listReviewDetails(selectVisibleReviews(database, scope), rowCount, beforeSequenceNumber);
}

/** The reviews of every listing, including hidden ones. */
export function listAllReviews(
  database: Database,
  rowCount: number,
  beforeSequenceNumber?: number
): Promise<ReviewDetailRow[]> {
  return listReviewDetails(database.selectFrom('reviews'), rowCount, beforeSequenceNumber);
}

export function listRatingFrequencies(
  database: Database,
  scope: ReviewScope
): Promise<RatingFrequency[]> {
  return selectVisibleReviews(database, scope)
    .select((builder) => ['starCount', builder.fn.countAll<number>().as('reviewCount')])
    .groupBy('starCount')
    .execute();
}

/** Both aggregates skip the reviews whose powerHours is null. */
export function getPowerReportStatistics(
  database: Database,
  listingId: string
): Promise<{ medianHours: number | null; reportCount: number }> {
  const medianHours = sql<number | null>`percentile_cont(0.5) WITHIN GROUP (ORDER BY power_hours)`;
  return selectVisibleReviews(database, { listingId })
    .select((builder) => [
      medianHours.as('medianHours'),
      builder.fn.count<number>('powerHours').as('reportCount'),
    ])
    .executeTakeFirstOrThrow();
}
