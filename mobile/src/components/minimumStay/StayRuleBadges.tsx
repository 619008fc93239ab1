import type { ListingSummary } from '@zaure/domain/listings';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../common/Badge';
import { findAvailableFromLabel, findMinimumStayLabel } from './stayRuleLabels';

interface StayRuleBadgesProps {
  listing: ListingSummary;
  className?: string;
}

export function StayRuleBadges({ listing, className }: StayRuleBadgesProps): ReactElement | null {
  const availableFromLabel = findAvailableFromLabel(listing);
  const minimumStayLabel = findMinimumStayLabel(listing);
  if (listing.status !== 'verified' || (!availableFromLabel && !minimumStayLabel)) return null;

  return (
    <View className={clsx('flex-row flex-wrap gap-1.5', className)}>
      {availableFromLabel && <Badge tone="warning" label={availableFromLabel} />}
      {minimumStayLabel && <Badge tone="neutral" label={minimumStayLabel} />}
    </View>
  );
}
