import type { ListingMarker } from '@zaure/domain/searchMap';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../lib/database';
import { prepareQuery } from '../../lib/preparedQuery';
import {
  selectMatches,
  type SearchCriteria,
  type SearchKeyset,
  type SearchRange,
} from './searchQuery';

interface MatchRow extends SearchKeyset {
  listingId: string;
}

export interface StreetMatch {
  /** The street name in the text, without its house number and suffix. */
  streetText: string;
  streetIds: number[];
}

const queryStreetMatch = prepareQuery<{ text: string }, StreetMatch>(
  (bindArgument) => sql`
    SELECT street_text, list_similar_street_ids(street_text) AS street_ids
    FROM list_street_names(${bindArgument('text')}) street_text LIMIT 1
  `
);

export async function findStreetMatch(
  database: Database,
  text: string
): Promise<StreetMatch | undefined> {
  const [match] = await queryStreetMatch(database, { text });
  return match;
}

/** One probe of the price index, without which an empty price range would scan a whole scope. */
function hasListingInPriceRange(criteria: SearchCriteria): RawBuilder<boolean> {
  const { type, priceUnit, minPriceKobo, maxPriceKobo } = criteria.filters;
  if (!priceUnit) return sql.lit(true);
  const priceCriteria = { ...criteria, filters: { type, priceUnit, minPriceKobo, maxPriceKobo } };
  return sql`EXISTS ${selectMatches(priceCriteria, { sort: 'price_asc', limit: 1 })}`;
}

export async function listMatches(
  database: Database,
  criteria: SearchCriteria,
  range: SearchRange
): Promise<MatchRow[]> {
  const { rows } = await sql<MatchRow>`
    SELECT * FROM ${selectMatches(criteria, range)} matches
    WHERE ${hasListingInPriceRange(criteria)}
  `.execute(database);
  return rows;
}

/** Stops counting at `limit`. */
export async function countSearchResults(
  database: Database,
  criteria: SearchCriteria,
  limit: number
): Promise<number> {
  // Any order gives the same count. In price order, an empty price range ends the scan at once.
  const sort = criteria.filters.priceUnit ? 'price_desc' : 'recommended';
  const { rows } = await sql<{ count: number }>`
    SELECT count(*) FROM ${selectMatches(criteria, { sort, limit })} matches
  `.execute(database);
  return rows[0]?.count ?? 0;
}

export async function listMarkers(
  database: Database,
  criteria: SearchCriteria,
  limit: number
): Promise<ListingMarker[]> {
  const { rows } = await sql<ListingMarker>`
    SELECT id, approximate_latitude AS latitude, approximate_longitude AS longitude,
      price_kobo, price_unit
    FROM (
      SELECT listing_id, row_number() OVER ()
      FROM ${selectMatches(criteria, { sort: 'recommended', limit })} matches
    ) numbered_matches
    JOIN listings ON id = listing_id
    ORDER BY row_number
  `.execute(database);
  return rows;
}
