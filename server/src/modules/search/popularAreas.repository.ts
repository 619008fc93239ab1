import type { PopularArea } from '@zaure/domain/search';
import { sql } from 'kysely';
import type { Database } from '../../lib/database';
import { selectLocation } from '../locations/locations.repository';
import { selectCoverPhoto, type PhotoRow } from '../photos/photos.repository';

interface PopularAreaRow extends Omit<PopularArea, 'photo'> {
  photo: PhotoRow | null;
}

/** Lists neighbourhoods and towns, each with the cover of its best rated listing. */
export async function listPopularAreas(
  database: Database,
  limit: number
): Promise<PopularAreaRow[]> {
  const { rows } = await sql<PopularAreaRow>`
    SELECT
      ${selectLocation('counts.locationId')} AS location,
      listing_count,
      (
        SELECT ${selectCoverPhoto('entry.listingId')} FROM search_entries entry
        WHERE scope_id = counts.location_id
        ORDER BY rating_score DESC, sequence_number DESC LIMIT 1
      ) AS photo
    FROM location_listing_counts counts JOIN local_areas USING (location_id)
    WHERE listing_count > 0
    ORDER BY listing_count DESC, location_id
    LIMIT ${limit}
  `.execute(database);
  return rows;
}
