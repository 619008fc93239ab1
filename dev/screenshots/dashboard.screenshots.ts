import { getLagosDate } from '@zaure/domain/calendarDates';
import { getVisibleText, openApp, openTab, pressButton } from '../../tests/e2e/support/app';
import { signInSeedUser, signUpOwner, signUpTenant } from '../../tests/support/accounts';
import {
  createApartmentListing,
  createConfirmedBooking,
  createRequestedBooking,
} from '../../tests/support/bookings';
import { captureLoadingAndError, captureScreen, scenario } from './capture';
import { FREE_RANGE } from './showcaseListings';

scenario('dashboard', async ({ page, context }) => {
  const user = await signInSeedUser('tunde');
  await captureLoadingAndError(page, 'dashboard', /\/dashboard/, () =>
    openApp(page, { user, mode: 'owner' })
  );

  await pressButton(page, 'Try again');
  await page.getByText('Needs your answer').waitFor();
  await captureScreen(page, 'dashboard');

  await page.getByText('We are checking this listing.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-scrolled');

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
  await page.getByText('Nothing to answer').waitFor();
  await captureScreen(page, 'owner-bookings-empty');
});

scenario('owner bookings', async ({ page }) => {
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
});

scenario('owner with long names and the highest price', async ({ page }) => {
  const displayName = 'Olúwadámilọ́lá Chukwuemeka Abdulrahman-Ògúnlẹ́yẹ';
  const owner = await signUpOwner({ displayName });
  const tenant = await signUpTenant({ displayName });
  const title = 'Waterfront penthouse with a private jetty, a cinema and staff quarters';
  const listing = await createApartmentListing({ title, priceKobo: 1_000_000_000_00 }, owner);
  await createConfirmedBooking(
    listing,
    { startDate: getLagosDate(new Date()), periodCount: 1 },
    tenant
  );
  await createRequestedBooking(listing, { startDate: FREE_RANGE.startDate }, tenant);

  await openApp(page, { user: owner, mode: 'owner' });
  await page.getByText('Needs your answer').waitFor();
  await captureScreen(page, 'dashboard-long-content');

  await pressButton(page, /Earned in/);
  await getVisibleText(page, /^Scheduled/).waitFor();
  await captureScreen(page, 'earnings-long-content');

  await pressButton(page, /Scheduled/);
  await page.getByText('1 booking').waitFor();
  await captureScreen(page, 'payout-long-content');
});
