import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { playSelectionHaptic } from '../../lib/haptics';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function CheckboxRow({ label, isChecked, onChange }: CheckboxRowProps): ReactElement {
  function handlePress(): void {
    playSelectionHaptic();
    onChange(!isChecked);
  }

  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={handlePress}
      className="min-h-11 flex-row items-center gap-3 py-1.5 active:opacity-60">
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={26}
        color={isChecked ? 'brand' : 'inputBorder'}
      />
      <AppText className="flex-1">{label}</AppText>
    </Pressable>
  );
}
