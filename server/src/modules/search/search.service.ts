import {
  MAX_TOTAL_COUNT,
  type SearchCount,
  type SearchFilters,
  type SearchPage,
  type SearchQuery,
} from '@zaure/domain/search';
import { MAX_MARKER_COUNT, type SearchMap } from '@zaure/domain/searchMap';
import { createNumberSchema } from '@zaure/domain/validation';
import type { ServerContext } from '../../lib/context';
import { createPage, decodeCursor, sequenceCursorSchema } from '../../lib/pagination';
import { listListingSummaries } from '../listings/summaries.repository';
import { resolveSearch } from './criteria.service';
import { toSearchResult } from './search.mapper';
import { countSearchResults, listMarkers, listMatches } from './search.repository';

const searchCursorSchema = sequenceCursorSchema.shape({
  sortValue: createNumberSchema(
    'sortValue',
    Number.MIN_SAFE_INTEGER,
    Number.MAX_SAFE_INTEGER
  ).required(),
});

function toSearchCount(matchCount: number): SearchCount {
  return {
    totalCount: Math.min(matchCount, MAX_TOTAL_COUNT),
    isTotalCountCapped: matchCount > MAX_TOTAL_COUNT,
  };
}

export async function searchListings(
  context: ServerContext,
  { sort, cursor, limit, ...filters }: SearchQuery
): Promise<SearchPage> {
  const { database } = context;
  const keyset = decodeCursor(searchCursorSchema, cursor);
  const search = await resolveSearch(context, filters);
  // One scan gives both the count and the first page.
  const firstMatches = await listMatches(database, search, { sort, limit: MAX_TOTAL_COUNT + 1 });
  const { items: listingIds, nextCursor } = createPage(
    keyset ? await listMatches(database, search, { sort, keyset, limit: limit + 1 }) : firstMatches,
    limit,
    ({ listingId }) => listingId,
    ({ sortValue, sequenceNumber }) => ({ sortValue, sequenceNumber })
  );
  const listings = await listListingSummaries(database, listingIds);

  return {
    items: listings.map((listing) => toSearchResult(context, listing, filters)),
    nextCursor,
    ...toSearchCount(firstMatches.length),
    correctedQuery: search.correctedQuery ?? null,
    location: search.location ?? null,
  };
}

export async function countListings(
  context: ServerContext,
  filters: SearchFilters
): Promise<SearchCount> {
  const search = await resolveSearch(context, filters);
  return toSearchCount(await countSearchResults(context.database, search, MAX_TOTAL_COUNT + 1));
}

export async function getSearchMap(
  context: ServerContext,
  filters: SearchFilters
): Promise<SearchMap> {
  const search = await resolveSearch(context, filters);
  const markers = await listMarkers(context.database, search, MAX_MARKER_COUNT + 1);
  return {
    markers: markers.slice(0, MAX_MARKER_COUNT),
    isCapped: markers.length > MAX_MARKER_COUNT,
  };
}
