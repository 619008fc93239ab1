import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SkeletonBlock, SkeletonList } from '../common/Skeletons';

export function BookingListSkeleton(): ReactElement {
  return (
    <SkeletonList itemCount={3} className="gap-4 px-6 pt-4">
      <View className="gap-3 rounded-card border border-border p-3">
        <View className="flex-row gap-3">
          <SkeletonBlock className="h-24 w-[30%] rounded-field" />
          <View className="flex-1 justify-between">
            <SkeletonBlock className="h-4 w-4/5 rounded-full" />
            <SkeletonBlock className="h-3 w-1/2 rounded-full" />
            <SkeletonBlock className="h-3 w-1/3 rounded-full" />
            <SkeletonBlock className="h-6 w-20 rounded-full" />
          </View>
        </View>
        <SkeletonBlock className="h-11 rounded-field" />
      </View>
    </SkeletonList>
  );
}
