import DateTimePicker from '@react-native-community/datetimepicker';
import type { CalendarDate } from '@zaure/domain/calendarDates';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { PillButton } from '../components/common/PillButton';
import { Sheet } from '../components/common/Sheet';
import type { DatePickerDialogProps } from '../lib/device';
import { useActiveColorScheme, usePalette } from '../theme/PaletteProvider';
import { StaticContent } from './StaticContent';

// The picker works in the phone's time zone, so both conversions use local time.
function toPickerDate(date: CalendarDate): Date {
  return dayjs(date).toDate();
}

function toCalendarDate(pickerDate: Date): CalendarDate {
  return dayjs(pickerDate).format('YYYY-MM-DD');
}

export function NativeDatePickerDialog({
  title,
  initialDate,
  minDate,
  maxDate,
  onSelect,
  onCancel,
}: DatePickerDialogProps): ReactElement {
  const palette = usePalette();
  const colorScheme = useActiveColorScheme();
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const dateProps = {
    value: toPickerDate(selectedDate),
    minimumDate: toPickerDate(minDate),
    maximumDate: toPickerDate(maxDate),
  };

  // Android's picker is a dialog with its own buttons. The iOS picker is an inline view.
  if (Platform.OS === 'android') {
    // A new callback prop would reset the open dialog to initialDate.
    return (
      <StaticContent>
        <DateTimePicker
          {...dateProps}
          onValueChange={(_event, date) => onSelect(toCalendarDate(date))}
          onDismiss={onCancel}
        />
      </StaticContent>
    );
  }
  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <DateTimePicker
        {...dateProps}
        display="inline"
        themeVariant={colorScheme}
        accentColor={palette.brand}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date))}
      />
      <PillButton label="Done" onPress={() => onSelect(selectedDate)} />
    </Sheet>
  );
}
