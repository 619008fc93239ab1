import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePhotoPagerHeight } from '../../hooks/usePhotoPagerHeight';
import { SkeletonBlock, SkeletonGroup, SkeletonRow } from '../common/Skeletons';
import { ListingHeader } from './ListingHeader';

export function ListingSkeleton(): ReactElement {
  return (
    <View className="flex-1">
      <ListingHeader isSolid={false} />
      <SkeletonGroup className="gap-0">
        <View style={{ height: usePhotoPagerHeight() }}>
          <SkeletonBlock className="flex-1" />
        </View>
        <View className="-mt-6 gap-4 rounded-t-sheet bg-background p-6">
          <SkeletonBlock className="h-6 w-40 rounded-full" />
          <SkeletonBlock className="h-7 w-4/5 rounded-full" />
          <SkeletonBlock className="h-4 w-1/2 rounded-full" />
          <View className="flex-row gap-2">
            {Array.from({ length: 3 }, (_, index) => (
              <SkeletonBlock key={index} className="h-[70px] flex-1 rounded-field" />
            ))}
          </View>
          <SkeletonRow />
          <SkeletonRow />
          <SkeletonRow />
        </View>
      </SkeletonGroup>
    </View>
  );
}
