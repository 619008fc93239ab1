import { Image } from 'expo-image';
import type { ReactElement } from 'react';
const LOGO_ASSET: number = require('../../../assets/icons/splash.png');

export function LogoMark({ size }: { size: number }): ReactElement {
  return <Image source={LOGO_ASSET} accessibilityLabel="" style={{ width: size, height: size }} />;
}
