import type {
  OwnerListing,
  OwnerListingsQuery,
  OwnerListingSummary,
} from '@zaure/domain/listingDrafts';
import type { Listing } from '@zaure/domain/listings';
import type { Page } from '@zaure/domain/pagination';
import type { ServerContext } from '../../lib/context';
import { createNotFoundError } from '../../lib/httpError';
import { createPage, decodeCursor, sequenceCursorSchema } from '../../lib/pagination';
import type { UserRow } from '../accounts/users.repository';
import { findListingDetail, listOwnerListingDetails } from './details.repository';
import {
  toListingWithAddress,
  toOwnerListing,
  toOwnerListingSummary,
  toPublicListing,
} from './listings.mapper';
import { isSubmittedListing } from './listings.repository';

/** Returns only the fields that are visible to `viewer`. `viewer` is undefined when signed out. */
export async function getListingForViewer(
  context: ServerContext,
  viewer: UserRow | undefined,
  listingId: string
): Promise<Listing | OwnerListing> {
  const row = await findListingDetail(context.database, listingId, viewer?.id);
  if (!row) throw createNotFoundError('listing');
  if (row.ownerId === viewer?.id) return toOwnerListing(context, row);
  if (!isSubmittedListing(row)) throw createNotFoundError('listing');
  if (viewer?.roles.includes('admin')) return toOwnerListing(context, row);

  if (row.hasViewerInspection) return toListingWithAddress(context, row);
  const { viewerBookings } = row;
  if (viewerBookings.some(({ status }) => status === 'confirmed' || status === 'completed')) {
    return toListingWithAddress(context, row);
  }
  if (row.status === 'verified' || viewerBookings.length > 0) return toPublicListing(context, row);
  throw createNotFoundError('listing');
}

export async function findVerifiedListing(
  context: ServerContext,
  listingId: string
): Promise<Listing | undefined> {
  const row = await findListingDetail(context.database, listingId);
  if (!row || !isSubmittedListing(row) || row.status !== 'verified') return undefined;
  return toPublicListing(context, row);
}

export async function getOwnerListing(
  context: ServerContext,
  ownerId: string,
  listingId: string
): Promise<OwnerListing> {
  const row = await findListingDetail(context.database, listingId);
  if (row?.ownerId !== ownerId) throw createNotFoundError('listing');
  return toOwnerListing(context, row);
}

export async function listOwnerListings(
  context: ServerContext,
  ownerId: string,
  { status, cursor, limit }: OwnerListingsQuery
): Promise<Page<OwnerListingSummary>> {
  const rows = await listOwnerListingDetails(context.database, ownerId, {
    status,
    beforeSequenceNumber: decodeCursor(sequenceCursorSchema, cursor)?.sequenceNumber,
    rowCount: limit + 1,
  });
  return createPage(
    rows,
    limit,
    (row) => toOwnerListingSummary(context, row),
    ({ sequenceNumber }) => ({ sequenceNumber })
  );
}
