import {
  getButton,
  getVisibleText,
  openApp,
  pressButton,
  restartApp,
} from '../../tests/e2e/support/app';
import { signInSeedUser, signUpTenant } from '../../tests/support/accounts';
import { captureLoadingAndError, captureScreen, scenario } from './capture';

function setPushPermission(page, permission) {
  return page.evaluate((value) => localStorage.setItem('pushPermission', value), permission);
}

scenario('notifications of an owner', async ({ page, context }) => {
  await openApp(page, { user: await signInSeedUser('tunde'), path: 'notifications' });
  await getButton(page, 'Mark all as read').waitFor();
  await captureScreen(page, 'notifications');

  await context.setOffline(true);
  await getVisibleText(page, 'You’re offline').waitFor();
  await captureScreen(page, 'notifications-offline');
});

scenario('notifications of a new user', async ({ page }) => {
  const user = await signUpTenant();
  await captureLoadingAndError(page, 'notifications', /notifications$/, () =>
    openApp(page, { user, path: 'notifications' })
  );

  await pressButton(page, 'Try again');
  await getVisibleText(page, 'No notifications yet').waitFor();
  await captureScreen(page, 'notifications-empty');
});

scenario('push preferences', async ({ page }) => {
  const user = await signInSeedUser('amaka');
  await captureLoadingAndError(page, 'push-preferences', /push-preferences/, () =>
    openApp(page, { user, path: 'notifications/settings' })
  );

  await pressButton(page, 'Try again');
  await page.getByRole('switch', { name: 'Your listings' }).click();
  await captureScreen(page, 'push-preferences');

  for (const permission of ['requestable', 'blocked']) {
    await setPushPermission(page, permission);
    await restartApp(page, 'notifications/settings');
    await getVisibleText(page, 'Notifications are off').waitFor();
    await captureScreen(page, `push-preferences-${permission}`);
  }
});

scenario('push offer', async ({ page }) => {
  await openApp(page, { user: await signUpTenant() });
  await setPushPermission(page, 'requestable');
  await restartApp(page, 'search');

  await pressButton(page, /Save search/);
  await getButton(page, 'Turn on notifications').waitFor();
  await captureScreen(page, 'push-offer');
});
