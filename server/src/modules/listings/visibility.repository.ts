import type { Database, Transaction } from '../../lib/database';

export function listVerifiedListings(
  database: Database,
  ownerId: string
): Promise<{ id: string }[]> {
  return database
    .selectFrom('listings')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('status', '=', 'verified')
    .execute();
}

/** Pauses the owner's verified listings, and records them for restoreHiddenListings. */
export async function hideVerifiedListings(
  transaction: Transaction,
  ownerId: string
): Promise<void> {
  // Waits for a listing that is being verified or resumed, which the update alone would skip.
  await transaction
    .selectFrom('listings')
    .select('id')
    .where('ownerId', '=', ownerId)
    .orderBy('sequenceNumber')
    .forNoKeyUpdate()
    .execute();

  await transaction
    .with('pausedListings', (creator) =>
      creator
        .updateTable('listings')
        .set({ status: 'paused' })
        .where('ownerId', '=', ownerId)
        .where('status', '=', 'verified')
        .returning(['id', 'ownerId'])
    )
    .insertInto('hiddenListings')
    .columns(['listingId', 'ownerId'])
    .expression((builder) => builder.selectFrom('pausedListings').select(['id', 'ownerId']))
    .execute();
}

/** A listing that became pending or rejected keeps that status. */
export async function restoreHiddenListings(
  transaction: Transaction,
  ownerId: string
): Promise<void> {
  await transaction
    .with('deletedRows', (creator) =>
      creator.deleteFrom('hiddenListings').where('ownerId', '=', ownerId).returning('listingId')
    )
    .updateTable('listings')
    .set({ status: 'verified' })
    .where('id', 'in', (builder) => builder.selectFrom('deletedRows').select('listingId'))
    .where('status', '=', 'paused')
    .execute();
}
