import { isCalendarDate } from '@zaure/domain/calendarDates';
import { PillButton } from '@zaure/mobile/src/components/common/PillButton';
import { Sheet } from '@zaure/mobile/src/components/common/Sheet';
import type { DatePickerDialogProps } from '@zaure/mobile/src/lib/device';
import { useActiveColorScheme } from '@zaure/mobile/src/theme/PaletteProvider';
import { FONT_FAMILIES } from '@zaure/mobile/src/theme/typography';
import { useState, type ReactElement } from 'react';

export function PreviewDatePickerDialog({
  title,
  initialDate,
  minDate,
  maxDate,
  onSelect,
  onCancel,
}: DatePickerDialogProps): ReactElement {
  const colorScheme = useActiveColorScheme();
  const [date, setDate] = useState(initialDate);
  const isValid = isCalendarDate(date) && date >= minDate && date <= maxDate;

  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <input
        type="date"
        aria-label="Date"
        defaultValue={initialDate}
        min={minDate}
        max={maxDate}
        onChange={(event) => setDate(event.target.value)}
        style={{ colorScheme, fontFamily: FONT_FAMILIES.medium, color: 'var(--text)' }}
        className="min-h-[52px] rounded-field border border-inputBorder bg-surface px-4"
      />
      <PillButton label="Done" isDisabled={!isValid} onPress={() => onSelect(date)} />
    </Sheet>
  );
}
