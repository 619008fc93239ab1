import { addToDate, getLagosInstant } from '@zaure/domain/calendarDates';
import {
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  restartApp,
} from '../../tests/e2e/support/app';
import { signInSeedUser, signUpTenant } from '../../tests/support/accounts';
import { getSuccessBody } from '../../tests/support/apiClient';
import {
  createConfirmedBooking,
  createPendingBooking,
  createRequestedBooking,
  requestDecline,
} from '../../tests/support/bookings';
import { runJobs, setClock } from '../../tests/support/control';
import { setRefundOutcome } from '../../tests/support/payments';
import { captureLoadingAndError, captureScreen, scenario } from './capture';
import { FREE_RANGE, getShowcaseListing } from './showcaseListings';

scenario('tenant bookings', async ({ page }) => {
  await openApp(page, { user: await signInSeedUser('amaka') });
  await openTab(page, 'Bookings');
  await getVisibleText(page, 'Confirmed').waitFor();
  await captureScreen(page, 'bookings-upcoming');

  await page.getByRole('radio', { name: 'Past' }).click();
  await getVisibleText(page, 'Completed').waitFor();
  await captureScreen(page, 'bookings-past');

  await page.getByRole('button', { name: 'Completed' }).first().click();
  await page.getByText('Stay complete').waitFor();
  await captureScreen(page, 'booking-completed');
});

scenario('tenant bookings with an unpaid one', async ({ page, context }) => {
  const listing = await getShowcaseListing('2-bed near the lagoon');
  const { tenant } = await createPendingBooking(listing, { startDate: FREE_RANGE.startDate });
  await openApp(page, { user: tenant });
  await openTab(page, 'Bookings');
  await getButton(page, /^Finish paying/).waitFor();
  await captureScreen(page, 'bookings-unpaid');

  await context.setOffline(true);
  await getVisibleText(page, 'You’re offline').waitFor();
  await captureScreen(page, 'bookings-offline');

  await pressButton(page, /^Finish paying/);
  await getVisibleText(page, 'Connect to the internet to pay').waitFor();
  await captureScreen(page, 'payment-offline');
});

scenario('tenant bookings with none', async ({ page }) => {
  const user = await signUpTenant();
  await captureLoadingAndError(page, 'bookings', /\/bookings\?/, async () => {
    await openApp(page, { user });
    await openTab(page, 'Bookings');
  });

  await pressButton(page, 'Try again');
  await page.getByText('No upcoming bookings').waitFor();
  await captureScreen(page, 'bookings-empty');
});

scenario('tenant bookings signed out', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Bookings');
  await captureScreen(page, 'bookings-signed-out');
});

scenario('offline booking', async ({ page, context }) => {
  const listing = await getShowcaseListing('2-bed near the lagoon');
  const booking = await createConfirmedBooking(listing, { startDate: FREE_RANGE.startDate });
  await openApp(page, { user: booking.tenant, path: `bookings/${booking.id}` });
  await getButton(page, 'Cancel booking').waitFor();
  await context.setOffline(true);
  await getVisibleText(page, 'You’re offline').waitFor();
  await captureScreen(page, 'booking-offline');
});

scenario('booking cancellation', async ({ page }) => {
  const listing = await getShowcaseListing('2-bed near the lagoon');
  const user = await signInSeedUser('amaka');
  const booking = await createConfirmedBooking(listing, { startDate: FREE_RANGE.startDate }, user);
  await setRefundOutcome(booking.payment, 'pending');
  await captureLoadingAndError(page, 'booking', /\/bookings\//, () =>
    openApp(page, { user, path: `bookings/${booking.id}` })
  );

  await pressButton(page, 'Try again');
  await getButton(page, 'Cancel booking').scrollIntoViewIfNeeded();
  await captureScreen(page, 'booking-actions');

  await pressButton(page, 'Cancel booking');
  await captureScreen(page, 'booking-cancel-sheet');

  await pressButton(page, 'Yes, cancel it');
  await page.getByRole('heading', { name: 'Booking cancelled' }).waitFor();
  await captureScreen(page, 'booking-cancelled');
});

scenario('booking cancellation after the refund deadline', async ({ page }) => {
  const listing = await getShowcaseListing('2-bed near the lagoon');
  await setClock(getLagosInstant(FREE_RANGE.startDate, 9));
  const booking = await createConfirmedBooking(listing, { startDate: FREE_RANGE.startDate });
  await openApp(page, { user: booking.tenant, path: `bookings/${booking.id}` });
  await pressButton(page, 'Cancel booking');
  await getVisibleText(page, 'The time for a refund ended').waitFor();
  await captureScreen(page, 'booking-cancel-no-refund');
});

scenario('booking request that is declined', async ({ page }) => {
  const listing = await getShowcaseListing('Serviced 3-bed flat');
  const startDate = addToDate(FREE_RANGE.startDate, 12, 'month');
  const booking = await createRequestedBooking(listing, { startDate, periodCount: 1 });
  await openApp(page, { user: booking.tenant, path: `bookings/${booking.id}` });
  await page.getByText('Request sent').waitFor();
  await captureScreen(page, 'booking-requested');

  await requestDecline(booking, { reason: 'Under repair' });
  await runJobs();
  await restartApp(page, `bookings/${booking.id}`);
  await getButton(page, 'Find another place').waitFor();
  await captureScreen(page, 'booking-declined');
});

scenario('booking request seen by the owner', async ({ page }) => {
  const user = await signInSeedUser('tunde');
  const { items } = await getSuccessBody(
    user.get('/bookings', { role: 'owner', segment: 'pending' })
  );
  await openApp(page, { user, mode: 'owner', path: `bookings/${items[0].id}` });
  await page.getByText('Waiting for your answer').waitFor();
  await captureScreen(page, 'booking-owner-request');
});
