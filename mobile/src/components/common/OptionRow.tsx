import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { playSelectionHaptic } from '../../lib/haptics';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isSelected: boolean;
  isDisabled?: boolean;
  onSelect(): void;
}

function getColorClassName(isSelected: boolean, isDisabled: boolean): string {
  // A disabled row keeps its text opaque, because the subtitle gives the reason.
  if (isDisabled) return 'border-surfaceSubtle bg-surfaceSubtle';
  return isSelected ? 'border-brand bg-brandTint' : 'border-border bg-surface';
}

/** One choice of a radio group. */
export function OptionRow({
  title,
  subtitle,
  icon,
  isSelected,
  isDisabled = false,
  onSelect,
}: OptionRowProps): ReactElement {
  const radioIcon = isSelected ? 'radio-button-on' : 'radio-button-off';

  function handlePress(): void {
    playSelectionHaptic();
    onSelect();
  }

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      className={clsx(
        'rounded-card border-[1.5px] px-4 active:opacity-70',
        subtitle ? 'py-3' : 'py-1.5',
        getColorClassName(isSelected, isDisabled)
      )}>
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={icon && <Icon name={icon} size={24} color={isSelected ? 'brand' : 'text'} />}
        trailing={
          <Icon
            name={isDisabled ? 'ban-outline' : radioIcon}
            color={isSelected ? 'brand' : 'inputBorder'}
          />
        }
      />
    </Pressable>
  );
}
