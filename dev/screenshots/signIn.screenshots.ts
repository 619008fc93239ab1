import { fillField, getVisibleText, openApp, pressButton } from '../../tests/e2e/support/app';
import { captureScreen, scenario } from './capture';

scenario('sign in', async ({ page }) => {
  await openApp(page, { path: 'sign-in' });
  await captureScreen(page, 'sign-in');

  await pressButton(page, 'Sign in');
  await captureScreen(page, 'sign-in-invalid');

  await fillField(page, 'Email or phone number', '0803 555 0142');
  await fillField(page, 'Password', 'wrong password');
  await pressButton(page, 'Sign in');
  await page.getByText('is not right').waitFor();
  await captureScreen(page, 'sign-in-refused');
});

scenario('offline sign-in', async ({ page, context }) => {
  await openApp(page, { path: 'sign-in' });
  await context.setOffline(true);
  await page.getByText('You’re offline').waitFor();
  await captureScreen(page, 'sign-in-offline');
});

scenario('sign-in in progress', async ({ page }) => {
  await openApp(page, { path: 'sign-in' });
  await fillField(page, 'Email or phone number', '+44 7400 123456');
  await fillField(page, 'Password', 'a long password');
  // A request stays pending while its route is unhandled.
  await page.route('**/auth/sign-in', () => undefined);
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'sign-in-submitting');
});

scenario('sign up', async ({ page }) => {
  await openApp(page, { path: 'sign-up' });
  await captureScreen(page, 'sign-up');

  await fillField(page, 'Email or phone number', '0803 555');
  await fillField(page, 'Password', 'short');
  await pressButton(page, 'Create account');
  await captureScreen(page, 'sign-up-invalid');

  await pressButton(page, 'Terms of use');
  await captureScreen(page, 'legal-terms');
  await pressButton(page, 'Go back');
  await pressButton(page, 'Privacy notice');
  await captureScreen(page, 'legal-privacy');
});

scenario('password reset', async ({ page }) => {
  await openApp(page, { path: 'sign-in' });
  await fillField(page, 'Email or phone number', '0803 555 0142');
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'password-reset-request');

  await pressButton(page, 'Send code');
  await getVisibleText(page, 'Enter your code').waitFor();
  await captureScreen(page, 'password-reset');

  await fillField(page, '6-digit code', '123456');
  await fillField(page, 'New password', 'a new password');
  await pressButton(page, 'Save and sign in');
  await getVisibleText(page, 'That code is not right').waitFor();
  await captureScreen(page, 'password-reset-refused');

  await pressButton(page, 'Get a new one');
  await fillField(page, 'Email or phone number', 'amaka@zaure.example');
  await pressButton(page, 'Send code');
  await getVisibleText(page, 'Check your spam folder').waitFor();
  await captureScreen(page, 'password-reset-email');
});

scenario('introduction', async ({ page }) => {
  await openApp(page, { isFirstLaunch: true });
  await captureScreen(page, 'introduction-1');

  for (const pageNumber of [2, 3]) {
    await pressButton(page, 'Next');
    await page.getByLabel(`Page ${pageNumber} of 3`).waitFor();
    await captureScreen(page, `introduction-${pageNumber}`);
  }
});
