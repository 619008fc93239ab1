import { toPowerReports } from '@zaure/domain/livingConditions';
import type { PageQuery } from '@zaure/domain/pagination';
import {
  summarizeRatings,
  type Review,
  type ReviewInput,
  type ReviewPage,
} from '@zaure/domain/reviews';
import { formatCount, getFirstName } from '@zaure/domain/text';
import type { ServerContext } from '../../lib/context';
import type { Transaction } from '../../lib/database';
import { createNotFoundError, HttpError } from '../../lib/httpError';
import { createPage, decodeCursor, sequenceCursorSchema } from '../../lib/pagination';
import type { PublicUserRow } from '../accounts/users.repository';
import { findBooking } from '../bookings/bookings.repository';
import {
  findListing,
  isSubmittedListing,
  lockListing,
  updateListing,
} from '../listings/listings.repository';
import { notifyUser } from '../notifications/delivery.service';
import { toReview } from './reviews.mapper';
import {
  getPowerReportStatistics,
  insertReview,
  listRatingFrequencies,
  listVisibleReviews,
  type ReviewScope,
} from './reviews.repository';

/**
 * Updates the star rating and the reported power hours. Call it in the transaction that adds, hides
 * or restores a review of listingId.
 */
export async function recomputeListingRating(
  transaction: Transaction,
  listingId: string
): Promise<void> {
  // Without the row lock, two parallel transactions would each omit the other's review.
  await lockListing(transaction, listingId);
  const frequencies = await listRatingFrequencies(transaction, { listingId });
  const { ratingAverage, ratingCount } = summarizeRatings(frequencies);
  const { medianHours, reportCount } = await getPowerReportStatistics(transaction, listingId);
  const powerReports = toPowerReports(medianHours, reportCount);
  await updateListing(transaction, listingId, { ratingAverage, ratingCount, ...powerReports });
}

export async function createBookingReview(
  context: ServerContext,
  author: PublicUserRow,
  bookingId: string,
  input: ReviewInput
): Promise<Review> {
  const booking = await findBooking(context.database, bookingId);
  if (booking?.tenantId !== author.id) throw createNotFoundError('booking');
  // The booking needs no lock: a review also stays when support cancels the booking later.
  if (booking.status !== 'completed') {
    throw new HttpError(
      409,
      'booking_not_completed',
      'You can review a stay once it is completed.'
    );
  }
  const { listingId, ownerId } = booking;
  const createdAt = context.clock.getCurrentTime();

  return context.database.transaction().execute(async (transaction) => {
    const listing = await lockListing(transaction, listingId);
    if (!isSubmittedListing(listing)) throw createNotFoundError('listing');

    const values = { ...input, bookingId, listingId, ownerId, authorId: author.id, createdAt };
    const review = await insertReview(transaction, values);
    if (!review) throw new HttpError(409, 'review_exists', 'You have already reviewed this stay.');

    await recomputeListingRating(transaction, listingId);
    await notifyUser(context, transaction, ownerId, 'review_received', {
      title: `${getFirstName(author.displayName)} reviewed your place`,
      body: `${formatCount(review.starCount, 'star')} for ${listing.title}.`,
      path: `listings/${listingId}/reviews`,
      mode: 'owner',
      listingId,
      bookingId,
    });
    return toReview(context, { ...review, author, listingTitle: listing.title });
  });
}

export async function listReviews(
  context: ServerContext,
  scope: ReviewScope,
  { cursor, limit }: PageQuery
): Promise<ReviewPage> {
  const keyset = decodeCursor(sequenceCursorSchema, cursor);
  const [rows, frequencies] = await Promise.all([
    listVisibleReviews(context.database, scope, limit + 1, keyset?.sequenceNumber),
    keyset ? null : listRatingFrequencies(context.database, scope),
  ]);
  const page = createPage(
    rows,
    limit,
    (row) => toReview(context, row),
    ({ sequenceNumber }) => ({ sequenceNumber })
  );
  return { ...page, summary: frequencies && summarizeRatings(frequencies) };
}

/** Reviews stay readable while a listing is paused or pending again. */
export async function listListingReviews(
  context: ServerContext,
  listingId: string,
  pageQuery: PageQuery
): Promise<ReviewPage> {
  const listing = await findListing(context.database, listingId);
  if (!listing?.verifiedAt) throw createNotFoundError('listing');
  return listReviews(context, { listingId }, pageQuery);
}
