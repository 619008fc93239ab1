import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '../../theme/colors';
import { Icon, type IconName } from './Icon';

export interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
}

export function IconCircle({ icon, tone = 'brand' }: IconCircleProps): ReactElement {
  const { color, backgroundClassName } = TONES[tone];

  return (
    <View
      className={clsx('h-11 w-11 items-center justify-center rounded-full', backgroundClassName)}>
      <Icon name={icon} color={color} />
    </View>
  );
}
