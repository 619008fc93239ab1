import { expect } from '@playwright/test';
import { getAdmin, signUpTenant } from '../support/accounts';
import { getServerUrl } from '../support/apiClient';
import { getDeletionRequestTime, requestDeletion } from '../support/privacy';
import { getProfileStatus } from '../support/sessions';
import { fillField, getVisibleText, openApp, openTab, pressButton } from './support/app';
import { test } from './support/fixtures';

test('acceptance: confirming "Delete my data" logs a request with a timestamp', async ({
  page,
}) => {
  const user = await signUpTenant();
  await openApp(page, { user });
  await openTab(page, 'Profile');

  await pressButton(page, 'Delete my data');
  await getVisibleText(page, 'Before you go').waitFor();
  await pressButton(page, 'Delete my data');
  await pressButton(page, 'Yes, delete my data');

  await expect(getVisibleText(page, '1 Feb 2027, 9:00 am')).toBeVisible();
  expect(await getDeletionRequestTime(user)).toBe('2027-02-01T08:00:00.000Z');
});

test('a user withdraws a deletion request', async ({ page }) => {
  const user = await signUpTenant();
  await requestDeletion(user);
  await openApp(page, { user, path: 'delete-my-data' });

  await pressButton(page, 'Withdraw my request');

  await expect(getVisibleText(page, 'Your request is withdrawn')).toBeVisible();
  expect(await getDeletionRequestTime(user)).toBeNull();
});

test('the web page logs a deletion request without the app', async ({ page }) => {
  const user = await signUpTenant();
  await page.goto(`${getServerUrl()}/delete-my-data`);

  await fillField(page, 'Email or phone number', user.email);
  await fillField(page, 'Password', user.password);
  await pressButton(page, 'Delete my data');

  await expect(getVisibleText(page, '1 March 2027')).toBeVisible();
});

test('an admin erases a user from the deletion queue', async ({ page }) => {
  const user = await signUpTenant();
  await requestDeletion(user);
  await openApp(page, { user: await getAdmin(), mode: 'admin' });
  await openTab(page, 'Accounts');
  await pressButton(page, /Deletion requests/);
  await getVisibleText(page, '28 days left').waitFor();

  await pressButton(page, 'Erase now');
  await pressButton(page, 'Erase for good');

  await expect(getVisibleText(page, 'No deletion requests')).toBeVisible();
  expect(await getProfileStatus(user.session)).toBe(401);
});
