import type { ListingSummary } from '@zaure/domain/listings';
import type { Page, PageQuery } from '@zaure/domain/pagination';
import { MAX_WISHLIST_SIZE } from '@zaure/domain/wishlist';
import type { ServerContext } from '../../lib/context';
import { createNotFoundError, HttpError } from '../../lib/httpError';
import { createPage, decodeCursor, sequenceCursorSchema } from '../../lib/pagination';
import { lockUser } from '../accounts/users.repository';
import { toListingSummary } from '../listings/listings.mapper';
import { findListing } from '../listings/listings.repository';
import {
  insertWishlistItem,
  listWishlistItems,
  listWishlistListingIds,
} from './wishlist.repository';

/** Keeps a listing that is no longer verified. The app marks it by its status. */
export async function listWishlistListings(
  context: ServerContext,
  userId: string,
  { cursor, limit }: PageQuery
): Promise<Page<ListingSummary>> {
  const keyset = decodeCursor(sequenceCursorSchema, cursor);
  const rows = await listWishlistItems(context.database, userId, limit + 1, keyset?.sequenceNumber);
  return createPage(
    rows,
    limit,
    ({ listing }) => toListingSummary(context, listing),
    ({ sequenceNumber }) => ({ sequenceNumber })
  );
}

export async function addToWishlist(
  context: ServerContext,
  userId: string,
  listingId: string
): Promise<void> {
  const createdAt = context.clock.getCurrentTime();

  await context.database.transaction().execute(async (transaction) => {
    // The row lock prevents concurrent requests from exceeding MAX_WISHLIST_SIZE.
    await lockUser(transaction, userId);
    const listingIds = await listWishlistListingIds(transaction, userId);
    if (listingIds.includes(listingId)) return;

    const listing = await findListing(transaction, listingId);
    if (listing?.status !== 'verified') throw createNotFoundError('listing');
    if (listingIds.length >= MAX_WISHLIST_SIZE) {
      throw new HttpError(
        409,
        'wishlist_full',
        `Your wishlist holds up to ${MAX_WISHLIST_SIZE} properties. Remove one to save another.`
      );
    }
    await insertWishlistItem(transaction, { userId, listingId, createdAt });
  });
}
