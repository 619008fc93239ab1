import { fillField, openApp, pressButton } from '../../tests/e2e/support/app';
import { captureScreen, scenario } from './capture';

scenario('sign in', async ({ page, context }) => {
  await openApp(page, { path: 'sign-in' });
  await captureScreen(page, 'sign-in');

  await pressButton(page, 'Sign in');
  await captureScreen(page, 'sign-in-invalid');

  await fillField(page, 'Email or phone number', '0803 555 0142');
  await fillField(page, 'Password', 'wrong password');
  await pressButton(page, 'Sign in');
  await page.getByText('is not right').waitFor();
  await captureScreen(page, 'sign-in-refused');

  await context.setOffline(true);
  await page.getByText('You’re offline').waitFor();
  await captureScreen(page, 'sign-in-offline');
});
