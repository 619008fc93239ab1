import { expect, type Page } from '@playwright/test';
import { addPhotos, createDraftListing } from '../support/listings';
import { fillField, getVisibleText, openApp, pressButton } from './support/app';
import { confirmAndSubmit } from './support/editor';
import { test } from './support/fixtures';

test.use({ reducedMotion: 'no-preference' });

/** Closes the top screen while the next request that matches urlPattern is pending. */
function goBackDuringRequest(page: Page, urlPattern: RegExp) {
  return page.route(
    urlPattern,
    async (route) => {
      await pressButton(page, 'Go back');
      await route.continue();
    },
    { times: 1 }
  );
}

test('keeps the tabs when a submission finishes after the editor has closed', async ({ page }) => {
  const listing = await createDraftListing();
  await addPhotos(listing, 3);
  await openApp(page, { user: listing.owner, mode: 'owner', path: `owner/listings/${listing.id}` });
  await goBackDuringRequest(page, /\/submit$/);

  await confirmAndSubmit(page);
  await getVisibleText(page, /sent for verification/i).waitFor();

  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

test('stays on Earnings when a bank account is saved after its form has closed', async ({
  page,
}) => {
  const { owner } = await createDraftListing();
  await openApp(page, { user: owner, mode: 'owner', path: 'owner/earnings' });
  await pressButton(page, /Add your bank account/);
  await pressButton(page, 'Bank: Choose your bank');
  await pressButton(page, 'GTBank');
  await fillField(page, 'Account number', '0123454821');
  await fillField(page, 'Your Zaure password', owner.password);
  await goBackDuringRequest(page, /\/payout-account$/);

  await pressButton(page, 'Save account');
  await getVisibleText(page, 'Your bank account is saved.').waitFor();

  await expect(page.getByRole('heading', { name: 'Earnings', exact: true })).toBeVisible();
});
