import type { ReactElement } from 'react';
import { useHomeQuery } from '../../api/search';
import { HeroScrollView } from '../../components/search/home/HeroScrollView';
import { HomeCarousels } from '../../components/search/home/HomeCarousels';
import { HomeFallback } from '../../components/search/home/HomeFallback';
import { HomeHero } from '../../components/search/home/HomeHero';
import { HomeSearchBox } from '../../components/search/home/HomeSearchBox';
import { ListingTypeChips } from '../../components/search/home/ListingTypeChips';
import { RecentSearchCarousel } from '../../components/search/home/RecentSearchCarousel';
import { WishlistPrefetcher } from '../../components/wishlist/WishlistPrefetcher';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

export function HomeScreen(): ReactElement {
  const homeQuery = useHomeQuery();
  useRefetchOnFocus(homeQuery);

  return (
    <HeroScrollView onRefresh={homeQuery.refetch}>
      <HomeHero />
      <HomeSearchBox />
      <ListingTypeChips />
      <RecentSearchCarousel />
      {homeQuery.data ? (
        <HomeCarousels content={homeQuery.data} />
      ) : (
        <HomeFallback query={homeQuery} />
      )}
      <WishlistPrefetcher />
    </HeroScrollView>
  );
}
