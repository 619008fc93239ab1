import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SkeletonBlock, SkeletonGroup, SkeletonRow } from '../common/Skeletons';

interface ReviewsSkeletonProps {
  reviewCount: number;
  className: string;
}

export function ReviewsSkeleton({ reviewCount, className }: ReviewsSkeletonProps): ReactElement {
  return (
    <SkeletonGroup className={className}>
      <SkeletonBlock className="h-32 rounded-card" />
      {Array.from({ length: reviewCount }, (_, index) => (
        <View key={index} className="gap-3">
          <SkeletonRow />
          <SkeletonBlock className="h-3 rounded-full" />
          <SkeletonBlock className="h-3 w-2/3 rounded-full" />
        </View>
      ))}
    </SkeletonGroup>
  );
}
