import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SkeletonBlock, SkeletonGroup } from '../common/Skeletons';

export function BubblesSkeleton(): ReactElement {
  return (
    <View className="flex-1">
      <SkeletonGroup className="gap-3 px-4 pt-4">
        <SkeletonBlock className="h-3 w-14 self-center rounded-full" />
        <SkeletonBlock className="h-16 w-3/4 self-end rounded-[18px]" />
        <SkeletonBlock className="h-20 w-3/4 rounded-[18px]" />
        <SkeletonBlock className="h-11 w-1/2 rounded-[18px]" />
        <SkeletonBlock className="h-11 w-2/3 self-end rounded-[18px]" />
      </SkeletonGroup>
    </View>
  );
}
