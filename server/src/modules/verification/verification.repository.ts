import { MAX_VERIFIED_LISTING_COUNT } from '@zaure/domain/verification';
import { sql, type Insertable, type NotNull, type Selectable } from 'kysely';
import type { Database, Transaction } from '../../lib/database';
import type { ListingApprovals } from '../../lib/database.generated';
import type { TimeSequenceKeyset } from '../../lib/pagination';
import { isUserActive, selectPublicUser, type PublicUserRow } from '../accounts/users.repository';
import { selectListingSummary, type ListingSummaryRow } from '../listings/summaries.repository';

export interface QueueRow {
  sequenceNumber: number;
  submittedAt: Date;
  verifiedAt: Date | null;
  listing: ListingSummaryRow;
  owner: PublicUserRow;
}

/** Oldest first. Excludes the listings of inactive owners, which cannot be verified. */
export function listPendingListings(
  database: Database,
  after: TimeSequenceKeyset | undefined,
  rowCount: number
): Promise<QueueRow[]> {
  let query = database
    .selectFrom('listings')
    .select([
      'sequenceNumber',
      'submittedAt',
      'verifiedAt',
      selectListingSummary('listings.id').as('listing'),
      selectPublicUser('listings.ownerId').as('owner'),
    ])
    .where('status', '=', 'pending')
    .where(isUserActive('listings.ownerId'))
    .$narrowType<{ submittedAt: NotNull }>();
  if (after) {
    query = query.where(
      sql<boolean>`(submitted_at, sequence_number) > (${after.time}, ${after.sequenceNumber})`
    );
  }
  return query.orderBy('submittedAt').orderBy('sequenceNumber').limit(rowCount).execute();
}

export async function countVerifiedListings(database: Database, ownerId: string): Promise<number> {
  const rows = await database
    .selectFrom('listings')
    .select('sequenceNumber')
    .where('ownerId', '=', ownerId)
    .where('status', '=', 'verified')
    .limit(MAX_VERIFIED_LISTING_COUNT)
    .execute();
  return rows.length;
}

export function findApproval(
  database: Database,
  listingId: string
): Promise<Selectable<ListingApprovals> | undefined> {
  return database
    .selectFrom('listingApprovals')
    .selectAll()
    .where('listingId', '=', listingId)
    .executeTakeFirst();
}

export async function upsertApproval(
  transaction: Transaction,
  approval: Insertable<ListingApprovals>
): Promise<void> {
  await transaction
    .insertInto('listingApprovals')
    .values(approval)
    .onConflict((conflict) => conflict.column('listingId').doUpdateSet(approval))
    .execute();
}
