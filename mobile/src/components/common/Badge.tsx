import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '../../theme/colors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const { color, backgroundClassName } = TONES[tone];

  return (
    <View
      className={clsx(
        'min-h-[26px] flex-row items-center gap-1 rounded-full px-2.5',
        backgroundClassName
      )}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="caption" weight="extrabold" color={color}>
        {label}
      </AppText>
    </View>
  );
}
