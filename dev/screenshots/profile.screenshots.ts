import path from 'node:path';
import {
  fillField,
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
} from '../../tests/e2e/support/app';
import { signInSeedUser, signUpTenant } from '../../tests/support/accounts';
import { captureScreen, respondWithServerError, scenario } from './capture';
import { LONG_EMAIL, LONG_NAME } from './longContent';

scenario('profile signed out', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-signed-out');

  await pressButton(page, 'Appearance');
  await captureScreen(page, 'profile-appearance');
});

scenario('profile of a tenant', async ({ page }) => {
  await openApp(page, { user: await signInSeedUser('amaka') });
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'profile-sign-out');
});

scenario('profile of an owner', async ({ page }) => {
  await openApp(page, { user: await signInSeedUser('tunde'), mode: 'owner' });
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-owner');
});

scenario('profile of an admin', async ({ page }) => {
  await page.clock.install();
  await openApp(page, { user: await signInSeedUser('admin') });
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-admin');

  // Paused timers keep the transition on the screen.
  await page.clock.pauseAt(Date.now() + 5_000);
  await pressButton(page, 'Switch to admin mode');
  await captureScreen(page, 'profile-mode-transition', { isClockPaused: true });

  await page.clock.resume();
  await getVisibleText(page, 'Listings, oldest first').waitFor();
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-admin-mode');
});

scenario('profile with no email', async ({ page }) => {
  const user = await signUpTenant({ displayName: LONG_NAME, identifier: '0803 123 0001' });
  await openApp(page, { user });
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-no-email');
});

scenario('profile form', async ({ page, context }) => {
  await openApp(page, { user: await signInSeedUser('amaka') });
  await openTab(page, 'Profile');
  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'profile-form');

  await page.route('**/me/avatar', respondWithServerError);
  await pressButton(page, 'Add a photo');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /Choose/);
  await (await fileChooser).setFiles(path.join(import.meta.dirname, '../seed/images/pool-01.jpg'));
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'profile-form-photo-error');

  await page.unroute('**/me/avatar');
  await pressButton(page, 'Try again');
  await getButton(page, 'Remove').waitFor();
  await captureScreen(page, 'profile-form-photo');

  await pressButton(page, 'Change password');
  await captureScreen(page, 'profile-form-password');

  await pressButton(page, 'Save');
  await captureScreen(page, 'profile-form-password-invalid');
  await pressButton(page, 'Go back');

  await pressButton(page, /^Phone number/);
  await fillField(page, 'Phone number', '0803 123 4567');
  await fillField(page, 'Password', 'wrong password');
  await pressButton(page, 'Save');
  await getVisibleText(page, 'That password is not right.').waitFor();
  await captureScreen(page, 'profile-form-phone-refused');

  await context.setOffline(true);
  await getVisibleText(page, 'You’re offline').waitFor();
  await captureScreen(page, 'profile-form-offline');

  await pressButton(page, 'Go back');
  await getButton(page, 'Keep editing').waitFor();
  await captureScreen(page, 'profile-form-discard');
});

scenario('profile form with a long email', async ({ page }) => {
  const user = await signUpTenant({ displayName: LONG_NAME, identifier: LONG_EMAIL });
  await openApp(page, { user });
  await openTab(page, 'Profile');
  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'profile-form-long');

  await pressButton(page, /^Email/);
  await captureScreen(page, 'profile-form-email-long');
});

scenario('licences', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Profile');
  await pressButton(page, 'Open-source licences');
  await captureScreen(page, 'legal-licenses');

  await pressButton(page, /^axios/);
  await captureScreen(page, 'legal-license-text');
});
