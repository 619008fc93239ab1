import { getButton, openApp, pressButton } from '../../tests/e2e/support/app';
import { signInSeedUser, signUpTenant } from '../../tests/support/accounts';
import { captureLoadingAndError, captureScreen, scenario } from './capture';

scenario('tenant payments history', async ({ page }) => {
  await openApp(page, { user: await signInSeedUser('amaka'), path: 'payments' });
  await getButton(page, /Refunded/).waitFor();
  await captureScreen(page, 'transactions-tenant');

  await captureLoadingAndError(page, 'receipt', /\/receipt/, () =>
    page
      .getByRole('button', { name: /lagoon −₦/ })
      .first()
      .click()
  );
  await pressButton(page, 'Try again');
  await page.getByText('Total paid').waitFor();
  await captureScreen(page, 'receipt');

  await pressButton(page, 'Go back');
  await pressButton(page, /Refunded/);
  await page.getByText('Refunded on').waitFor();
  await captureScreen(page, 'receipt-refunded');
});

scenario('owner payments history', async ({ page }) => {
  await openApp(page, { user: await signInSeedUser('tunde'), mode: 'owner', path: 'payments' });
  await page.getByText('still to come').waitFor();
  await captureScreen(page, 'transactions-owner');
});

scenario('empty payments history', async ({ page }) => {
  const user = await signUpTenant();
  await captureLoadingAndError(page, 'transactions', /\/transactions/, () =>
    openApp(page, { user, path: 'payments' })
  );

  await pressButton(page, 'Try again');
  await page.getByText('No payments yet').waitFor();
  await captureScreen(page, 'transactions-empty');
});
