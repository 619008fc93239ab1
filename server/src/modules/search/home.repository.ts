import type { LocationSuggestion } from '@zaure/domain/search';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../lib/database';
import { prepareQuery } from '../../lib/preparedQuery';
import { selectListingSummary, type ListingSummaryRow } from '../listings/summaries.repository';
import { selectPopularLocations } from '../locations/matches.repository';
import { selectCoverPhoto, type PhotoRow } from '../photos/photos.repository';
import { ALL_LISTINGS_SCOPE_ID } from './searchQuery';

interface PopularAreaRow {
  area: LocationSuggestion;
  /** The cover of the best rated listing in the area. */
  photo: PhotoRow | null;
}

interface NationwideCarousels {
  topRated: ListingSummaryRow[];
  newest: ListingSummaryRow[];
  popularAreas: PopularAreaRow[];
}

export const CAROUSEL_SIZE = 6;

function selectTopListings(sortColumn: string): RawBuilder<ListingSummaryRow[]> {
  return sql`to_json(ARRAY(
    SELECT ${selectListingSummary('entry.listingId')} FROM search_entries entry
    WHERE scope_id = ${sql.lit(ALL_LISTINGS_SCOPE_ID)}
    ORDER BY ${sql.ref(sortColumn)} DESC, sequence_number DESC LIMIT ${sql.lit(CAROUSEL_SIZE)}
  ))`;
}

function selectPopularAreas(): RawBuilder<PopularAreaRow[]> {
  return sql`to_json(ARRAY(
    SELECT json_build_object('area', area, 'photo', (
      SELECT ${selectCoverPhoto('entry.listingId')} FROM search_entries entry
      WHERE scope_id = area.id
      ORDER BY rating_score DESC, sequence_number DESC LIMIT 1
    ))
    FROM (${selectPopularLocations(CAROUSEL_SIZE)}) area
  ))`;
}

const queryNationwideCarousels = prepareQuery<void, NationwideCarousels>(
  () => sql`
    SELECT
      ${selectTopListings('ratingScore')} AS top_rated,
      ${selectTopListings('verifiedAtMs')} AS newest,
      ${selectPopularAreas()} AS popular_areas
  `
);

export async function getNationwideCarousels(database: Database): Promise<NationwideCarousels> {
  const [carousels] = await queryNationwideCarousels(database);
  if (!carousels) throw new Error('queryNationwideCarousels must return one row');
  return carousels;
}
