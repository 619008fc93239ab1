import { PALETTES } from '@zaure/mobile/src/theme/colors';

// WCAG 2 level AA, for text of any size.
const MIN_CONTRAST_RATIO = 4.5;
const SURFACES = ['background', 'surface', 'surfaceSubtle'];

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...SURFACES, 'surfaceRaised', 'brandTint', 'signInGradientEnd'],
  textMuted: [...SURFACES, 'brandTint', 'signInGradientEnd'],
  brand: [...SURFACES, 'brandTint', 'signInGradientEnd'],
  success: [...SURFACES, 'successTint'],
  warning: [...SURFACES, 'warningTint'],
  danger: [...SURFACES, 'dangerTint'],
  navy: ['azure', 'mint', 'white'],
  white: ['brandSolid', 'successSolid', 'unread', 'banner'],
};

const COLOR_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([textColor, backgrounds]) =>
  backgrounds.map((backgroundColor) => [textColor, backgroundColor])
);

function calculateLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_colorScheme, palette) => {
  test.each(COLOR_PAIRS)('gives %s text AA contrast on %s', (textColor, backgroundColor) => {
    const contrastRatio = calculateContrastRatio(palette[textColor], palette[backgroundColor]);

    expect(contrastRatio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
