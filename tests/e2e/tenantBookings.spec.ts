import { expect } from '@playwright/test';
import { createConfirmedBooking } from '../support/bookings';
import { runJobs } from '../support/control';
import { createVerifiedListing } from '../support/listings';
import { getRefundedKobo } from '../support/payments';
import { getButton, getVisibleText, openApp, openTab, pressButton } from './support/app';
import { test } from './support/fixtures';
import { restartOffline } from './support/offline';

test('refunds the amount that the cancel sheet shows', async ({ page }) => {
  const booking = await createConfirmedBooking(
    await createVerifiedListing({ cancellationPolicy: 'moderate' })
  );
  await openApp(page, { user: booking.tenant, path: `bookings/${booking.id}` });

  await pressButton(page, 'Cancel booking');
  await getVisibleText(page, /^Refund\s*₦31,500$/).waitFor();
  await pressButton(page, 'Yes, cancel it');
  await page.getByRole('heading', { name: 'Booking cancelled' }).waitFor();
  await runJobs();

  await expect(getVisibleText(page, '₦31,500 refunded')).toBeVisible();
  await expect(getButton(page, 'Yes, cancel it')).toBeHidden();
  expect(await getRefundedKobo(booking.payment)).toBe(31_500_00);
});

test('shows the address of an unopened booking offline after a restart', async ({ page }) => {
  const listing = await createVerifiedListing({ title: 'Garden flat', address: '7 Palm Avenue' });
  const { tenant } = await createConfirmedBooking(listing);
  await openApp(page, { user: tenant });
  await restartOffline(page, ['bookings', 'list']);

  await openTab(page, 'Bookings');
  await pressButton(page, /^Garden flat.*Confirmed/);

  await expect(getVisibleText(page, '7 Palm Avenue')).toBeVisible();
});
