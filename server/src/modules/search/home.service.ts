import type {
  HomeFeed,
  HomeQuery,
  SearchFilters,
  SearchResult,
  SearchSort,
} from '@zaure/domain/search';
import type { ServerContext } from '../../lib/context';
import { toPhoto } from '../photos/photos.mapper';
import { resolveSearch } from './criteria.service';
import { listPopularAreas } from './popularAreas.repository';
import { toSearchResult } from './search.mapper';
import { listSearchResults } from './search.repository';

const CAROUSEL_SIZE = 6;

async function listCarouselItems(
  context: ServerContext,
  sort: SearchSort,
  filters: SearchFilters = {}
): Promise<SearchResult[]> {
  const search = await resolveSearch(context, filters);
  const rows = await listSearchResults(context.database, search, { sort, limit: CAROUSEL_SIZE });
  return rows.map((row) => toSearchResult(context, row, filters));
}

export async function getHomeFeed(context: ServerContext, position: HomeQuery): Promise<HomeFeed> {
  const [nearby, recommended, newest, areaRows] = await Promise.all([
    position.latitude === undefined ? [] : listCarouselItems(context, 'recommended', position),
    listCarouselItems(context, 'recommended'),
    listCarouselItems(context, 'newest'),
    listPopularAreas(context.database, CAROUSEL_SIZE),
  ]);
  return {
    nearby,
    topRated: recommended.filter(({ ratingCount }) => ratingCount > 0),
    newest,
    popularAreas: areaRows.map((row) => ({
      ...row,
      photo: row.photo && toPhoto(context, row.photo),
    })),
  };
}
