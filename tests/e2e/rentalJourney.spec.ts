import { expect, type Browser, type Page } from '@playwright/test';
import { getAdmin, signUpOwner, signUpTenant } from '../support/accounts';
import { getVisibleText, openApp, openTab, pressButton } from './support/app';
import { submitCard } from './support/checkout';
import { completeEditorSteps, confirmAndSubmit } from './support/editor';
import { test } from './support/fixtures';
import { submitSearchText } from './support/search';

test.use({ reducedMotion: 'no-preference' });

async function listApartment(page: Page) {
  await openApp(page, { user: await signUpOwner(), mode: 'owner' });
  await pressButton(page, 'List your place');
  await completeEditorSteps(page, {
    typeLabel: 'Apartment',
    title: 'Garden flat',
    imageNames: ['living-room-01', 'bedroom-01', 'kitchen-01'],
    priceText: '1.5m',
  });
  await confirmAndSubmit(page);
  await pressButton(page, 'Done');
}

async function verifyApartment(browser: Browser) {
  const page = await browser.newPage();
  await openApp(page, { user: await getAdmin(), mode: 'admin' });
  await pressButton(page, /Garden flat/);
  const checkboxes = page.getByRole('checkbox');
  await checkboxes.first().waitFor();
  for (const checkbox of await checkboxes.all()) await checkbox.click();
  await pressButton(page, 'Verify');
  await getVisibleText(page, 'Listing verified').waitFor();
  await page.close();
}

async function payForApartment(page: Page) {
  await openApp(page, { user: await signUpTenant() });
  await submitSearchText(page, 'Ikeja');
  await getVisibleText(page, 'Garden flat').click();
  await pressButton(page, 'Book');
  await pressButton(page, '15 February 2027');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Pay ₦1,575,000');
  await pressButton(page, 'Pay by card');
  await submitCard(page, 'succeeded');
  await getVisibleText(page, 'Request sent').waitFor();
}

test('an owner lists, an admin verifies, a tenant pays and the owner accepts', async ({
  browser,
  page: ownerPage,
}) => {
  test.slow();
  const tenantPage = await browser.newPage();
  await listApartment(ownerPage);
  await verifyApartment(browser);
  await payForApartment(tenantPage);

  await openTab(ownerPage, 'Bookings');
  await pressButton(ownerPage, 'Accept');
  await pressButton(ownerPage, 'Accept request');

  await expect(getVisibleText(tenantPage, 'You’re booked')).toBeVisible();
  await expect(getVisibleText(tenantPage, '14 Unity Close')).toBeVisible();
  await tenantPage.close();
});
