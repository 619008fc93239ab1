import { countNights, formatDate, formatDateRange } from '@zaure/domain/calendarDates';
import type { DateSelection } from '@zaure/domain/dateSelection';
import { formatCount } from '@zaure/domain/text';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { RangeCalendar } from '../../calendar/RangeCalendar';
import { AppText } from '../../common/AppText';
import { PillButton } from '../../common/PillButton';
import { SelectField } from '../../common/SelectField';
import { Sheet } from '../../common/Sheet';
import { TextButton } from '../../common/TextButton';
import { findDatesLabel } from '../searchLabels';
import type { FilterFieldProps } from './filterForm';

function describeSelection({ startDate, endDate }: DateSelection): string {
  if (!startDate) return 'Choose your check-in or move-in day.';
  if (!endDate)
    return `From ${formatDate(startDate, 'D MMM')}. For a short stay, add a check-out day.`;
  const range = { startDate, endDate };
  return `${formatDateRange(range)} · ${formatCount(countNights(range), 'night')}`;
}

export function DatesFilter({ control }: FilterFieldProps): ReactElement {
  const { field } = useController({ control, name: 'dates' });

  return (
    <View>
      <RangeCalendar selection={field.value} onChange={field.onChange} />
      <View className="min-h-12 flex-row items-center gap-4">
        <AppText aria-live="polite" variant="small" color="textMuted" className="flex-1">
          {describeSelection(field.value)}
        </AppText>
        {field.value.startDate !== undefined && (
          <TextButton label="Clear dates" onPress={() => field.onChange({})} />
        )}
      </View>
    </View>
  );
}

/** Shows the dates on one line, and opens DatesFilter in a sheet of its own. */
export function CollapsedDatesFilter({ control }: FilterFieldProps): ReactElement {
  const dates = useWatch({ control, name: 'dates' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <SelectField
        label="Dates"
        icon="calendar-outline"
        valueText={findDatesLabel(dates)}
        placeholder="Any dates"
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title="Dates">
        <DatesFilter control={control} />
        <PillButton label="Done" onPress={closeSheet} />
      </Sheet>
    </>
  );
}
