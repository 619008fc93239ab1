import type { LocationSuggestion, SearchSort } from '@zaure/domain/search';
import { sql } from 'kysely';
import type { Database } from '../../lib/database';
import { selectListingSummary, type ListingSummaryRow } from '../listings/summaries.repository';
import { selectPopularLocations } from '../locations/matches.repository';
import { selectCoverPhoto, type PhotoRow } from '../photos/photos.repository';
import { selectMatches, type SearchCriteria } from './searchQuery';

export interface Carousel {
  name: 'nearby' | 'topRated' | 'newest';
  sort: SearchSort;
  criteria: SearchCriteria;
}

interface CarouselItemRow {
  carouselName: Carousel['name'];
  listing: ListingSummaryRow;
}

interface PopularAreaRow extends LocationSuggestion {
  /** The cover of the best rated listing in the area. */
  photo: PhotoRow | null;
}

/** Reads the first `limit` listings of every carousel in one round trip. */
export async function listCarouselItems(
  database: Database,
  carousels: Carousel[],
  limit: number
): Promise<CarouselItemRow[]> {
  const subqueries = carousels.map(
    ({ name, sort, criteria }) => sql`
      SELECT ${name} AS carousel_name, listing_id, row_number() OVER ()
      FROM ${selectMatches(criteria, { sort, limit })} matches
    `
  );
  const { rows } = await sql<CarouselItemRow>`
    SELECT carousel_name, ${selectListingSummary('items.listingId')} AS listing
    FROM (${sql.join(subqueries, sql`UNION ALL`)}) items
    ORDER BY row_number
  `.execute(database);
  return rows;
}

export async function listPopularAreas(
  database: Database,
  limit: number
): Promise<PopularAreaRow[]> {
  const { rows } = await sql<PopularAreaRow>`
    SELECT area.*, (
      SELECT ${selectCoverPhoto('entry.listingId')} FROM search_entries entry
      WHERE scope_id = area.id
      ORDER BY rating_score DESC, sequence_number DESC LIMIT 1
    ) AS photo
    FROM (${selectPopularLocations(limit)}) area
  `.execute(database);
  return rows;
}
