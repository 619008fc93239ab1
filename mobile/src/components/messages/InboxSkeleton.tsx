import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SkeletonBlock, SkeletonList } from '../common/Skeletons';

export function InboxSkeleton(): ReactElement {
  return (
    <SkeletonList itemCount={6} className="gap-9 px-6 pt-8">
      <View className="flex-row items-center gap-5">
        <SkeletonBlock className="h-14 w-14 rounded-card" />
        <View className="flex-1 gap-2">
          <SkeletonBlock className="h-4 w-2/5 rounded-full" />
          <SkeletonBlock className="h-3 rounded-full" />
          <SkeletonBlock className="h-2.5 w-3/5 rounded-full" />
        </View>
      </View>
    </SkeletonList>
  );
}
