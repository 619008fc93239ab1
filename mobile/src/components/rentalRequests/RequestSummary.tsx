import { formatBudget, type RentalRequest } from '@zaure/domain/rentalRequests';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatStayDate } from '../checkout/stayLabels';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { FactLabel } from '../common/FactLabel';
import { LISTING_TYPE_DISPLAY } from '../listings/listingLabels';
import {
  formatPostingTime,
  formatRequestedArea,
  formatRequestedProperty,
  formatRequestTitle,
} from './rentalRequestLabels';

interface RequestSummaryProps {
  rentalRequest: RentalRequest;
  /** Titles the summary with the tenant's name and avatar in place of the type and area. */
  isTenantShown?: boolean;
}

/** The content of every card that shows a rental request. */
export function RequestSummary({
  rentalRequest,
  isTenantShown = false,
}: RequestSummaryProps): ReactElement {
  const { tenant, type, budgetKobo, budgetUnit, moveInDate, note } = rentalRequest;

  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-end gap-x-3">
        <View className="grow basis-32 flex-row items-center gap-3">
          {isTenantShown && <Avatar user={tenant} />}
          <View className="flex-1">
            <AppText weight="bold" numberOfLines={2}>
              {isTenantShown ? tenant.displayName : formatRequestTitle(rentalRequest)}
            </AppText>
            <AppText variant="small" color="textMuted" numberOfLines={1}>
              {formatPostingTime(rentalRequest.createdAt)}
            </AppText>
          </View>
        </View>
        <View className="items-end gap-0.5">
          <AppText
            weight={budgetKobo ? 'extrabold' : 'bold'}
            color={budgetKobo ? 'brand' : 'textMuted'}>
            {formatBudget(budgetKobo)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {budgetKobo ? `a ${budgetUnit}` : 'Budget'}
          </AppText>
        </View>
      </View>
      <View className="gap-1">
        <FactLabel icon="location-outline" text={formatRequestedArea(rentalRequest)} />
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          <FactLabel
            icon={LISTING_TYPE_DISPLAY[type].icon}
            text={formatRequestedProperty(rentalRequest)}
          />
          <FactLabel
            icon="calendar-outline"
            text={moveInDate ? formatStayDate(moveInDate) : 'Flexible'}
          />
        </View>
      </View>
      {note !== '' && (
        <AppText variant="small" numberOfLines={3}>
          {note}
        </AppText>
      )}
    </View>
  );
}
