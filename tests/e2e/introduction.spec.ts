import { expect } from '@playwright/test';
import { createVerifiedListing } from '../support/listings';
import { getVisibleText, openApp, pressButton, restartApp } from './support/app';
import { test } from './support/fixtures';

test('shows the introduction on the first launch only', async ({ page }) => {
  await openApp(page, { isFirstLaunch: true });
  await pressButton(page, 'Next');
  await page.getByLabel('Page 2 of 3').waitFor();
  await pressButton(page, 'Next');
  await pressButton(page, 'Find a place');

  await restartApp(page);

  await expect(page.getByRole('tab', { name: 'Search', selected: true })).toBeVisible();
});

test('opens a link on the first launch', async ({ page }) => {
  const listing = await createVerifiedListing({ title: 'Garden flat' });

  await openApp(page, { isFirstLaunch: true, path: `listings/${listing.id}` });

  await expect(getVisibleText(page, 'Garden flat')).toBeVisible();
});
