import { expect, type Page } from '@playwright/test';
import { createVerifiedListing } from '../support/listings';
import { createListingIn } from '../support/search';
import { getButton, getVisibleText, openApp, pressButton } from './support/app';
import { test } from './support/fixtures';
import { applyFilters, denyLocationPermission, dragMap, submitSearchText } from './support/search';

/** The oldest listing is "Last flat", which a search therefore lists last. */
async function createListings(listingCount: number) {
  const { owner } = await createVerifiedListing({ title: 'Last flat' });
  await Promise.all(
    Array.from({ length: listingCount - 1 }, () => createVerifiedListing({}, owner))
  );
}

function getResult(page: Page, title: string) {
  return getButton(page, new RegExp(`^Verified ${title} `));
}

async function scrollToResult(page: Page, title: string) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getResult(page, title)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
}

test('acceptance: a verified listing in Ikeja appears in a search for Ikeja', async ({ page }) => {
  await createListingIn('Ikeja', { title: 'Garden flat' });
  await createListingIn('Ikoyi', { title: 'Lagoon flat' });
  await openApp(page);

  await submitSearchText(page, 'Ikeja');

  await expect(page.getByRole('button', { name: /^Verified/ })).toHaveText([/Garden flat/]);
});

test('acceptance: typed search replaces "Near me" when location is denied', async ({ page }) => {
  await createVerifiedListing({ title: 'Garden flat' });
  await denyLocationPermission(page);
  await openApp(page);
  await getVisibleText(page, 'Newly listed').waitFor();
  await expect(getButton(page, 'Near me')).toBeHidden();

  await submitSearchText(page, 'Ikeja');

  await expect(getButton(page, /^Verified Garden flat/)).toBeVisible();
});

test('carries the dates of a search through to the listing', async ({ page }) => {
  await createVerifiedListing();
  await openApp(page, { path: 'search' });
  await pressButton(page, 'Dates');
  await pressButton(page, '12 February 2027');
  await pressButton(page, '15 February 2027');
  await applyFilters(page);

  await pressButton(page, /₦63,000 for 3 nights, with fees/);

  await expect(getVisibleText(page, '12 – 15 Feb, with fees')).toBeVisible();
});

test('loads the second page of results at the end of the first', async ({ page }) => {
  await createListings(21);
  await openApp(page, { path: 'search' });
  const secondPageResponse = page.waitForResponse(/\/listings\?.*cursor=/);

  await scrollToResult(page, 'Last flat');

  const { items } = await (await secondPageResponse).json();
  expect(items).toMatchObject([{ title: 'Last flat' }]);
});

test('mounts only the results near the viewport', async ({ page }) => {
  await createListings(20);
  await openApp(page, { path: 'search' });

  await scrollToResult(page, 'Last flat');

  expect(await page.getByRole('button', { name: /^Verified/ }).count()).toBeLessThan(12);
});

test('keeps the scroll position of the list while the map is shown', async ({ page }) => {
  await createListings(6);
  await openApp(page, { path: 'search' });
  await scrollToResult(page, 'Last flat');
  await pressButton(page, 'Map');

  await pressButton(page, 'List');

  await expect(getResult(page, 'Last flat')).toBeInViewport();
});

test('separates a cluster on the map into its prices', async ({ page }) => {
  await createVerifiedListing({ latitude: 6.6, longitude: 3.34 });
  await createVerifiedListing({ latitude: 6.62, longitude: 3.36, priceKobo: 40_000_00 });
  await createListingIn('Wuse', { priceKobo: 60_000_00 });
  await openApp(page, { path: 'search' });
  await pressButton(page, 'Map');

  await pressButton(page, 'Group of 2 places');

  await expect(getButton(page, '₦21,000 a night')).toBeInViewport();
  await expect(getButton(page, '₦42,000 a night')).toBeInViewport();
});

test('shows the card of the marker that is pressed', async ({ page }) => {
  await createVerifiedListing({ title: 'Garden flat' });
  await openApp(page, { path: 'search' });
  await pressButton(page, 'Map');

  await pressButton(page, '₦21,000 a night');

  await expect(getButton(page, /^Garden flat Short-let · Ikeja/)).toBeVisible();
});

test('searches the area that the map was moved to', async ({ page }) => {
  await createVerifiedListing();
  await openApp(page, { path: 'search' });
  await pressButton(page, 'Map');
  await pressButton(page, '₦21,000 a night');
  await dragMap(page, 350);

  await pressButton(page, 'Search this area');

  await expect(getVisibleText(page, 'No places here.')).toBeVisible();
});
