import type { LocationSuggestion } from '@zaure/domain/search';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../lib/database';

export interface LocationMatch {
  location: LocationSuggestion;
  /** The normalized text that the location matched. */
  term: string;
  isExact: boolean;
  /** The ids of the locations that contain it, with its own. */
  areaIds: number[];
}

type LocationMatchRow = LocationSuggestion & Omit<LocationMatch, 'location'>;

const SUGGESTION_COLUMNS = sql`
  locations.id, locations.name, kind, lga, state, latitude, longitude,
  coalesce((SELECT listing_count FROM location_listing_counts WHERE location_id = locations.id), 0)
    AS listing_count
`;

/** A query for the neighbourhoods and towns that have the most listings. */
export function selectPopularLocations(limit: number): RawBuilder<LocationSuggestion> {
  return sql`
    SELECT id, name, kind, lga, state, latitude, longitude, listing_count
    FROM location_listing_counts JOIN local_areas USING (location_id)
    JOIN locations ON id = location_id
    WHERE listing_count > 0
    ORDER BY listing_count DESC, location_id
    LIMIT ${limit}
  `;
}

/** Lists the locations that have a word starting with `text`, an exact name first. */
export async function listPrefixMatches(
  database: Database,
  text: string,
  limit: number
): Promise<LocationSuggestion[]> {
  const normalizedText = sql`normalize_search_text(${text})`;
  const compactText = sql`replace(${normalizedText}, ' ', '')`;
  const { rows } = await sql<LocationSuggestion>`
    SELECT ${SUGGESTION_COLUMNS}
    FROM location_names JOIN locations ON locations.id = location_id
    WHERE ${normalizedText} <> '' AND (
      compact_name LIKE ${compactText} || '%'
      OR location_names.name LIKE '% ' || ${normalizedText} || '%'
    )
    GROUP BY locations.id
    ORDER BY
      bool_or(compact_name = ${compactText}) DESC,
      listing_count DESC,
      bool_and(is_alias),
      kind = 'city' DESC,
      max(city_population) DESC,
      length(locations.name),
      locations.id
    LIMIT ${limit}
  `.execute(database);
  return rows;
}

/** Lists the matches of every part, ordered by match method and then by position in the text. */
export async function listLocationMatches(
  database: Database,
  parts: string[]
): Promise<LocationMatch[]> {
  const { rows } = await sql<LocationMatchRow>`
    SELECT ${SUGGESTION_COLUMNS}, term, method = 'exact' AS is_exact,
      ARRAY(SELECT area_id FROM location_areas WHERE location_id = locations.id) AS area_ids
    FROM unnest(${parts}::text[]) WITH ORDINALITY part (text),
      match_locations(part.text) WITH ORDINALITY matches
      JOIN locations USING (id)
    ORDER BY method, part.ordinality, matches.ordinality
  `.execute(database);
  return rows.map(({ term, isExact, areaIds, ...location }) => ({
    location,
    term,
    isExact,
    areaIds,
  }));
}
