import { addToDate, formatDate, type CalendarDate } from '@zaure/domain/calendarDates';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../common/AppText';

/** Each month is given as its first date. */
interface MonthGridProps {
  firstMonth: CalendarDate;
  lastMonth: CalendarDate;
  selectedMonth: CalendarDate;
  onSelect(month: CalendarDate): void;
}

function listMonths(firstMonth: CalendarDate, lastMonth: CalendarDate): CalendarDate[] {
  const months: CalendarDate[] = [];
  for (let month = firstMonth; month <= lastMonth; month = addToDate(month, 1, 'month')) {
    months.push(month);
  }
  return months;
}

export function MonthGrid({
  firstMonth,
  lastMonth,
  selectedMonth,
  onSelect,
}: MonthGridProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Month" className="-mx-1 flex-row flex-wrap pt-2">
      {listMonths(firstMonth, lastMonth).map((month) => {
        const isSelected = month === selectedMonth;
        return (
          <Pressable
            key={month}
            role="radio"
            aria-label={formatDate(month, 'MMMM YYYY')}
            aria-checked={isSelected}
            onPress={() => onSelect(month)}
            className="w-1/4 p-1 active:opacity-60">
            <View
              className={clsx(
                'items-center rounded-field py-1',
                isSelected ? 'bg-brandSolid' : 'bg-surfaceSubtle'
              )}>
              <AppText variant="small" weight="extrabold" color={isSelected ? 'white' : 'text'}>
                {formatDate(month, 'MMM')}
              </AppText>
              <AppText
                variant="caption"
                color={isSelected ? 'white' : 'textMuted'}
                className="-mt-0.5">
                {formatDate(month, 'YYYY')}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
