import type { Page, PageQuery } from '@zaure/domain/pagination';
import type {
  ListingApproval,
  ListingVerification,
  VerificationQueueItem,
} from '@zaure/domain/verification';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { createNotFoundError } from '../../lib/httpError';
import { createPage, decodeCursor, timeSequenceCursorSchema } from '../../lib/pagination';
import { toPublicUser, toUser } from '../accounts/users.mapper';
import { getUser } from '../accounts/users.repository';
import { findListingDetail } from '../listings/details.repository';
import { toListingSummary, toListingWithAddress } from '../listings/listings.mapper';
import { isSubmittedListing } from '../listings/listings.repository';
import { findLocation } from '../locations/locations.repository';
import { countReportsAgainstUser } from '../moderation/reports.repository';
import {
  countVerifiedListings,
  findApproval,
  listPendingListings,
  type QueueRow,
} from './verification.repository';

function toQueueItem(context: ServerContext, row: QueueRow): VerificationQueueItem {
  return {
    ...toListingSummary(context, row.listing),
    owner: toPublicUser(context, row.owner),
    submittedAt: row.submittedAt.toISOString(),
    wasVerified: row.verifiedAt !== null,
  };
}

export async function listVerificationQueue(
  context: ServerContext,
  { cursor, limit }: PageQuery
): Promise<Page<VerificationQueueItem>> {
  const keyset = decodeCursor(timeSequenceCursorSchema, cursor);
  return createPage(
    await listPendingListings(context.database, keyset, limit + 1),
    limit,
    (row) => toQueueItem(context, row),
    (row) => ({ time: row.submittedAt, sequenceNumber: row.sequenceNumber })
  );
}

async function findLastApproval(
  database: Database,
  listingId: string
): Promise<ListingApproval | undefined> {
  const approval = await findApproval(database, listingId);
  if (!approval?.fields.locationId) return undefined;
  return {
    approvedAt: approval.approvedAt.toISOString(),
    fields: approval.fields,
    location: (await findLocation(database, approval.fields.locationId)) ?? null,
    photoIds: approval.photoIds,
  };
}

export async function getListingVerification(
  context: ServerContext,
  listingId: string
): Promise<ListingVerification> {
  const row = await findListingDetail(context.database, listingId);
  if (!row || !isSubmittedListing(row)) throw createNotFoundError('listing');
  return {
    listing: toListingWithAddress(context, row),
    owner: toUser(context, await getUser(context.database, row.ownerId)),
    verifiedListingCount: await countVerifiedListings(context.database, row.ownerId),
    reportCount: await countReportsAgainstUser(context.database, row.ownerId),
    lastApproval: (await findLastApproval(context.database, listingId)) ?? null,
    lastRejectionReason: row.rejectionReason,
  };
}
