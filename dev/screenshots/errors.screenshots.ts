import type { Page } from '@playwright/test';
import { getButton, openApp } from '../../tests/e2e/support/app';
import { captureScreen, scenario } from './capture';

/** Responds with a rental request that has no tenant, which makes its screen throw while rendering. */
function corruptRentalRequests(page: Page) {
  return page.route('**/api/v1/rental-requests/*', (route) =>
    route.fulfill({ headers: { 'access-control-allow-origin': '*' }, json: { tenant: null } })
  );
}

scenario('crash', async ({ page }) => {
  await corruptRentalRequests(page);
  await openApp(page, { path: 'rental-requests/1' });
  await getButton(page, 'Go home').waitFor();
  // In a browser the navigator fixes the body's height, and stops updating it once unmounted.
  await page.addStyleTag({ content: 'body { height: 100vh !important }' });
  await captureScreen(page, 'crash');
});

scenario('unknown link', async ({ page }) => {
  await openApp(page, { path: 'offers/spring' });
  await captureScreen(page, 'unknown-link');
});
