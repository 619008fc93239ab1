import {
  addMonths,
  formatMonth,
  type CalendarMonth,
  type MonthlyEarnings,
} from '@zaure/domain/earnings';
import { formatNaira } from '@zaure/domain/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { preventBreakAfterNumbers } from '../../lib/noBreakText';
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

  // The negative margins keep the buttons' 44-point targets from adding height to the month's line.
  return (
    <View>
      <View className="z-10 -my-2.5 -mr-3 flex-row items-center">
        <AppText aria-live="polite" variant="small" color="textMuted" className="flex-1">
          {formatMonth(month)}
        </AppText>
        <CircleButton
          variant="plain"
          icon="chevron-back"
          label="Previous month"
          isDisabled={knownMonths.every((knownMonth) => knownMonth >= month)}
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <CircleButton
          variant="plain"
          icon="chevron-forward"
          label="Next month"
          isDisabled={knownMonths.every((knownMonth) => knownMonth <= month)}
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </View>
      <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
        {formatNaira(earnings.totalKobo)}
      </AppText>
      <AppText variant="small" color="textMuted">
        {preventBreakAfterNumbers(formatBreakdown(earnings))}
      </AppText>
    </View>
  );
}
