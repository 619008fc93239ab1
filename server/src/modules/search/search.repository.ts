import type { ListingMarker } from '@zaure/domain/searchMap';
import { sql } from 'kysely';
import type { Database } from '../../lib/database';
import { selectListingSummary, type ListingSummaryRow } from '../listings/summaries.repository';
import {
  selectMatches,
  type SearchCriteria,
  type SearchKeyset,
  type SearchRange,
} from './searchQuery';

export interface SearchResultRow extends SearchKeyset {
  listing: ListingSummaryRow;
}

export interface StreetMatch {
  /** The street name in the text, without its house number and suffix. */
  streetText: string;
  streetIds: number[];
}

export async function findStreetMatch(
  database: Database,
  text: string
): Promise<StreetMatch | undefined> {
  const { rows } = await sql<StreetMatch>`
    SELECT street_text, list_similar_street_ids(street_text) AS street_ids
    FROM list_street_names(${text}) street_text LIMIT 1
  `.execute(database);
  return rows[0];
}

export async function listSearchResults(
  database: Database,
  criteria: SearchCriteria,
  range: SearchRange
): Promise<SearchResultRow[]> {
  const { rows } = await sql<SearchResultRow>`
    SELECT sort_value, sequence_number, ${selectListingSummary('matches.listingId')} AS listing
    FROM ${selectMatches(criteria, range)} matches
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
