import { expect } from '@playwright/test';
import { getButton, openApp, pressButton } from './support/app';
import { test } from './support/fixtures';

// A role query omits the elements that are hidden from screen readers.

test.use({ reducedMotion: 'no-preference' });

test.beforeEach(async ({ page }) => {
  await openApp(page, { path: 'search' });
  await pressButton(page, 'Filters');
  await getButton(page, 'Reset').waitFor();
});

test('hides the screen under a sheet from screen readers', async ({ page }) => {
  await expect(getButton(page, 'Go back')).toHaveCount(0);
});

test('hides a sheet under another sheet from screen readers', async ({ page }) => {
  await pressButton(page, 'Dates: Any dates');

  await expect(page.getByRole('heading')).toHaveText(['Dates']);
});

test('exposes the screen to screen readers after its sheet closes', async ({ page }) => {
  await pressButton(page, 'Close');

  await expect(getButton(page, 'Go back')).toBeVisible();
});
