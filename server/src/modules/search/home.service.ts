import type { HomeFeed, HomeQuery } from '@zaure/domain/search';
import type { ServerContext } from '../../lib/context';
import { listListingSummaries, type ListingSummaryRow } from '../listings/summaries.repository';
import { toPhoto } from '../photos/photos.mapper';
import { resolveSearch } from './criteria.service';
import { CAROUSEL_SIZE, getNationwideCarousels } from './home.repository';
import { toSearchResult } from './search.mapper';
import { listMatches } from './search.repository';

const MIN_TOP_RATING = 4;

async function listNearbyListings(
  context: ServerContext,
  position: HomeQuery
): Promise<ListingSummaryRow[]> {
  if (position.latitude === undefined) return [];
  const { database } = context;
  const criteria = await resolveSearch(context, position);
  const matches = await listMatches(database, criteria, {
    sort: 'recommended',
    limit: CAROUSEL_SIZE,
  });
  const listingIds = matches.map(({ listingId }) => listingId);
  return listListingSummaries(database, listingIds);
}

export async function getHomeFeed(context: ServerContext, position: HomeQuery): Promise<HomeFeed> {
  const [nearby, { topRated, newest, popularAreas }] = await Promise.all([
    listNearbyListings(context, position),
    getNationwideCarousels(context.database),
  ]);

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
