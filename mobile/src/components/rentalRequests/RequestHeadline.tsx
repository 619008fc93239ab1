import { formatBudget, type RentalRequest } from '@zaure/domain/rentalRequests';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import {
  formatPostingTime,
  formatRequestTitle,
  getRentalRequestBadge,
} from './rentalRequestLabels';

export function RequestHeadline({ rentalRequest }: { rentalRequest: RentalRequest }): ReactElement {
  const { budgetKobo, budgetUnit, createdAt } = rentalRequest;

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-2 pb-1">
        <Badge {...getRentalRequestBadge(rentalRequest)} />
        <AppText variant="small" color="textMuted">
          {formatPostingTime(createdAt)}
        </AppText>
      </View>
      <AppText role="heading" variant="title">
        {formatRequestTitle(rentalRequest)}
      </AppText>
      <View accessible className="flex-row flex-wrap items-baseline gap-x-1.5">
        <AppText color="textMuted">Budget</AppText>
        <AppText variant="heading" color={budgetKobo ? 'brand' : 'textMuted'}>
          {formatBudget(budgetKobo)}
        </AppText>
        {budgetKobo !== null && <AppText color="textMuted">a {budgetUnit}</AppText>}
      </View>
    </View>
  );
}
