import type { Page } from '@playwright/test';
import { fillField, getButton, pressButton } from './app';

/** Starts on Home. */
export async function enterSearchText(page: Page, text: string) {
  await pressButton(page, 'Search by area, LGA or city');
  await fillField(page, 'Area, LGA or city', text);
}

/** Starts on Home, and returns when the results have loaded. */
export async function submitSearchText(page: Page, text: string) {
  await enterSearchText(page, text);
  await page.keyboard.press('Enter');
  await getButton(page, /^(Save search|Saved)$/).waitFor();
}

export async function applyFilters(page: Page) {
  await pressButton(page, /^(Show .*places?|No places match yet)$/);
  await getButton(page, 'Close').waitFor({ state: 'detached' });
}

/** Drags the map horizontally by offsetX points. */
export async function dragMap(page: Page, offsetX: number) {
  await page.mouse.move(20, 150);
  await page.mouse.down();
  await page.mouse.move(20 + offsetX, 150, { steps: 5 });
  await page.mouse.up();
}

export async function grantPosition(page: Page, position: { latitude: number; longitude: number }) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(position);
}

/** Chromium denies every permission that is not in the granted list. */
export function denyLocationPermission(page: Page) {
  return page.context().grantPermissions([]);
}
