import { getVisibleText, openApp, openTab, pressButton } from '../../tests/e2e/support/app';
import { signInSeedUser, signUpOwner } from '../../tests/support/accounts';
import {
  createDraftListing,
  createPendingListing,
  rejectListing,
} from '../../tests/support/listings';
import { captureLoadingAndError, captureScreen, scenario } from './capture';

scenario('dashboard', async ({ page, context }) => {
  const user = await signInSeedUser('tunde');
  await captureLoadingAndError(page, 'dashboard', /\/dashboard/, () =>
    openApp(page, { user, mode: 'owner' })
  );

  await pressButton(page, 'Try again');
  await page.getByText('Needs your answer').waitFor();
  await captureScreen(page, 'dashboard');

  await captureScreen(page, 'dashboard-scrolled', { scrollTarget: page.getByText('Not live yet') });

  await pressButton(page, /Arriving today/);
  await captureScreen(page, 'dashboard-arrivals');

  await pressButton(page, 'Close');
  await context.setOffline(true);
  await page.getByText('Earned in').scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-offline');
});

scenario('first-time owner', async ({ page }) => {
  await openApp(page, { user: await signUpOwner(), mode: 'owner' });
  await page.getByText('Earn from your place').waitFor();
  await captureScreen(page, 'dashboard-first-time');

  await captureLoadingAndError(page, 'owner-bookings', /\/bookings\?/, () =>
    openTab(page, 'Bookings')
  );
  await pressButton(page, 'Try again');
  await page.getByText('No confirmed bookings').waitFor();
  await captureScreen(page, 'owner-bookings-empty');

  await page.getByRole('radio', { name: 'Pending' }).click();
  await page.getByText('Nothing to answer').waitFor();
  await captureScreen(page, 'owner-bookings-pending-empty');

  await page.getByRole('radio', { name: 'Past' }).click();
  await page.getByText('No past bookings').waitFor();
  await captureScreen(page, 'owner-bookings-past-empty');
});

scenario('owner bookings', async ({ page, context }) => {
  await openApp(page, { user: await signInSeedUser('tunde'), mode: 'owner' });
  await openTab(page, 'Bookings');
  await pressButton(page, 'Accept');
  await captureScreen(page, 'owner-bookings-accept');

  await pressButton(page, 'Not now');
  await captureScreen(page, 'owner-bookings-pending');

  await pressButton(page, 'Decline');
  await page.getByRole('checkbox', { name: 'Already let' }).click();
  await captureScreen(page, 'owner-bookings-decline');

  await pressButton(page, 'Not now');
  await page.getByRole('radio', { name: 'Confirmed' }).click();
  await getVisibleText(page, 'Emeka Anozie').waitFor();
  await captureScreen(page, 'owner-bookings-confirmed');

  await page.getByRole('radio', { name: 'Past' }).click();
  await getVisibleText(page, 'Completed').waitFor();
  await captureScreen(page, 'owner-bookings-past');

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Pending' }).click();
  await getVisibleText(page, 'to answer').waitFor();
  await captureScreen(page, 'owner-bookings-offline');
});

scenario('owner with no verified listing', async ({ page }) => {
  const { owner } = await rejectListing(await createPendingListing());
  await createDraftListing({ title: 'Garden studio' }, owner);

  await openApp(page, { user: owner, mode: 'owner' });
  await page.getByText('Not live yet').waitFor();
  await captureScreen(page, 'dashboard-unverified');

  await pressButton(page, /Leaving today/);
  await captureScreen(page, 'dashboard-departures-empty');
});
