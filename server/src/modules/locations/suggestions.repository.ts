import type { LocationSuggestion } from '@zaure/domain/search';
import { sql } from 'kysely';
import type { Database } from '../../lib/database';

export async function listPrefixSuggestions(
  database: Database,
  text: string
): Promise<LocationSuggestion[]> {
  const { rows } = await sql<LocationSuggestion>`
    SELECT id, locations.name, kind, lga, state, latitude, longitude, coalesce(max(listing_count), 0) AS listing_count
    FROM location_names JOIN locations ON id = location_id LEFT JOIN location_listing_counts USING (location_id)
    WHERE location_names.name LIKE normalize_search_text(${text}) || '%'
    GROUP BY id ORDER BY min(length(compact_name)), id LIMIT 10
  `.execute(database);
  return rows;
}
