import type { RentalRequest } from '@zaure/domain/rentalRequests';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatStayDate } from '../checkout/stayLabels';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { FactLabel } from '../common/FactLabel';
import { ListRow } from '../common/ListRow';
import { LISTING_TYPE_DISPLAY } from '../listings/listingLabels';
import {
  formatPostingTime,
  formatRequestedArea,
  formatRequestedProperty,
  formatRequestTitle,
} from './rentalRequestLabels';
import { BudgetColumn, BudgetRow } from './RequestBudget';

// Outside these limits, a budget beside the title leaves too little width for a name.
const MIN_COLUMN_WINDOW_WIDTH = 360;
const MAX_COLUMN_BUDGET_KOBO = 99_999_999_00;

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
  const { tenant, type, budgetKobo, moveInDate, note } = rentalRequest;
  const { width, fontScale } = useWindowDimensions();
  const hasBudgetColumn =
    width / fontScale >= MIN_COLUMN_WINDOW_WIDTH && (budgetKobo ?? 0) <= MAX_COLUMN_BUDGET_KOBO;

  return (
    <View className="gap-2.5">
      <ListRow
        title={isTenantShown ? tenant.displayName : formatRequestTitle(rentalRequest)}
        maxTitleLines={2}
        subtitle={formatPostingTime(rentalRequest.createdAt)}
        leading={isTenantShown && <Avatar user={tenant} />}
        trailing={hasBudgetColumn && <BudgetColumn rentalRequest={rentalRequest} />}
      />
      {!hasBudgetColumn && <BudgetRow rentalRequest={rentalRequest} />}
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
