import { formatBudget, type RentalRequest } from '@zaure/domain/rentalRequests';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';

interface BudgetProps {
  rentalRequest: RentalRequest;
}

interface BudgetAmountProps extends BudgetProps {
  variant?: 'body' | 'heading';
}

function BudgetAmount({ rentalRequest: { budgetKobo }, variant }: BudgetAmountProps): ReactElement {
  return (
    <AppText
      variant={variant}
      weight={budgetKobo ? 'extrabold' : 'bold'}
      color={budgetKobo ? 'brand' : 'textMuted'}>
      {formatBudget(budgetKobo)}
    </AppText>
  );
}

/** "Budget ₦500,000 a month". */
export function BudgetRow({ rentalRequest, variant }: BudgetAmountProps): ReactElement {
  const { budgetKobo, budgetUnit } = rentalRequest;

  return (
    <View accessible className="flex-row flex-wrap items-baseline gap-x-1.5">
      <AppText color="textMuted">Budget</AppText>
      <BudgetAmount rentalRequest={rentalRequest} variant={variant} />
      {budgetKobo !== null && <AppText color="textMuted">a {budgetUnit}</AppText>}
    </View>
  );
}

/** The amount above its period, for the end of a row. */
export function BudgetColumn({ rentalRequest }: BudgetProps): ReactElement {
  const { budgetKobo, budgetUnit } = rentalRequest;

  return (
    <View className="items-end gap-0.5">
      <BudgetAmount rentalRequest={rentalRequest} />
      <AppText variant="caption" color="textMuted">
        {budgetKobo ? `a ${budgetUnit}` : 'Budget'}
      </AppText>
    </View>
  );
}
