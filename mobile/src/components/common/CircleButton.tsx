import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { SHADOWS } from '../../theme/shadows';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  subtle: { className: 'bg-surfaceSubtle', color: 'text' },
  plain: { className: 'bg-transparent', color: 'text' },
  floating: { className: 'border border-border bg-surface', color: 'text' },
  onPhoto: { className: 'bg-photoControl', color: 'navy' },
  onGradient: { className: 'bg-gradientControl', color: 'navy' },
} satisfies Record<string, { className: string; color: ColorName }>;

export type CircleButtonVariant = keyof typeof VARIANTS;

interface CircleButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: CircleButtonVariant;
  color?: ColorName;
  badgeCount?: number;
  badgeColor?: ColorName;
  isDisabled?: boolean;
}

export function CircleButton({
  icon,
  label,
  onPress,
  variant = 'subtle',
  color = VARIANTS[variant].color,
  badgeCount = 0,
  badgeColor,
  isDisabled = false,
}: CircleButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={variant === 'floating' ? SHADOWS.card : undefined}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        VARIANTS[variant].className,
        isDisabled && 'opacity-40'
      )}>
      <Icon name={icon} color={color} />
      <CountBadge count={badgeCount} color={badgeColor} className="absolute -right-1 -top-1" />
    </Pressable>
  );
}
