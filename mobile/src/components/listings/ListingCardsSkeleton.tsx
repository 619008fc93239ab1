import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SkeletonBlock, SkeletonList } from '../common/Skeletons';

export function ListingCardsSkeleton(): ReactElement {
  return (
    <SkeletonList itemCount={3} className="gap-4 px-6 pt-4">
      <View className="overflow-hidden rounded-sheet border border-border">
        <SkeletonBlock className="aspect-[1.61] w-full" />
        <View className="gap-3 p-4">
          <SkeletonBlock className="h-4 w-3/4 rounded-full" />
          <SkeletonBlock className="h-3 w-1/2 rounded-full" />
          <SkeletonBlock className="h-3 w-4/5 rounded-full" />
          <SkeletonBlock className="h-5 w-2/5 rounded-full" />
        </View>
      </View>
    </SkeletonList>
  );
}
