import { getLagosInstant, type CalendarDate } from '@zaure/domain/calendarDates';
import { INSPECTION_HOURS } from '@zaure/domain/inspectionSlots';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatTimeOfDay } from '../../lib/timeFormat';
import { AppText } from '../common/AppText';
import { SlotOption } from './SlotOption';

interface HourGridProps {
  date: CalendarDate;
  availableHours: number[];
  selectedHour: number | undefined;
  onSelect(hour: number): void;
}

export function HourGrid({
  date,
  availableHours,
  selectedHour,
  onSelect,
}: HourGridProps): ReactElement {
  function renderHour(hour: number): ReactElement {
    const label = formatTimeOfDay(getLagosInstant(date, hour));
    const isSelected = hour === selectedHour;

    return (
      <SlotOption
        key={hour}
        label={label}
        isSelected={isSelected}
        isDisabled={!availableHours.includes(hour)}
        onSelect={() => onSelect(hour)}
        className="min-h-11 grow basis-[30%] rounded-full">
        <AppText
          variant="small"
          weight="bold"
          color={isSelected ? 'navy' : 'text'}
          className="text-center">
          {label}
        </AppText>
      </SlotOption>
    );
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-baseline justify-between">
        <AppText weight="bold">What time?</AppText>
        <AppText variant="caption" color="textMuted">
          Lagos time
        </AppText>
      </View>
      <View role="radiogroup" aria-label="Time" className="flex-row flex-wrap gap-2">
        {INSPECTION_HOURS.map(renderHour)}
      </View>
    </View>
  );
}
