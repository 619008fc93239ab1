import {
  addMonths,
  formatMonth,
  type CalendarMonth,
  type MonthlyEarnings,
} from '@zaure/domain/earnings';
import { formatNaira } from '@zaure/domain/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { CircleButton } from '../common/CircleButton';

interface MonthSummaryProps {
  earnings: MonthlyEarnings;
  /** The buttons stop at the earliest and the latest of these months. */
  knownMonths: CalendarMonth[];
  onMonthChange(month: CalendarMonth): void;
}

/** "₦1,585,000 paid · ₦255,000 scheduled". */
function formatBreakdown({
  paidKobo,
  scheduledKobo,
  failedKobo,
  totalKobo,
}: MonthlyEarnings): string {
  if (totalKobo === 0) return 'Nothing paid or scheduled';
  return Object.entries({ paid: paidKobo, scheduled: scheduledKobo, failed: failedKobo })
    .filter(([, amountKobo]) => amountKobo > 0)
    .map(([label, amountKobo]) => `${formatNaira(amountKobo)} ${label}`)
    .join(' · ');
}

export function MonthSummary({
  earnings,
  knownMonths,
  onMonthChange,
}: MonthSummaryProps): ReactElement {
  const { month } = earnings;

  return (
    <View>
      <View className="flex-row flex-wrap-reverse items-center justify-end gap-x-2">
        <View accessible aria-live="polite" className="shrink grow">
          <AppText variant="small" color="textMuted">
            {formatMonth(month)}
          </AppText>
          <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {formatNaira(earnings.totalKobo)}
          </AppText>
        </View>
        <View className="flex-row gap-2">
          <CircleButton
            icon="chevron-back"
            label="Previous month"
            isDisabled={knownMonths.every((knownMonth) => knownMonth >= month)}
            onPress={() => onMonthChange(addMonths(month, -1))}
          />
          <CircleButton
            icon="chevron-forward"
            label="Next month"
            isDisabled={knownMonths.every((knownMonth) => knownMonth <= month)}
            onPress={() => onMonthChange(addMonths(month, 1))}
          />
        </View>
      </View>
      <AppText variant="small" color="textMuted">
        {formatBreakdown(earnings)}
      </AppText>
    </View>
  );
}
