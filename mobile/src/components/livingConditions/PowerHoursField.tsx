import { formatCount } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { OptionalChoiceField, type OptionalFieldProps } from './OptionalChoiceField';

// The answer is an estimate, so steps of two hours suffice and it takes one press.
const HOUR_OPTIONS = [0, 2, 4, 6, 8, 10, 12, 14, 16, 18, 20, 22, 24];

/** The server accepts any whole number of hours, so `value` can be outside HOUR_OPTIONS. */
function listHourOptions(value: number | null): number[] {
  if (value === null || HOUR_OPTIONS.includes(value)) return HOUR_OPTIONS;
  return [...HOUR_OPTIONS, value].sort((first, second) => first - second);
}

export function PowerHoursField(props: OptionalFieldProps<number>): ReactElement {
  return (
    <OptionalChoiceField
      {...props}
      options={listHourOptions(props.value)}
      formatOption={String}
      formatAccessibilityLabel={(hours) => formatCount(hours, 'hour')}
      optionClassName="min-w-11 !px-1"
    />
  );
}
