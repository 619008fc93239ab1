import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { usePalette } from '../../theme/PaletteProvider';
import { AppText } from './AppText';

interface CountBadgeProps {
  count: number;
  color?: ColorName;
  className?: string;
}

export function CountBadge({
  count,
  color = 'unread',
  className,
}: CountBadgeProps): ReactElement | null {
  const palette = usePalette();
  if (count === 0) return null;

  return (
    <View
      style={{ backgroundColor: palette[color] }}
      className={clsx('h-5 min-w-5 items-center justify-center rounded-full px-1', className)}>
      <AppText variant="caption" weight="extrabold" color="white" allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}
