import type { Page } from '@playwright/test';
import {
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
} from '../../tests/e2e/support/app';
import { signInSeedUser, signUpOwner, type TestUser } from '../../tests/support/accounts';
import { createDraftListing } from '../../tests/support/listings';
import { captureLoadingAndError, captureScreen, scenario } from './capture';

async function openListingsTab(page: Page, user: TestUser) {
  await openApp(page, { user, mode: 'owner' });
  await openTab(page, 'Listings');
}

function selectStatus(page: Page, name: string) {
  return page.getByRole('checkbox', { name }).click();
}

scenario('owner listings', async ({ page, context }) => {
  await openListingsTab(page, await signInSeedUser('tunde'));
  await getButton(page, 'Fix and resubmit').waitFor();
  await captureScreen(page, 'owner-listings');

  await selectStatus(page, 'Verified');
  await getButton(page, 'More options for 2-bed near the lagoon').waitFor();
  await captureScreen(page, 'owner-listings-verified');
  await pressButton(page, 'More options for 2-bed near the lagoon');
  await captureScreen(page, 'owner-listings-actions');
  await pressButton(page, 'Pause');
  await captureScreen(page, 'owner-listings-pause');
  await pressButton(page, 'Not now');

  await selectStatus(page, 'Draft');
  await pressButton(page, 'More options for Mini flat in Ogudu');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'owner-listings-delete');
  await pressButton(page, 'Keep draft');

  await selectStatus(page, 'Paused');
  await getButton(page, 'Resume listing').waitFor();
  await captureScreen(page, 'owner-listings-paused');
  await context.setOffline(true);
  await getVisibleText(page, 'You’re offline').waitFor();
  await captureScreen(page, 'owner-listings-offline');
});

scenario('owner listings with no data', async ({ page }) => {
  const owner = await signUpOwner();
  await captureLoadingAndError(page, 'owner-listings', /owner\/listings/, () =>
    openListingsTab(page, owner)
  );

  await pressButton(page, 'Try again');
  await getVisibleText(page, 'No listings yet').waitFor();
  await captureScreen(page, 'owner-listings-empty');
});

scenario('owner listings with long and missing content', async ({ page }) => {
  const { owner } = await createDraftListing({
    title: 'Exquisitely finished 7-bedroom waterfront mansion with a private jetty and a cinema',
    priceKobo: 1_000_000_000_00,
    priceUnit: 'year',
  });
  await owner.post('/listings');

  await openListingsTab(page, owner);
  await getButton(page, 'Finish listing').waitFor();
  await captureScreen(page, 'owner-listings-long');

  await selectStatus(page, 'Verified');
  await getVisibleText(page, 'No verified listings').waitFor();
  await captureScreen(page, 'owner-listings-filter-empty');
});
