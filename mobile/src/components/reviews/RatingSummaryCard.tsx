import type { RatingFrequency, RatingSummary } from '@zaure/domain/reviews';
import { formatCount } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { BrandGradient } from '../common/BrandGradient';
import { Card } from '../common/Card';
import { StarRow } from './StarRow';

function DistributionBar({
  starCount,
  reviewCount,
  totalCount,
}: RatingFrequency & { totalCount: number }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatCount(starCount, 'star')}: ${formatCount(reviewCount, 'review')}`}
      className="flex-row items-center gap-2">
      <AppText variant="caption" weight="bold">
        {starCount}
      </AppText>
      <View className="h-2 flex-1 rounded-full bg-border">
        <BrandGradient
          style={{ width: `${(100 * reviewCount) / totalCount}%` }}
          className="h-2 rounded-full"
        />
      </View>
      <AppText variant="caption" color="textMuted" className="min-w-6 text-right">
        {reviewCount}
      </AppText>
    </View>
  );
}

/** Renders nothing when there is no review. */
export function RatingSummaryCard({
  summary,
}: {
  summary?: RatingSummary | null;
}): ReactElement | null {
  if (!summary?.ratingCount) return null;

  return (
    <Card className="flex-row items-center gap-5 p-4">
      <View className="items-center gap-1">
        <AppText variant="display">{summary.ratingAverage.toFixed(1)}</AppText>
        <StarRow rating={summary.ratingAverage} />
        <AppText variant="small" color="textMuted">
          {formatCount(summary.ratingCount, 'review')}
        </AppText>
      </View>
      <View className="flex-1 gap-1">
        {summary.distribution.map((frequency) => (
          <DistributionBar
            key={frequency.starCount}
            {...frequency}
            totalCount={summary.ratingCount}
          />
        ))}
      </View>
    </Card>
  );
}
