import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useRecentSearches } from '../../../stores/searchStore';
import { QueryFallback } from '../../common/QueryFallback';
import { SectionFallback } from '../../common/SectionFallback';
import { SkeletonBlock, SkeletonList } from '../../common/Skeletons';

function CardSkeleton(): ReactElement {
  return (
    <View className="w-[220px] gap-2.5">
      <SkeletonBlock className="h-[140px] rounded-card" />
      <SkeletonBlock className="h-4 w-4/5 rounded-full" />
      <SkeletonBlock className="h-3 w-1/2 rounded-full" />
      <SkeletonBlock className="h-4 w-2/3 rounded-full" />
    </View>
  );
}

function CarouselsSkeleton(): ReactElement {
  return (
    <SkeletonList itemCount={2} className="gap-8 pl-6 pt-3">
      <View className="gap-4">
        <SkeletonBlock className="h-5 w-36 rounded-full" />
        <View className="flex-row gap-4">
          <CardSkeleton />
          <CardSkeleton />
        </View>
      </View>
    </SkeletonList>
  );
}

/** Replaces the carousels while `query` has no data. */
export function HomeFallback({ query }: { query: UseQueryResult }): ReactElement {
  const isShortWindow = useIsShortWindow();
  const hasRecentSearches = useRecentSearches().length > 0;
  const canFitIllustration = !isShortWindow && !hasRecentSearches;
  const skeleton = <CarouselsSkeleton />;

  if (query.isLoading || canFitIllustration) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return (
    <View className="px-6 py-3">
      <SectionFallback query={query} subject="Places" skeleton={skeleton} />
    </View>
  );
}
