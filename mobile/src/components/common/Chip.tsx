import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { playSelectionHaptic } from '../../lib/haptics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  onPress(): void;
  /** For a label such as "12" that is ambiguous without its surroundings. */
  accessibilityLabel?: string;
  icon?: IconName;
  /** Makes the chip a checkbox. Without it the chip is a button. */
  isSelected?: boolean;
  /** The selected style, for a button chip whose filter is in use. */
  isHighlighted?: boolean;
  className?: string;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  isSelected,
  isHighlighted = isSelected,
  className,
}: ChipProps): ReactElement {
  const color = isHighlighted ? 'brand' : 'text';

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      hitSlop={2}
      onPress={handlePress}
      className={clsx(
        'min-h-10 flex-row items-center justify-center gap-1.5 rounded-full border px-3 active:opacity-60',
        isHighlighted ? 'border-brand bg-brandTint' : 'border-border bg-surface',
        className
      )}>
      {icon && <Icon name={icon} size={17} color={color} />}
      <AppText variant="small" weight="bold" color={color}>
        {label}
      </AppText>
    </Pressable>
  );
}
