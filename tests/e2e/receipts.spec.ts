import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { createConfirmedBooking } from '../support/bookings';
import { createVerifiedListing } from '../support/listings';
import { openApp, openTab, pressButton } from './support/app';
import { test } from './support/fixtures';

test('a tenant saves a receipt from the payments history', async ({ page }) => {
  const booking = await createConfirmedBooking(await createVerifiedListing());
  await openApp(page, { user: booking.tenant });
  await openTab(page, 'Profile');
  await pressButton(page, /^Payments/);
  await pressButton(page, /−₦63,000/);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share PDF'),
  ]);

  expect(await readFile(await download.path(), 'latin1')).toContain(
    `Zaure receipt ${booking.reference}`
  );
});
