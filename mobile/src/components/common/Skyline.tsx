import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import SkylineArtwork from '../../../assets/skyline.svg';
import type { ColorName } from '../../theme/colors';
import { usePalette } from '../../theme/PaletteProvider';

interface SkylineProps {
  color?: ColorName;
  className?: string;
}

/** The Lekki–Ikoyi bridge, drawn along the bottom edge of its parent. */
export function Skyline({ color = 'skyline', className }: SkylineProps): ReactElement {
  return (
    <View
      aria-hidden
      className={clsx('pointer-events-none absolute inset-x-0 bottom-0 aspect-[3]', className)}>
      <SkylineArtwork width="100%" height="100%" color={usePalette()[color]} />
    </View>
  );
}
