import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { ColorName } from '../../theme/colors';
import { usePalette } from '../../theme/PaletteProvider';
import { SHADOWS } from '../../theme/shadows';
import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: { className: 'bg-azure', color: 'navy' },
  secondary: { className: 'bg-surfaceSubtle', color: 'text' },
  tint: { className: 'bg-brandTint', color: 'brand' },
  danger: { className: 'bg-dangerTint', color: 'danger' },
  inverse: { className: 'bg-text', color: 'background' },
} satisfies Record<string, { className: string; color: ColorName }>;

const DISABLED_VARIANT = { className: 'bg-surfaceSubtle', color: 'textMuted' } as const;

export interface PillButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function PillButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  className,
}: PillButtonProps): ReactElement {
  const palette = usePalette();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const appearance = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];
  const hasGradient = variant === 'primary' && !isDisabled;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      onPressIn={() => scale.set(withTiming(0.97, { duration: 100 }))}
      onPressOut={() => scale.set(withTiming(1, { duration: 200 }))}
      className={className}>
      <Animated.View style={scaleStyle}>
        <View
          style={hasGradient ? SHADOWS.glow : undefined}
          className={clsx(
            'flex-row items-center justify-center gap-2 rounded-full py-2',
            isCompact ? 'min-h-11 px-4' : 'min-h-[54px] px-6',
            appearance.className
          )}>
          {hasGradient && <BrandGradient className="absolute inset-0 rounded-full" />}
          {isLoading && <ActivityIndicator aria-hidden color={palette[appearance.color]} />}
          {icon && !isLoading && <Icon name={icon} size={20} color={appearance.color} />}
          <AppText
            variant={isCompact ? 'small' : 'body'}
            weight="extrabold"
            color={appearance.color}
            className="shrink text-center">
            {label}
          </AppText>
        </View>
      </Animated.View>
    </Pressable>
  );
}
