import type { HomeFeed, HomeQuery } from '@zaure/domain/search';
import type { ServerContext } from '../../lib/context';
import { toPhoto } from '../photos/photos.mapper';
import { getCarousels } from './home.repository';
import { toSearchResult } from './search.mapper';

const MIN_TOP_RATING = 4;

export async function getHomeFeed(context: ServerContext, position: HomeQuery): Promise<HomeFeed> {
  const { nearby, topRated, newest, popularAreas } = await getCarousels(context.database, position);

  return {
    nearby: nearby.map((listing) => toSearchResult(context, listing, position)),
    topRated: topRated
      .filter(({ ratingAverage }) => ratingAverage >= MIN_TOP_RATING)
      .map((listing) => toSearchResult(context, listing, {})),
    newest: newest.map((listing) => toSearchResult(context, listing, {})),
    popularAreas: popularAreas.map(({ area: { listingCount, ...location }, photo }) => ({
      location,
      listingCount,
      photo: photo && toPhoto(context, photo),
    })),
  };
}
