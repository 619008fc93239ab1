import { signInSeedUser } from '../../tests/support/accounts';
import { getServerUrl } from '../../tests/support/apiClient';
import { captureScreen, scenario } from './capture';

scenario('share page', async ({ page }) => {
  const tunde = await signInSeedUser('tunde');
  const { body } = await tunde.get('/owner/listings', { status: 'verified' });

  await page.goto(`${getServerUrl()}/listings/${body.items[0].id}`);
  await captureScreen(page, 'share-page');
});

scenario('sample tour page', async ({ page }) => {
  await page.goto(`${getServerUrl()}/sample-tour`, { waitUntil: 'networkidle' });
  await page.mouse.move(380, 400);
  await page.mouse.down();
  await page.mouse.move(280, 360);
  await page.mouse.up();
  await captureScreen(page, 'sample-tour-page');
});
