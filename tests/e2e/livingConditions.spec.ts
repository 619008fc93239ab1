import { expect } from '@playwright/test';
import { createCompletedBooking } from '../support/bookings';
import { createVerifiedListing } from '../support/listings';
import { createPowerReports, STATED_CONDITIONS } from '../support/livingConditions';
import { getButton, getVisibleText, openApp, pressButton, restartApp } from './support/app';
import { openEditorStep } from './support/editor';
import { test } from './support/fixtures';
import { pressAnswer } from './support/livingConditions';
import { submitSearchText } from './support/search';

test('the listing shows the living conditions that its owner saves', async ({ page }) => {
  const listing = await createVerifiedListing({ waterSource: 'tanker' });
  await openEditorStep(page, listing, /^Details/);

  await pressButton(page, /^Power, water and flooding/);
  await pressAnswer(page, 'Hours of grid power', '18 hours');
  await pressAnswer(page, 'Backup power', 'Inverter');
  await pressAnswer(page, 'Hours that the backup adds', '6 hours');
  await pressAnswer(page, 'Water source', 'Tanker');
  await pressButton(page, 'Done');
  await pressButton(page, /^Save/);
  await getVisibleText(page, 'Changes saved.').waitFor();
  await restartApp(page, `listings/${listing.id}`);

  await expect(getVisibleText(page, 'Power 24 hours a day')).toBeVisible();
  await expect(getVisibleText(page, 'Inverter, 6 hours')).toBeVisible();
  await expect(getVisibleText(page, /Water\s*Not stated/)).toBeVisible();
});

test('a tenant filters by 24-hour power', async ({ page }) => {
  await createVerifiedListing({ title: 'Inverter flat', ...STATED_CONDITIONS });
  await createVerifiedListing({ title: 'Grid-only flat', gridPowerHours: 12 });
  await openApp(page);
  await submitSearchText(page, 'Ikeja');

  await page.getByRole('checkbox', { name: '24-hour power' }).click();

  await expect(getVisibleText(page, /^1 place/)).toBeVisible();
  await expect(getButton(page, /Inverter flat.*24h power/)).toBeVisible();
});

test('the report of a third guest is shown beside the stated hours', async ({ page }) => {
  const listing = await createVerifiedListing(STATED_CONDITIONS);
  await createPowerReports(listing, [16, 20]);
  const booking = await createCompletedBooking(listing, { startDate: '2027-06-01' });
  await openApp(page, { user: booking.tenant, path: `bookings/${booking.id}/review` });

  await page.getByRole('radio', { name: '4 stars' }).click();
  await pressAnswer(page, 'Hours of power', '18 hours');
  await pressButton(page, 'Post review');
  await getVisibleText(page, 'Your review is posted.').waitFor();
  await restartApp(page, `listings/${listing.id}`);

  await expect(getVisibleText(page, 'Owner says 24 hours. 3 guests say about 18.')).toBeVisible();
});
