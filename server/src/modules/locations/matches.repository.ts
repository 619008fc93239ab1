import type { LocationSuggestion } from '@zaure/domain/search';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../lib/database';
import { hideArrayLength, prepareQuery } from '../../lib/preparedQuery';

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
    LIMIT ${sql.lit(limit)}
  `;
}

// The subqueries make PostgreSQL normalize the text once instead of once for each name.
const queryPrefixMatches = prepareQuery<{ text: string; limit: number }, LocationSuggestion>(
  (bindArgument) => sql`
    WITH prefix AS MATERIALIZED (
      SELECT normalized_text, replace(normalized_text, ' ', '') AS compact_text
      FROM normalize_search_text(${bindArgument('text')}) normalized_text
      WHERE normalized_text <> ''
    )
    SELECT ${SUGGESTION_COLUMNS}
    FROM location_names JOIN locations ON locations.id = location_id
    WHERE compact_name LIKE (SELECT compact_text || '%' FROM prefix)
      OR location_names.name LIKE (SELECT '% ' || normalized_text || '%' FROM prefix)
    GROUP BY locations.id
    ORDER BY
      bool_or(compact_name = (SELECT compact_text FROM prefix)) DESC,
      listing_count DESC,
      bool_and(is_alias),
      kind = 'city' DESC,
      max(city_population) DESC,
      length(locations.name),
      locations.id
    LIMIT ${bindArgument('limit')}
  `
);

/** Lists the locations that have a word starting with `text`, an exact name first. */
export function listPrefixMatches(
  database: Database,
  text: string,
  limit: number
): Promise<LocationSuggestion[]> {
  return queryPrefixMatches(database, { text, limit });
}

const queryLocationMatches = prepareQuery<{ parts: string[] }, LocationMatchRow>(
  (bindArgument) => sql`
    SELECT ${SUGGESTION_COLUMNS}, term, method = 'exact' AS is_exact,
      ARRAY(SELECT area_id FROM location_areas WHERE location_id = locations.id) AS area_ids
    FROM unnest(${hideArrayLength(bindArgument('parts'), 'text')}) WITH ORDINALITY part (text),
      match_locations(part.text) WITH ORDINALITY matches
      JOIN locations USING (id)
    ORDER BY method, part.ordinality, matches.ordinality
  `
);

/** Lists the matches of every part, ordered by match method and then by position in the text. */
export async function listLocationMatches(
  database: Database,
  parts: string[]
): Promise<LocationMatch[]> {
  const rows = await queryLocationMatches(database, { parts });
  return rows.map(({ term, isExact, areaIds, ...location }) => ({
    location,
    term,
    isExact,
    areaIds,
  }));
}
