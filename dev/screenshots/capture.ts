import { expect, type Locator, type Page, type Route } from '@playwright/test';
import path from 'node:path';
import { test as endToEndTest } from '../../tests/e2e/support/fixtures';
import { listAccessibilityViolations } from './accessibilityAudit';
import { listLayoutViolations } from './layoutAudit';
import { applyVariant, VARIANTS } from './variants';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
// Reanimated drives its animations from JavaScript, so the browser cannot report their end.
const ANIMATION_DURATION_MS = 300;
// A map fades to the style of a new colour scheme, slowly with software WebGL.
const MAP_RESTYLE_DURATION_MS = 1_000;

/** Each scenario gets its own copy of the sample data, whose dates follow the real clock. */
export const scenario = endToEndTest.extend({ startTime: null });

/** Scrolls the element to the top, with a margin for a header that overlays the content. */
export function scrollToElement(locator: Locator) {
  return locator.evaluate((element: HTMLElement) => {
    element.style.scrollMarginTop = '124px';
    element.scrollIntoView();
  });
}

/** A click inside a sheet that is still opening makes Playwright scroll the sheet's container. */
function resetClippedScrollOffsets(page: Page) {
  return page.locator('div').evaluateAll((elements) => {
    for (const element of elements.filter(({ scrollTop }) => scrollTop > 0)) {
      if (getComputedStyle(element).overflowY === 'hidden') element.scrollTop = 0;
    }
  });
}

function readControlPositions(page: Page) {
  return page
    .locator('[role=button]')
    .evaluateAll((controls) => controls.map((control) => control.getBoundingClientRect().y).join());
}

export async function waitForStableLayout(page: Page) {
  await expect(async () => {
    const previousPositions = await readControlPositions(page);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    expect(await readControlPositions(page)).toBe(previousPositions);
  }).toPass({ intervals: [0] });
}

interface CaptureOptions {
  /** Scrolled to in each variant, because its offset depends on the viewport and the font scale. */
  scrollTarget?: Locator;
  /** Skips the accessibility audit, which needs the page's timers to finish. */
  isClockPaused?: boolean;
}

/**
 * Writes screenshots/<variant>/<name>.png for each variant, and fails the scenario at its end for
 * each audit violation. Wait for the state's content first.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { scrollTarget, isClockPaused = false }: CaptureOptions = {}
) {
  await expect
    .poll(() =>
      page.evaluate(() =>
        [...document.images].every((image) => image.complete || image.loading === 'lazy')
      )
    )
    .toBe(true);
  await resetClippedScrollOffsets(page);
  for (const variant of VARIANTS) {
    const fileName = `${variant.name}/${name}.png`;
    await applyVariant(page, variant);
    await waitForStableLayout(page);
    if (scrollTarget) {
      await scrollToElement(scrollTarget);
      await waitForStableLayout(page);
    }
    const hasMap = (await page.locator('canvas:visible').count()) > 0;
    if (hasMap) await page.waitForTimeout(MAP_RESTYLE_DURATION_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });

    const violations = await listLayoutViolations(page);
    // Colours, roles and labels do not depend on the viewport or the font scale.
    if (!isClockPaused && (variant.name === 'light' || variant.name === 'dark')) {
      violations.push(...(await listAccessibilityViolations(page)));
    }
    expect.soft(violations, fileName).toEqual([]);
  }
}

export function respondWithServerError(route: Route) {
  return route.fulfill({
    status: 500,
    headers: { 'access-control-allow-origin': '*' },
    json: { code: 'internal_error', message: 'Something went wrong on our side. Try again.' },
  });
}

/**
 * Captures <name>-loading and <name>-error: it holds the requests whose URL matches urlPattern
 * while openScreen runs, then fails them. Afterwards requests reach the server again.
 */
export async function captureLoadingAndError(
  page: Page,
  name: string,
  urlPattern: RegExp,
  openScreen: () => Promise<unknown>
) {
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  const isMatchingUrl = (url: URL) => url.pathname.startsWith('/api/') && urlPattern.test(url.href);
  await page.route(isMatchingUrl, async (route) => {
    await release;
    await respondWithServerError(route);
  });

  await openScreen();
  await page.getByRole('progressbar').first().waitFor();
  await captureScreen(page, `${name}-loading`);
  releaseRequests();
  await page.getByRole('button', { name: 'Try again' }).first().waitFor();
  await captureScreen(page, `${name}-error`);
  await page.unroute(isMatchingUrl);
}
