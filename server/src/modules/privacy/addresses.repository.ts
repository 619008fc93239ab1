import { sql } from 'kysely';
import type { Database } from '../../lib/database';

const ERASED_ADDRESS = 'Address removed';

// min() reads one index entry per street, where NOT EXISTS would scan all of search_entries.
const IS_STREET_UNUSED = sql`
  (SELECT min(max_guests) FROM search_entries WHERE scope_id = streets.id) IS NULL
`;

/** Deletes the streets of ownerId's current and past addresses that no verified listing is on. */
export async function deleteUnusedStreets(database: Database, ownerId: string): Promise<void> {
  const { rows } = await sql<{ id: number }>`
    SELECT id FROM streets
    WHERE (
      owner_id = ${ownerId}
      OR name = ANY (ARRAY(SELECT list_street_names(address) FROM listings WHERE owner_id = ${ownerId}))
    ) AND ${IS_STREET_UNUSED}
  `.execute(database);
  const streetIds = rows.map(({ id }) => id);
  if (streetIds.length === 0) return;

  await database.transaction().execute(async (transaction) => {
    // Waits for any transaction that is indexing a listing under one of streetIds. The lock delays
    // writes to verified listings, so this transaction must only delete by id.
    await sql`LOCK TABLE streets IN SHARE ROW EXCLUSIVE MODE`.execute(transaction);
    await sql`DELETE FROM streets WHERE id = ANY (${streetIds}) AND ${IS_STREET_UNUSED}`.execute(
      transaction
    );
  });
}

/** Skips a listing that has a confirmed booking, whose guest needs the address until check-out. */
export async function eraseListingAddresses(database: Database, ownerId: string): Promise<void> {
  await sql`
    UPDATE listings
    SET address = ${ERASED_ADDRESS}, latitude = area.latitude, longitude = area.longitude,
      approximate_latitude = area.latitude, approximate_longitude = area.longitude
    FROM locations area
    WHERE owner_id = ${ownerId} AND area.id = location_id AND address <> ${ERASED_ADDRESS}
      AND listings.id NOT IN (
        SELECT listing_id FROM bookings WHERE owner_id = ${ownerId} AND status = 'confirmed'
      )
  `.execute(database);
}

export async function hasListingAddress(database: Database, ownerId: string): Promise<boolean> {
  const listing = await database
    .selectFrom('listings')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('address', '<>', ERASED_ADDRESS)
    .limit(1)
    .executeTakeFirst();
  return listing !== undefined;
}
