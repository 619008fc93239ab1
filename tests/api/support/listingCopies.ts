import { findListing } from '@zaure/server/modules/listings/listings.repository';
import { testServer } from './testServer';

/** Copies a listing's row, for tests that need more listings than the API creates quickly. */
export async function insertListingCopies(listing, copyCount: number) {
  const { database } = testServer.context;
  const { id, sequenceNumber, ...columns } = await findListing(database, listing.id);
  const copies = Array.from({ length: copyCount }, (_, index) => ({
    ...columns,
    title: `${listing.title} ${index}`,
  }));
  return database.insertInto('listings').values(copies).returning('id').execute();
}
