import type { Page } from '@playwright/test';

const STANDARD_VIEWPORT = { width: 390, height: 844 };
const NARROW_VIEWPORT = { width: 320, height: 640 };
const MAX_TEXT_SIZE_PX = 40;
const INPUT_TEXT_SIZE_PX = 16;

// The default variant comes last, so a scenario continues in it.
export const VARIANTS = [
  { name: 'narrow-dark', colorScheme: 'dark', viewport: NARROW_VIEWPORT, fontScale: 1 },
  { name: 'narrow', colorScheme: 'light', viewport: NARROW_VIEWPORT, fontScale: 1 },
  { name: 'large-text', colorScheme: 'light', viewport: STANDARD_VIEWPORT, fontScale: 1.3 },
  { name: 'dark', colorScheme: 'dark', viewport: STANDARD_VIEWPORT, fontScale: 1 },
  { name: 'light', colorScheme: 'light', viewport: STANDARD_VIEWPORT, fontScale: 1 },
] as const;

type Variant = (typeof VARIANTS)[number];

// Icons, tab labels and decorative text such as initials keep their size on a phone too.
const SCALABLE_TEXT_SELECTOR = '[style*="Nunito"]:not([role=tab] *, [aria-hidden=true] > *)';

/** A browser has no system text size, so these rules override the sizes of AppText and inputs. */
function createFontScaleCss(fontScale: number) {
  if (fontScale === 1) return '';
  const sizes = Array.from({ length: MAX_TEXT_SIZE_PX }, (_, index) => index + 1);
  const rules = ['font-size', 'line-height'].flatMap((property) =>
    sizes.map(
      (size) =>
        `${SCALABLE_TEXT_SELECTOR}[style*="${property}: ${size}px"] { ${property}: ${size * fontScale}px !important }`
    )
  );
  const inputRule = `input, textarea { font-size: ${INPUT_TEXT_SIZE_PX * fontScale}px !important }`;
  return [...rules, inputRule].join('\n');
}

export async function applyVariant(page: Page, { colorScheme, viewport, fontScale }: Variant) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate((css) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets = [styleSheet];
  }, createFontScaleCss(fontScale));
}
