export type ColorScheme = 'light' | 'dark';

const FIXED_COLORS = {
  white: '#FFFFFF',
  black: '#000000',
  /** Text and icons on the gradient and on photo controls. White fails contrast on the gradient. */
  navy: '#0F172A',
  azure: '#10A0F7',
  mint: '#01E8AD',
  /** The brand fill under white text. */
  brandSolid: '#066FAE',
  successSolid: '#047857',
  heart: '#EF4444',
  star: '#F5A90B',
  unread: '#DC2626',
  banner: '#334155',
  skyline: '#053B5C',
  /** A translucent layer over a photo, under white text. */
  scrim: '#0F172AB3',
  photoControl: '#FFFFFFF0',
  gradientControl: '#FFFFFF66',
};

const LIGHT_PALETTE = {
  ...FIXED_COLORS,
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceSubtle: '#F3F6F9',
  surfaceRaised: '#FFFFFF',
  border: '#E5E9EF',
  inputBorder: '#8590A2',
  text: '#0F172A',
  textMuted: '#5B6676',
  brand: '#066FAE',
  brandTint: '#E7F6FE',
  success: '#047857',
  successTint: '#D1FAE5',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  signInGradientEnd: '#DAF3FF',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

const DARK_PALETTE: Palette = {
  ...FIXED_COLORS,
  background: '#0F172A',
  surface: '#1E293B',
  surfaceSubtle: '#273449',
  surfaceRaised: '#3E4D66',
  border: '#334155',
  inputBorder: '#64748B',
  text: '#F1F5F9',
  textMuted: '#A9B6C8',
  brand: '#40B9F9',
  brandTint: '#15344F',
  success: '#34D399',
  successTint: '#213D46',
  warning: '#FBBF24',
  warningTint: '#393B38',
  danger: '#FCA5A5',
  dangerTint: '#393848',
  signInGradientEnd: '#1E293B',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export const GRADIENTS = {
  brand: [FIXED_COLORS.azure, FIXED_COLORS.mint],
  /** The bottom of a card's photo, from clear mint to 30% azure. */
  photoTint: ['#01E8AD00', '#10A0F74D'],
  /** The top of a full-bleed photo, behind light status bar text. */
  photoScrim: ['#0F172A80', '#0F172A00'],
  /** The bottom of a photo, behind a white caption. */
  photoCaption: ['#0F172A00', '#0F172AB3', '#0F172AE6'],
} as const;

export type Tone = 'brand' | 'success' | 'warning' | 'danger' | 'neutral';

export const TONES: Record<Tone, { color: ColorName; backgroundClassName: string }> = {
  brand: { color: 'brand', backgroundClassName: 'bg-brandTint' },
  success: { color: 'success', backgroundClassName: 'bg-successTint' },
  warning: { color: 'warning', backgroundClassName: 'bg-warningTint' },
  danger: { color: 'danger', backgroundClassName: 'bg-dangerTint' },
  neutral: { color: 'textMuted', backgroundClassName: 'bg-surfaceSubtle' },
};
