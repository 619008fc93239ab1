import type { SearchPage } from '@zaure/domain/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PagedQuery } from '../../../api/pagination';
import { toSearchFilters, type SearchCriteria } from '../../../lib/searchCriteria';
import { AppText } from '../../common/AppText';
import { PagedList } from '../../common/PagedList';
import { SkeletonBlock, SkeletonGroup } from '../../common/Skeletons';
import { ListingCard } from '../../listings/ListingCard';
import { ListingCardsSkeleton } from '../../listings/ListingCardsSkeleton';
import { SaveSearchButton } from '../../savedSearches/SaveSearchButton';
import { QuickFilterChips } from '../filters/QuickFilterChips';
import { FloatingButton } from '../FloatingButton';
import { formatResultCount } from '../searchLabels';
import { NoResultsView } from './NoResultsView';

const MAP_BUTTON_INSET = 52;

interface ResultsListProps {
  search: SearchCriteria;
  query: PagedQuery<SearchPage>;
  onShowMap(): void;
}

function ResultsSkeleton(): ReactElement {
  return (
    <>
      <View aria-hidden>
        <SkeletonGroup className="flex-row justify-between px-6 pt-4">
          <SkeletonBlock className="h-4 w-20 rounded-full" />
          <SkeletonBlock className="h-4 w-24 rounded-full" />
        </SkeletonGroup>
      </View>
      <ListingCardsSkeleton />
    </>
  );
}

export function ResultsList({ search, query, onShowMap }: ResultsListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const firstPage = query.data?.pages[0];

  const header = firstPage && (
    <View className="-mt-4 flex-row items-center gap-3 pb-1">
      <View aria-live="polite" className="flex-1 py-1.5">
        <AppText weight="bold">{formatResultCount(firstPage)}</AppText>
        {firstPage.correctedQuery !== null && (
          <AppText variant="small" color="textMuted">
            Showing results for {firstPage.correctedQuery}
          </AppText>
        )}
      </View>
      <SaveSearchButton filters={toSearchFilters(search)} />
    </View>
  );

  return (
    <>
      <QuickFilterChips />
      <PagedList
        // A new search starts at the top of a new list.
        key={JSON.stringify(search)}
        query={query}
        header={header}
        renderItem={(listing) => (
          <ListingCard listing={listing} stay={search.filters} distanceKm={listing.distanceKm} />
        )}
        skeleton={<ResultsSkeleton />}
        emptyView={<NoResultsView location={firstPage?.location ?? null} />}
        extraBottomPadding={MAP_BUTTON_INSET}
      />
      {firstPage && firstPage.totalCount > 0 && (
        <View style={{ bottom: insets.bottom + 12 }} className="absolute self-center">
          <FloatingButton variant="inverse" icon="map-outline" label="Map" onPress={onShowMap} />
        </View>
      )}
    </>
  );
}
