import { formatMonth, type CalendarMonth, type MonthlyEarnings } from '@zaure/domain/earnings';
import { formatNaira } from '@zaure/domain/money';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { playSelectionHaptic } from '../../lib/haptics';
import { AppText } from '../common/AppText';
import { BrandGradient } from '../common/BrandGradient';

const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 140;

interface MonthBarProps {
  earnings: MonthlyEarnings;
  height: number;
  isSelected: boolean;
  onPress(): void;
}

function MonthBar({ earnings, height, isSelected, onPress }: MonthBarProps): ReactElement {
  const heightStyle = useAnimatedStyle(() => ({ height: withTiming(height, { duration: 250 }) }));

  return (
    <Pressable
      role="radio"
      aria-label={`${formatMonth(earnings.month)}, ${formatNaira(earnings.totalKobo)}`}
      aria-checked={isSelected}
      onPress={onPress}
      className="flex-1 gap-2 px-1.5 active:opacity-70">
      <View style={{ height: MAX_BAR_HEIGHT }} className="justify-end">
        <Animated.View style={heightStyle}>
          <View className="flex-1 overflow-hidden rounded-field bg-brandTint">
            {isSelected && <BrandGradient direction="vertical" className="flex-1" />}
          </View>
        </Animated.View>
      </View>
      <AppText
        variant="caption"
        weight={isSelected ? 'extrabold' : 'semibold'}
        color={isSelected ? 'text' : 'textMuted'}
        className="text-center">
        {formatMonth(earnings.month, 'MMM')}
      </AppText>
    </Pressable>
  );
}

interface EarningsChartProps {
  months: MonthlyEarnings[];
  selectedMonth: CalendarMonth;
  onSelect(month: CalendarMonth): void;
}

export function EarningsChart({
  months,
  selectedMonth,
  onSelect,
}: EarningsChartProps): ReactElement {
  const maxTotalKobo = Math.max(1, ...months.map((earnings) => earnings.totalKobo));

  function selectMonth(month: CalendarMonth): void {
    playSelectionHaptic();
    onSelect(month);
  }

  // Bars are keyed by index so that their heights animate from one page of months to the next.
  return (
    <View role="radiogroup" aria-label="Earnings by month" className="-mx-1.5 flex-row">
      {months.map((earnings, index) => (
        <MonthBar
          key={index}
          earnings={earnings}
          height={Math.max(MIN_BAR_HEIGHT, (earnings.totalKobo / maxTotalKobo) * MAX_BAR_HEIGHT)}
          isSelected={earnings.month === selectedMonth}
          onPress={() => selectMonth(earnings.month)}
        />
      ))}
    </View>
  );
}
