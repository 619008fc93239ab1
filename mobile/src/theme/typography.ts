import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';

export const FONT_SOURCES = {
  Nunito_500Medium,
  Nunito_600SemiBold,
  Nunito_700Bold,
  Nunito_800ExtraBold,
};

/** Android selects a bundled weight by family name and ignores fontWeight. */
export const FONT_FAMILIES = {
  medium: 'Nunito_500Medium',
  semibold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extrabold: 'Nunito_800ExtraBold',
};
export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { fontSize: 30, lineHeight: 36, defaultWeight: 'extrabold' },
  title: { fontSize: 24, lineHeight: 30, defaultWeight: 'extrabold' },
  heading: { fontSize: 20, lineHeight: 26, defaultWeight: 'extrabold' },
  subheading: { fontSize: 18, lineHeight: 24, defaultWeight: 'extrabold' },
  body: { fontSize: 16, lineHeight: 22, defaultWeight: 'medium' },
  small: { fontSize: 14, lineHeight: 20, defaultWeight: 'medium' },
  caption: { fontSize: 12, lineHeight: 16, defaultWeight: 'semibold' },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The largest system text scale that the layouts follow. */
export const MAX_FONT_SCALE = 1.6;
