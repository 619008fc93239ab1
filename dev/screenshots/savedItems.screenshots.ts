import {
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  restartApp,
} from '../../tests/e2e/support/app';
import { signInSeedUser, signUpTenant } from '../../tests/support/accounts';
import { captureLoadingAndError, captureScreen, scenario } from './capture';

scenario('saved items', async ({ page, context }) => {
  await openApp(page, { user: await signInSeedUser('amaka') });
  await openTab(page, 'Wishlist');
  await getVisibleText(page, 'Verified').waitFor();
  await captureScreen(page, 'wishlist');

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 4000);
  await captureScreen(page, 'wishlist-unlisted', {
    scrollTarget: getVisibleText(page, 'No longer listed'),
  });

  await pressButton(page, 'Saved searches');
  await getButton(page, /^Delete the search/).waitFor();
  await captureScreen(page, 'saved-searches');

  await pressButton(page, /^Delete the search/);
  await captureScreen(page, 'saved-searches-delete');

  await pressButton(page, 'Keep it');
  await context.setOffline(true);
  await getVisibleText(page, 'You’re offline').waitFor();
  await captureScreen(page, 'saved-searches-offline');
});

scenario('offline wishlist', async ({ page, context }) => {
  await openApp(page, { user: await signInSeedUser('amaka') });
  await openTab(page, 'Wishlist');
  await getVisibleText(page, 'Verified').waitFor();
  await context.setOffline(true);
  await getVisibleText(page, 'You’re offline').waitFor();
  await captureScreen(page, 'wishlist-offline');
});

scenario('saved items of a new tenant', async ({ page }) => {
  const user = await signUpTenant();
  await captureLoadingAndError(page, 'wishlist', /\/wishlist/, async () => {
    await openApp(page, { user });
    await openTab(page, 'Wishlist');
  });
  await pressButton(page, 'Try again');
  await getVisibleText(page, 'No saved properties yet.').waitFor();
  await captureScreen(page, 'wishlist-empty');

  await captureLoadingAndError(page, 'saved-searches', /\/saved-searches/, () =>
    pressButton(page, 'Saved searches')
  );
  await pressButton(page, 'Try again');
  await getVisibleText(page, 'No saved searches yet').waitFor();
  await captureScreen(page, 'saved-searches-empty');
});

scenario('saved items while signed out', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Wishlist');
  await captureScreen(page, 'wishlist-signed-out');

  await restartApp(page, 'saved-searches');
  await captureScreen(page, 'saved-searches-signed-out');
});
