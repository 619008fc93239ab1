import { expect } from '@playwright/test';
import { signUpTenant } from '../support/accounts';
import { createApartmentListing } from '../support/bookings';
import { createInspection, reloadInspection, rescheduleInspection } from '../support/inspections';
import { getButton, getVisibleText, openApp, pressButton } from './support/app';
import { getChatText } from './support/chat';
import { test } from './support/fixtures';

test('a tenant arranges an inspection through a counter-offer', async ({ page }) => {
  const listing = await createApartmentListing();
  await openApp(page, { user: await signUpTenant(), path: `listings/${listing.id}` });

  await pressButton(page, 'Request a free inspection');
  await page.getByRole('radio', { name: 'Wednesday 3 February' }).click();
  await page.getByRole('radio', { name: '10:00 am' }).click();
  await pressButton(page, 'Request Wed 3 Feb, 10:00 am');
  await expect(getVisibleText(page, 'Waiting for owner')).toBeVisible();

  await pressButton(page, 'Message owner');
  await expect(getChatText(page, 'Wednesday, 10:00 am')).toBeVisible();
  const { body } = await listing.owner.get('/inspections', { role: 'owner' });
  await rescheduleInspection(listing.owner, body.items[0]);
  await expect(getChatText(page, 'Thursday, 4:00 pm')).toBeVisible();

  await pressButton(page, 'Accept time');
  await expect(getChatText(page, '14 Unity Close')).toBeVisible();
  await pressButton(page, 'Inspection: Thu 4 Feb, 4:00 pm');
  await expect(getButton(page, 'Directions')).toBeVisible();
});

test('an owner offers another time from the Dashboard', async ({ page }) => {
  const inspection = await createInspection();
  await openApp(page, { user: inspection.owner, mode: 'owner' });

  await pressButton(page, 'Offer another time');
  await page.getByRole('radio', { name: '3:00 pm' }).click();
  await pressButton(page, 'Offer Wed 3 Feb, 3:00 pm');

  await expect(getVisibleText(page, 'Waiting for tenant')).toBeVisible();
  expect((await reloadInspection(inspection)).startsAt).toBe('2027-02-03T14:00:00.000Z');
});
