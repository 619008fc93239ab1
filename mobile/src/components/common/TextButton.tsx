import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TextButtonProps {
  label: string;
  onPress(): void;
  /** For a label such as "Change" that is ambiguous without its surroundings. */
  accessibilityLabel?: string;
  icon?: IconName;
  color?: ColorName;
  isDisabled?: boolean;
  className?: string;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  color = 'brand',
  isDisabled = false,
  className,
}: TextButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 active:opacity-60',
        isDisabled && 'opacity-50',
        className
      )}>
      {icon && <Icon name={icon} size={17} color={color} />}
      <AppText variant="small" weight="bold" color={color} className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
}
