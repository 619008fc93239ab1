import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { usePalette } from '../../theme/PaletteProvider';
import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '../../theme/typography';

interface AppTextProps extends Omit<TextProps, 'style'> {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
}

/** All text in the app. Size, weight and colour are props; className is for layout. */
export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const { fontSize, lineHeight: fixedLineHeight, defaultWeight } = TEXT_VARIANTS[variant];
  const fontFamily = FONT_FAMILIES[weight ?? defaultWeight];
  // With a fixed lineHeight, iOS can shrink fitted text to 4 points: facebook/react-native#52642.
  const lineHeight = textProps.adjustsFontSizeToFit ? undefined : fixedLineHeight;

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={{ fontSize, lineHeight, fontFamily, color: palette[color] }}
      {...textProps}
    />
  );
}
