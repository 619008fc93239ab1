import type { TextInputProps } from 'react-native';
import { useActiveColorScheme, usePalette } from '../theme/PaletteProvider';
import { MAX_FONT_SCALE } from '../theme/typography';

/** The props that apply the palette and the font scale limit to a TextInput. */
export function useTextInputTheme(): TextInputProps {
  const palette = usePalette();
  const colorScheme = useActiveColorScheme();

  return {
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    placeholderTextColor: palette.textMuted,
    cursorColor: palette.brand,
    keyboardAppearance: colorScheme,
  };
}
