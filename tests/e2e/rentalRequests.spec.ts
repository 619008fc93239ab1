import { expect } from '@playwright/test';
import { signUpTenant } from '../support/accounts';
import { createVerifiedListing } from '../support/listings';
import {
  createRentalRequest,
  createRentalResponse,
  LEKKI_LOCATION_ID,
} from '../support/rentalRequests';
import { fillField, getButton, getVisibleText, openApp, pressButton } from './support/app';
import { test } from './support/fixtures';
import { chooseLocation } from './support/locations';
import { restartOffline } from './support/offline';
import { applyFilters, submitSearchText } from './support/search';

test('acceptance: an owner sees the name, budget, LGA and location of a request', async ({
  page,
  browser,
}) => {
  const { owner } = await createVerifiedListing();
  const ownerPage = await browser.newPage();
  await openApp(page, { user: await signUpTenant({ displayName: 'Zainab Bello' }) });

  await pressButton(page, /^Let owners come to you/);
  await pressButton(page, /^LGA or area:/);
  await chooseLocation(page, 'Lekki');
  await fillField(page, 'Location (optional)', 'Near Admiralty Way');
  await fillField(page, 'Budget (optional)', '500000');
  await pressButton(page, 'Post request');
  await getVisibleText(page, 'Waiting for owners').waitFor();
  await openApp(ownerPage, { user: owner, mode: 'owner' });
  await pressButton(ownerPage, /^Rental requests/);
  await pressButton(ownerPage, /^Zainab Bello/);

  await expect(getVisibleText(ownerPage, 'Lekki, Eti-Osa, Lagos')).toBeVisible();
  await expect(getVisibleText(ownerPage, /^Near Admiralty Way$/)).toBeVisible();
  await expect(getVisibleText(ownerPage, /^Budget\s*₦500,000/)).toBeVisible();
  await expect(getVisibleText(ownerPage, /^Zainab Bello\s*On Zaure since/)).toBeVisible();
  await ownerPage.close();
});

test("an owner's response with a listing starts a conversation", async ({ page }) => {
  const { owner } = await createVerifiedListing({
    title: 'Garden flat',
    locationId: LEKKI_LOCATION_ID,
  });
  await createRentalRequest();
  await openApp(page, { user: owner, mode: 'owner' });

  await pressButton(page, 'Rental requests 1 new in Eti-Osa');
  await pressButton(page, 'Respond');
  await fillField(page, 'Your message', 'It is free from April.');
  await pressButton(page, /^Listing \(optional\)/);
  await pressButton(page, /^Garden flat/);
  await pressButton(page, 'Send response');
  await pressButton(page, 'Responded · Open chat');

  await expect(getButton(page, /^Garden flat/)).toBeVisible();
  await expect(getVisibleText(page, 'It is free from April.')).toBeVisible();
});

test('a search with no results starts a request for its area', async ({ page }) => {
  await openApp(page, { user: await signUpTenant() });
  await submitSearchText(page, 'Ajah');

  await pressButton(page, 'Post a request');

  await expect(getButton(page, 'LGA or area: Ajah, Eti-Osa, Lagos')).toBeVisible();
});

test('a request from a search has the bedrooms filter as its note', async ({ page }) => {
  await openApp(page, { user: await signUpTenant() });
  await submitSearchText(page, 'Ajah');
  await pressButton(page, 'Bedrooms');
  await page.getByRole('radio', { name: '2+' }).click();
  await applyFilters(page);

  await pressButton(page, 'Post a request');

  await expect(page.getByLabel('Note (optional)')).toHaveValue('At least 2 bedrooms.');
});

test('shows a request with its responses offline after a restart', async ({ page }) => {
  const rentalRequest = await createRentalRequest();
  await createRentalResponse(rentalRequest, await createVerifiedListing());
  await openApp(page, { user: rentalRequest.tenant, path: `rental-requests/${rentalRequest.id}` });
  await restartOffline(page, ['rentalRequests', 'responses']);

  await pressButton(page, /^My rental requests/);
  await pressButton(page, /^Apartment in Lekki/);

  await expect(getVisibleText(page, 'I have a flat for you.')).toBeVisible();
});
