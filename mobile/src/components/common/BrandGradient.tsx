import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { GRADIENTS } from '../../theme/colors';

const DIRECTIONS = {
  horizontal: { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } },
  vertical: { start: { x: 0, y: 1 }, end: { x: 0, y: 0 } },
  diagonal: { start: { x: 0, y: 1 }, end: { x: 1, y: 0 } },
};

interface BrandGradientProps extends ViewProps {
  direction?: keyof typeof DIRECTIONS;
}

/** Azure to mint. Text on it is navy in both colour schemes. */
export function BrandGradient({
  direction = 'horizontal',
  ...viewProps
}: BrandGradientProps): ReactElement {
  return <LinearGradient colors={GRADIENTS.brand} {...DIRECTIONS[direction]} {...viewProps} />;
}
