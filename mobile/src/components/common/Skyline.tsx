import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import SkylineArtwork from '../../../assets/skyline.svg';
import type { ColorName } from '../../theme/colors';
import { usePalette } from '../../theme/PaletteProvider';

export const SKYLINE_ASPECT_RATIO = 3;

interface SkylineProps {
  color?: ColorName;
  className?: string;
}

/** The Lekki–Ikoyi bridge, drawn along the bottom edge of its parent. */
export function Skyline({ color = 'skyline', className }: SkylineProps): ReactElement {
  return (
    <View
      aria-hidden
      style={{ aspectRatio: SKYLINE_ASPECT_RATIO }}
      className={clsx('pointer-events-none absolute inset-x-0 bottom-0', className)}>
      <SkylineArtwork width="100%" height="100%" color={usePalette()[color]} />
    </View>
  );
}
