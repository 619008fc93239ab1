import { getButton, openApp } from '../../tests/e2e/support/app';
import { corruptRentalRequests } from '../../tests/e2e/support/rentalRequests';
import { captureScreen, scenario } from './capture';

scenario('crash', async ({ page }) => {
  await corruptRentalRequests(page);
  await openApp(page, { path: 'rental-requests/1' });
  await getButton(page, 'Go home').waitFor();
  await captureScreen(page, 'crash');
});

scenario('unknown link', async ({ page }) => {
  await openApp(page, { path: 'offers/spring' });
  await captureScreen(page, 'unknown-link');
});
