import Ionicons from '@expo/vector-icons/Ionicons';
import MaskedView from '@react-native-masked-view/masked-view';
import type { ReactElement } from 'react';
import type { ColorName } from '../../theme/colors';
import { usePalette } from '../../theme/PaletteProvider';
import { BrandGradient } from './BrandGradient';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}

/** Ends a row or a card that opens a screen or a sheet. */
export function DisclosureIcon(): ReactElement {
  return <Icon name="chevron-forward" size={18} color="textMuted" />;
}

export function GradientIcon({ name, size = 22 }: Omit<IconProps, 'color'>): ReactElement {
  return (
    <MaskedView
      aria-hidden
      style={{ width: size, height: size }}
      maskElement={<Icon name={name} size={size} color="azure" />}>
      <BrandGradient direction="diagonal" className="flex-1" />
    </MaskedView>
  );
}
