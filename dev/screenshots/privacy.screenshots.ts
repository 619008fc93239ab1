import {
  fillField,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
} from '../../tests/e2e/support/app';
import { getAdmin, signInSeedUser } from '../../tests/support/accounts';
import { getServerUrl } from '../../tests/support/apiClient';
import { requestDeletion, withdrawDeletion } from '../../tests/support/privacy';
import { captureLoadingAndError, captureScreen, scenario } from './capture';

const QUEUE_LAUNCH_OPTIONS = { mode: 'admin', path: 'admin/deletion-requests' } as const;

scenario('delete my data', async ({ page }) => {
  await openApp(page, { user: await signInSeedUser('amaka') });
  await openTab(page, 'Profile');
  await getVisibleText(page, 'Terms of use').scrollIntoViewIfNeeded();
  await captureScreen(page, 'deletion-menu');

  await pressButton(page, 'Delete my data');
  await getVisibleText(page, 'Before you go').waitFor();
  await captureScreen(page, 'deletion');

  await pressButton(page, 'Delete my data');
  await captureScreen(page, 'deletion-confirmation');

  await pressButton(page, 'Yes, delete my data');
  await getVisibleText(page, 'Your request is logged').waitFor();
  await captureScreen(page, 'deletion-logged');

  await pressButton(page, 'Go back');
  await getVisibleText(page, 'Edit profile').scrollIntoViewIfNeeded();
  await captureScreen(page, 'deletion-profile');
});

scenario('delete my data while signed out', async ({ page }) => {
  await openApp(page, { path: 'delete-my-data' });
  await captureScreen(page, 'deletion-signed-out');
});

scenario('deletion queue', async ({ page }) => {
  await requestDeletion(await signInSeedUser('funke'));
  await openApp(page, { user: await getAdmin(), ...QUEUE_LAUNCH_OPTIONS });
  await getVisibleText(page, '28 days left').waitFor();
  await captureScreen(page, 'deletion-queue');

  await page.getByRole('button', { name: 'Erase now' }).first().click();
  await captureScreen(page, 'deletion-queue-confirmation');
});

scenario('deletion queue with no data', async ({ page }) => {
  await withdrawDeletion(await signInSeedUser('ibrahim'));
  const user = await getAdmin();
  await captureLoadingAndError(page, 'deletion-queue', /deletion-requests/, () =>
    openApp(page, { user, ...QUEUE_LAUNCH_OPTIONS })
  );
  await pressButton(page, 'Try again');
  await getVisibleText(page, 'No deletion requests').waitFor();
  await captureScreen(page, 'deletion-queue-empty');
});

scenario('deletion web page', async ({ page }) => {
  const amaka = await signInSeedUser('amaka');
  await page.goto(`${getServerUrl()}/delete-my-data`);
  await captureScreen(page, 'deletion-web');

  await fillField(page, 'Email or phone number', amaka.identifier);
  await fillField(page, 'Password', 'wrong-password');
  await pressButton(page, 'Delete my data');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'deletion-web-invalid');

  await fillField(page, 'Password', amaka.password);
  await pressButton(page, 'Delete my data');
  await getVisibleText(page, 'Your request is logged').waitFor();
  await captureScreen(page, 'deletion-web-logged');
});
