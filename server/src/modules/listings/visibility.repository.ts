import type { Transaction } from '../../lib/database';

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

/** Returns the restored listings. A listing that became pending or rejected keeps that status. */
export function restoreHiddenListings(
  transaction: Transaction,
  ownerId: string
): Promise<{ id: string }[]> {
  return transaction
    .with('deletedRows', (creator) =>
      creator.deleteFrom('hiddenListings').where('ownerId', '=', ownerId).returning('listingId')
    )
    .updateTable('listings')
    .set({ status: 'verified' })
    .where('id', 'in', (builder) => builder.selectFrom('deletedRows').select('listingId'))
    .where('status', '=', 'paused')
    .returning('id')
    .execute();
}
