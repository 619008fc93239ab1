import { getLagosDate } from '@zaure/domain/calendarDates';
import {
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
} from '../../tests/e2e/support/app';
import { signUpOwner, signUpTenant } from '../../tests/support/accounts';
import {
  createApartmentListing,
  createConfirmedBooking,
  createRequestedBooking,
} from '../../tests/support/bookings';
import { addPayoutAccount } from '../../tests/support/payouts';
import { captureScreen, scenario } from './capture';
import { LONG_LISTING_INPUT, LONG_NAME } from './longContent';
import { FREE_RANGE } from './showcaseListings';

// The owner has one stay that starts today and one request.
scenario.beforeEach(async ({ page }) => {
  const owner = await signUpOwner({ displayName: LONG_NAME });
  const tenant = await signUpTenant({ displayName: LONG_NAME });
  const listing = await createApartmentListing(LONG_LISTING_INPUT, owner);
  const today = getLagosDate(new Date());
  await createConfirmedBooking(listing, { startDate: today, periodCount: 1 }, tenant);
  await createRequestedBooking(listing, { startDate: FREE_RANGE.startDate }, tenant);
  // The second account is a change, which delays payouts.
  await addPayoutAccount(owner);
  await addPayoutAccount(owner);
  await openApp(page, { user: owner, mode: 'owner' });
  await page.getByText('Needs your answer').waitFor();
});

scenario('long content: dashboard and earnings', async ({ page }) => {
  await captureScreen(page, 'dashboard-long');

  await pressButton(page, /Arriving today/);
  await captureScreen(page, 'dashboard-arrivals-long');

  await pressButton(page, 'Close');
  await pressButton(page, /Earned in/);
  await getVisibleText(page, 'You changed your bank account').waitFor();
  await captureScreen(page, 'earnings-long');
  await captureScreen(page, 'earnings-payouts-long', {
    scrollTarget: getButton(page, /Scheduled/),
  });

  await pressButton(page, /Scheduled/);
  await page.getByText('1 booking').waitFor();
  await captureScreen(page, 'payout-long');
});

scenario('long content: owner bookings', async ({ page }) => {
  await openTab(page, 'Bookings');
  await pressButton(page, 'Accept');
  await captureScreen(page, 'owner-bookings-accept-long');

  await pressButton(page, 'Not now');
  await pressButton(page, 'Decline');
  await page.getByRole('checkbox', { name: 'Another reason' }).click();
  await captureScreen(page, 'owner-bookings-decline-long');

  await pressButton(page, 'Not now');
  await page.getByRole('radio', { name: 'Confirmed' }).click();
  await getButton(page, /Confirmed/).waitFor();
  await captureScreen(page, 'owner-bookings-confirmed-long');
});

scenario('long content: owner listings and availability', async ({ page }) => {
  await openTab(page, 'Listings');
  await pressButton(page, /^More options/);
  await captureScreen(page, 'owner-listings-actions-long');

  await pressButton(page, 'Close');
  await pressButton(page, 'Calendar');
  await captureScreen(page, 'availability-long', {
    scrollTarget: getButton(page, /Sync other calendars/),
  });

  await pressButton(page, /, booked$/);
  await captureScreen(page, 'availability-day-long');
});

scenario('long content: editor', async ({ page }) => {
  await openTab(page, 'Listings');
  await pressButton(page, 'Edit');
  await getButton(page, /^Price and policy/).waitFor();
  await captureScreen(page, 'editor-review-long');

  await captureScreen(page, 'editor-preview-long', {
    scrollTarget: getVisibleText(page, 'You get each month'),
  });
});
