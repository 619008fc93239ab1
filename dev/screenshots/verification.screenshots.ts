import { getButton, getVisibleText, openApp, pressButton } from '../../tests/e2e/support/app';
import { getAdmin, signInSeedUser } from '../../tests/support/accounts';
import { captureLoadingAndError, captureScreen, scenario } from './capture';

scenario('verification', async ({ page }) => {
  const admin = await getAdmin();
  await openApp(page, { user: admin, mode: 'admin' });
  await getButton(page, /3-bed duplex in Gwarinpa/).waitFor();
  await captureScreen(page, 'verification-queue');

  await pressButton(page, /3-bed duplex in Gwarinpa/);
  await getButton(page, 'Reject').waitFor();
  await captureScreen(page, 'verification');

  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await captureScreen(page, 'verification-pin', {
    scrollTarget: getVisibleText(page, 'Where it is'),
  });

  const { body: queue } = await admin.get('/admin/listings');
  const halima = await signInSeedUser('halima');
  await halima.patch(`/listings/${queue.items[0].id}`, { address: '24 Third Avenue' });
  await pressButton(page, 'Verify');
  await getVisibleText(page, 'Go through the checklist again').waitFor();
  await captureScreen(page, 'verification-conflict');
});

scenario('rejection', async ({ page, context }) => {
  await openApp(page, { user: await getAdmin(), mode: 'admin' });
  await pressButton(page, /3-bed duplex in Gwarinpa/);
  await pressButton(page, 'Reject');
  await getButton(page, 'Reject listing').waitFor();
  await captureScreen(page, 'verification-reject-empty');

  await pressButton(page, 'Address');
  await captureScreen(page, 'verification-reject');

  await pressButton(page, 'Close');
  await context.setOffline(true);
  await getVisibleText(page, 'You’re offline').waitFor();
  await captureScreen(page, 'verification-offline');
});

scenario('verification with no data', async ({ page }) => {
  const admin = await getAdmin();
  await captureLoadingAndError(page, 'verification-queue', /admin\/listings/, () =>
    openApp(page, { user: admin, mode: 'admin' })
  );
  await pressButton(page, 'Try again');
  await captureLoadingAndError(page, 'verification', /admin\/listings\/./, () =>
    pressButton(page, /3-bed duplex in Gwarinpa/)
  );

  const { body: queue } = await admin.get('/admin/listings');
  for (const { id } of queue.items) {
    await admin.post(`/admin/listings/${id}/reject`, { reason: 'The pin is wrong.' });
  }
  await pressButton(page, 'Go back');
  await getVisibleText(page, 'Nothing to verify').waitFor();
  await captureScreen(page, 'verification-queue-empty');
});
