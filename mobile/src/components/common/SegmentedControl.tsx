import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { playSelectionHaptic } from '../../lib/haptics';
import { SHADOWS } from '../../theme/shadows';
import { AppText } from './AppText';

export interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Value[];
  optionLabels: Record<Value, string>;
  value: Value | undefined;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  optionLabels,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  function selectOption(option: Value): void {
    playSelectionHaptic();
    onChange(option);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-field bg-surfaceSubtle p-1">
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Pressable
            key={option}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => selectOption(option)}
            style={isSelected ? SHADOWS.card : undefined}
            className={clsx(
              'min-h-9 flex-1 items-center justify-center rounded-[9px] active:opacity-60',
              isSelected ? 'bg-surfaceRaised' : 'bg-transparent'
            )}>
            <AppText
              variant="small"
              weight="bold"
              color={isSelected ? 'text' : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit>
              {optionLabels[option]}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
