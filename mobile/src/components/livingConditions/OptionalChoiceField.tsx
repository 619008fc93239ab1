import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../common/Chip';
import { FieldLayout, type FieldProps } from '../common/FieldLayout';

export interface OptionalFieldProps<Value> extends FieldProps {
  value: Value | null;
  onChange(value: Value | null): void;
}

interface OptionalChoiceFieldProps<Value> extends OptionalFieldProps<Value> {
  options: readonly Value[];
  formatOption(option: Value): string;
  formatAccessibilityLabel?(option: Value): string;
  optionClassName?: string;
}

/** Selects at most one option. Pressing the selected option sets the value to null. */
export function OptionalChoiceField<Value extends string | number>({
  options,
  formatOption,
  formatAccessibilityLabel,
  optionClassName,
  value,
  onChange,
  ...fieldProps
}: OptionalChoiceFieldProps<Value>): ReactElement {
  return (
    <FieldLayout {...fieldProps}>
      <View
        role="group"
        aria-label={fieldProps.label}
        className="flex-row flex-wrap gap-x-[5px] gap-y-2">
        {options.map((option) => (
          <Chip
            key={option}
            label={formatOption(option)}
            accessibilityLabel={formatAccessibilityLabel?.(option)}
            isSelected={option === value}
            onPress={() => onChange(option === value ? null : option)}
            className={optionClassName}
          />
        ))}
      </View>
    </FieldLayout>
  );
}
