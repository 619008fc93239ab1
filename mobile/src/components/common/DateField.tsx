import { formatDate, type CalendarDate } from '@zaure/domain/calendarDates';
import { useState, type ReactElement } from 'react';
import { useDevice } from '../../lib/device';
import type { FieldProps } from './FieldLayout';
import { SelectField } from './SelectField';

interface DateFieldProps extends FieldProps {
  value: CalendarDate | undefined;
  minDate: CalendarDate;
  maxDate: CalendarDate;
  onChange(date: CalendarDate): void;
}

/** Chooses one date in the operating system's picker. */
export function DateField({
  value,
  minDate,
  maxDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePickerDialog } = useDevice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleSelect(date: CalendarDate): void {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon="calendar-outline"
        valueText={value && formatDate(value, 'D MMMM YYYY')}
        placeholder="Choose a date"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePickerDialog
          title={fieldProps.label}
          initialDate={value ?? minDate}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={handleSelect}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
