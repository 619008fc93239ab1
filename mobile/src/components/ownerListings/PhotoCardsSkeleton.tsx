import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SkeletonBlock, SkeletonList } from '../common/Skeletons';

/** The shape of the cards in the owner's list and the verification queue. */
export function PhotoCardsSkeleton(): ReactElement {
  return (
    <SkeletonList itemCount={4} className="gap-4 px-6 pt-4">
      <View className="gap-3 rounded-card border border-border p-3">
        <View className="flex-row items-center gap-3">
          <SkeletonBlock className="h-24 w-[32%] rounded-field" />
          <View className="flex-1 gap-2.5">
            <SkeletonBlock className="h-4 w-5/6 rounded-full" />
            <SkeletonBlock className="h-3 w-2/3 rounded-full" />
            <SkeletonBlock className="h-6 w-20 rounded-full" />
          </View>
        </View>
        <SkeletonBlock className="h-11 rounded-full" />
      </View>
    </SkeletonList>
  );
}
