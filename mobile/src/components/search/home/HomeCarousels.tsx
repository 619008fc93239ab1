import type { SearchResult } from '@zaure/domain/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { HomeContent } from '../../../api/search';
import { useOpenSearch } from '../../../hooks/useOpenSearch';
import {
  createLocationArea,
  createNearbyArea,
  type SearchCriteria,
} from '../../../lib/searchCriteria';
import { EmptyView } from '../../common/EmptyView';
import { ListingCardCompact } from '../../listings/ListingCardCompact';
import { RequestInvitationCard } from '../../rentalRequests/RequestInvitationCard';
import { Carousel } from './Carousel';
import { PopularAreaTile } from './PopularAreaTile';

interface ListingCarouselProps {
  title: string;
  listings: SearchResult[];
  /** The search that "See all" opens. */
  search: Partial<SearchCriteria>;
}

function ListingCarousel({ title, listings, search }: ListingCarouselProps): ReactElement {
  const openSearch = useOpenSearch();

  return (
    <Carousel
      title={title}
      items={listings}
      getKey={(listing) => listing.id}
      renderItem={(listing) => (
        <ListingCardCompact listing={listing} distanceKm={listing.distanceKm} />
      )}
      onSeeAll={() => openSearch(search)}
    />
  );
}

const REQUEST_INVITATION = (
  <View className="px-6 pb-3 pt-1">
    <RequestInvitationCard />
  </View>
);

export function HomeCarousels({ content }: { content: HomeContent }): ReactElement {
  const openSearch = useOpenSearch();
  const { position, nearby, topRated, newest, popularAreas } = content;

  if (newest.length === 0) {
    return (
      <>
        {REQUEST_INVITATION}
        <EmptyView
          icon="home"
          title="No places yet"
          message="Search for your area and save the search. We will tell you when a place is listed."
        />
      </>
    );
  }
  return (
    <View className="pb-2">
      {position && (
        <ListingCarousel
          title="Near you"
          listings={nearby}
          search={{ area: createNearbyArea(position) }}
        />
      )}
      <ListingCarousel title="Top rated" listings={topRated} search={{ sort: 'recommended' }} />
      {REQUEST_INVITATION}
      <Carousel
        title="Popular areas"
        items={popularAreas}
        getKey={(area) => String(area.location.id)}
        renderItem={(area) => (
          <PopularAreaTile
            area={area}
            onPress={() => openSearch({ area: createLocationArea(area.location) })}
          />
        )}
      />
      <ListingCarousel title="Newly listed" listings={newest} search={{ sort: 'newest' }} />
    </View>
  );
}
