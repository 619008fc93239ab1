import { DEFAULT_RADIUS_KM, type HomeQuery, type LocationSuggestion } from '@zaure/domain/search';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../lib/database';
import { prepareQuery } from '../../lib/preparedQuery';
import { selectListingSummary, type ListingSummaryRow } from '../listings/summaries.repository';
import { selectPopularLocations } from '../locations/matches.repository';
import { selectCoverPhoto, type PhotoRow } from '../photos/photos.repository';
import { createDistanceOrder } from './searchOrder';
import { ALL_LISTINGS_SCOPE_ID } from './searchQuery';

interface PopularAreaRow {
  area: LocationSuggestion;
  /** The cover of the best rated listing in the area. */
  photo: PhotoRow | null;
}

interface Carousels {
  nearby: ListingSummaryRow[];
  topRated: ListingSummaryRow[];
  newest: ListingSummaryRow[];
  popularAreas: PopularAreaRow[];
}

const CAROUSEL_SIZE = 6;

function selectCarousel(
  order: RawBuilder<unknown>,
  condition: RawBuilder<boolean> = sql.lit(true)
): RawBuilder<ListingSummaryRow[]> {
  return sql`to_json(ARRAY(
    SELECT ${selectListingSummary('entry.listingId')} FROM search_entries entry
    WHERE scope_id = ${sql.lit(ALL_LISTINGS_SCOPE_ID)} AND ${condition}
    ORDER BY ${order} LIMIT ${sql.lit(CAROUSEL_SIZE)}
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

const queryCarousels = prepareQuery<HomeQuery, Carousels>((bindArgument) => {
  // The subqueries hide a missing position from the planner, which would replan for it.
  const { sortValue: distance, indexCondition: isNearby } = createDistanceOrder(
    sql`(SELECT ${bindArgument('latitude')}::float8)`,
    sql`(SELECT ${bindArgument('longitude')}::float8)`,
    DEFAULT_RADIUS_KM
  );
  return sql`
    SELECT
      ${selectCarousel(distance, isNearby)} AS nearby,
      ${selectCarousel(sql`rating_score DESC, sequence_number DESC`)} AS top_rated,
      ${selectCarousel(sql`verified_at_ms DESC, sequence_number DESC`)} AS newest,
      ${selectPopularAreas()} AS popular_areas
  `;
});

/** Reads every carousel in one round trip. */
export async function getCarousels(database: Database, position: HomeQuery): Promise<Carousels> {
  const [carousels] = await queryCarousels(database, position);
  if (!carousels) throw new Error('queryCarousels must return one row');
  return carousels;
}
