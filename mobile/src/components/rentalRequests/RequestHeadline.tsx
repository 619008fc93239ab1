import type { RentalRequest } from '@zaure/domain/rentalRequests';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import {
  formatPostingTime,
  formatRequestTitle,
  getRentalRequestBadge,
} from './rentalRequestLabels';
import { BudgetRow } from './RequestBudget';

export function RequestHeadline({ rentalRequest }: { rentalRequest: RentalRequest }): ReactElement {
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-2 pb-1">
        <Badge {...getRentalRequestBadge(rentalRequest)} />
        <AppText variant="small" color="textMuted">
          {formatPostingTime(rentalRequest.createdAt)}
        </AppText>
      </View>
      <AppText role="heading" variant="title">
        {formatRequestTitle(rentalRequest)}
      </AppText>
      <BudgetRow rentalRequest={rentalRequest} variant="heading" />
    </View>
  );
}
