import type { HomeFeed, HomeQuery, SearchResult } from '@zaure/domain/search';
import type { ServerContext } from '../../lib/context';
import { toPhoto } from '../photos/photos.mapper';
import { resolveSearch } from './criteria.service';
import { listCarouselItems, listPopularAreas, type Carousel } from './home.repository';
import { toSearchResult } from './search.mapper';

const CAROUSEL_SIZE = 6;
const MIN_TOP_RATING = 4;

async function listCarousels(context: ServerContext, position: HomeQuery): Promise<Carousel[]> {
  const criteria = await resolveSearch(context, {});
  const carousels: Carousel[] = [
    { name: 'topRated', sort: 'recommended', criteria },
    { name: 'newest', sort: 'newest', criteria },
  ];
  if (position.latitude === undefined) return carousels;

  const nearbyCriteria = await resolveSearch(context, position);
  return [...carousels, { name: 'nearby', sort: 'recommended', criteria: nearbyCriteria }];
}

export async function getHomeFeed(context: ServerContext, position: HomeQuery): Promise<HomeFeed> {
  const carousels = await listCarousels(context, position);
  const [itemRows, areaRows] = await Promise.all([
    listCarouselItems(context.database, carousels, CAROUSEL_SIZE),
    listPopularAreas(context.database, CAROUSEL_SIZE),
  ]);
  const listItems = (name: Carousel['name'], origin: HomeQuery = {}): SearchResult[] =>
    itemRows
      .filter(({ carouselName }) => carouselName === name)
      .map(({ listing }) => toSearchResult(context, listing, origin));

  return {
    nearby: listItems('nearby', position),
    topRated: listItems('topRated').filter(({ ratingAverage }) => ratingAverage >= MIN_TOP_RATING),
    newest: listItems('newest'),
    popularAreas: areaRows.map(({ listingCount, photo, ...location }) => ({
      location,
      listingCount,
      photo: photo && toPhoto(context, photo),
    })),
  };
}
