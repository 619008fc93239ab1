import { fillField, getVisibleText, openApp, pressButton } from '../../tests/e2e/support/app';
import { signInSeedUser, signUpOwner } from '../../tests/support/accounts';
import { listPayouts } from '../../tests/support/payouts';
import { captureLoadingAndError, captureScreen, scenario } from './capture';

scenario('earnings', async ({ page, context }) => {
  const user = await signInSeedUser('tunde');
  await captureLoadingAndError(page, 'earnings', /\/earnings/, () =>
    openApp(page, { user, mode: 'owner', path: 'owner/earnings' })
  );

  await pressButton(page, 'Try again');
  await getVisibleText(page, 'GTBank').waitFor();
  await captureScreen(page, 'earnings');

  await pressButton(page, 'Export');
  await captureScreen(page, 'earnings-export');

  await pressButton(page, 'Close');
  await pressButton(page, /GTBank/);
  await page.getByText('After a change').waitFor();
  await captureScreen(page, 'bank-account-change');

  await context.setOffline(true);
  await getVisibleText(page, 'to save your account').waitFor();
  await captureScreen(page, 'bank-account-offline');

  await pressButton(page, 'Go back');
  await captureScreen(page, 'earnings-offline');

  await pressButton(page, 'Previous month');
  await captureScreen(page, 'earnings-offline-month', {
    scrollTarget: getVisibleText(page, 'Payouts will load'),
  });
});

scenario('failed payout', async ({ page }) => {
  const user = await signInSeedUser('tunde');
  const payout = (await listPayouts(user)).find(({ status }) => status === 'failed');
  await captureLoadingAndError(page, 'payout', /\/payouts\//, () =>
    openApp(page, { user, mode: 'owner', path: `owner/payouts/${payout.id}` })
  );

  await pressButton(page, 'Try again');
  await getVisibleText(page, 'GTBank').waitFor();
  await captureScreen(page, 'payout-failed');

  await pressButton(page, 'Send again');
  await page.getByText(/^Sent /).waitFor();
  await captureScreen(page, 'payout-paid');
});

scenario('first bank account', async ({ page }) => {
  await openApp(page, { user: await signUpOwner(), mode: 'owner', path: 'owner/earnings' });
  await page.getByText('Add your bank account').waitFor();
  await captureScreen(page, 'earnings-empty');

  await captureLoadingAndError(page, 'bank-account', /\/banks/, () =>
    pressButton(page, /Add your bank account/)
  );
  await pressButton(page, 'Try again');
  await pressButton(page, 'Save account');
  await captureScreen(page, 'bank-account-invalid');

  await pressButton(page, 'Bank: Choose your bank');
  await captureScreen(page, 'bank-account-banks');

  await pressButton(page, 'GTBank');
  await fillField(page, 'Account number', '0123454820');
  await fillField(page, 'Your Zaure password', 'any password');
  await page.getByText('Check again').waitFor();
  await captureScreen(page, 'bank-account-unknown');

  await fillField(page, 'Account number', '0123454821');
  await page.getByText('The name on this account').waitFor();
  await captureScreen(page, 'bank-account');
});
