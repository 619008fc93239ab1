import {
  fillField,
  getButton,
  getVisibleText,
  openApp,
  pressButton,
  restartApp,
} from '../../tests/e2e/support/app';
import {
  applyFilters,
  denyLocationPermission,
  dragMap,
  enterSearchText,
  grantPosition,
  submitSearchText,
} from '../../tests/e2e/support/search';
import { signInSeedUser } from '../../tests/support/accounts';
import { captureLoadingAndError, captureScreen, scenario } from './capture';

const IKOYI_POSITION = { latitude: 6.44, longitude: 3.45 };

scenario('home', async ({ page }) => {
  await openApp(page, { user: await signInSeedUser('amaka') });
  await getVisibleText(page, 'Newly listed').waitFor();
  await captureScreen(page, 'home');

  await pressButton(page, 'Search by area, LGA or city');
  await fillField(page, 'Area, LGA or city', 'lek');
  await getButton(page, /^Lekki Area/).waitFor();
  await captureScreen(page, 'location-entry-suggestions');

  await pressButton(page, /^Lekki Area/);
  await getButton(page, 'Map').waitFor();
  await pressButton(page, /^Change area/);
  await getButton(page, 'Clear recent searches').waitFor();
  await captureScreen(page, 'location-entry');

  await restartApp(page);
  await captureScreen(page, 'home-recent-searches');

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'home-scrolled');
});

scenario('offline home', async ({ page, context }) => {
  await openApp(page, { user: await signInSeedUser('amaka') });
  await getVisibleText(page, 'Newly listed').waitFor();
  await context.setOffline(true);
  await getVisibleText(page, 'You’re offline').waitFor();
  await captureScreen(page, 'home-offline');
});

scenario('search filters', async ({ page }) => {
  await openApp(page, { user: await signInSeedUser('amaka') });
  await enterSearchText(page, 'Lekki');
  await pressButton(page, /^Lekki Area/);
  await pressButton(page, 'Dates');
  await pressButton(page, /^Change month/);
  await captureScreen(page, 'filters-months');

  await page.getByRole('radiogroup', { name: 'Month' }).getByRole('radio').nth(2).click();
  await pressButton(page, /^22 /);
  await pressButton(page, /^25 /);
  await captureScreen(page, 'filters-dates');
  await applyFilters(page);

  await pressButton(page, /^Filters/);
  await page.getByRole('checkbox', { name: 'Short-let' }).click();
  await fillField(page, 'Minimum', '30k');
  await fillField(page, 'Maximum', '20k');
  await pressButton(page, 'Show places');
  await captureScreen(page, 'filters-invalid');
  await fillField(page, 'Maximum', '400000');
  await page.getByRole('radio', { name: 'A night' }).click();
  await captureScreen(page, 'filters');
  await page.getByRole('checkbox', { name: 'Wi-Fi' }).last().click();
  await page.getByRole('checkbox', { name: 'Breakfast' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'filters-amenities');
  await applyFilters(page);
  await getButton(page, 'Map').waitFor();
  await captureScreen(page, 'results');

  await pressButton(page, 'Sort');
  await captureScreen(page, 'results-sort');
});

scenario('search with no match', async ({ page, context }) => {
  await openApp(page);
  await submitSearchText(page, 'Victoria Island');
  await pressButton(page, 'Dates');
  await pressButton(page, 'Next month');
  await pressButton(page, /^20 /);
  await captureScreen(page, 'filters-check-in');
  await applyFilters(page);

  await pressButton(page, 'Budget');
  await fillField(page, 'Maximum', '10,000');
  await getButton(page, 'No places match yet').waitFor();
  await captureScreen(page, 'filters-budget');
  await applyFilters(page);
  await getButton(page, 'Keep only my dates').waitFor();
  await captureScreen(page, 'results-no-match');

  await pressButton(page, /^Change area/);
  await fillField(page, 'Area, LGA or city', 'Qwxz');
  await getVisibleText(page, 'No area has that name').waitFor();
  await captureScreen(page, 'location-entry-empty');

  await context.setOffline(true);
  await fillField(page, 'Area, LGA or city', 'Wuse');
  await getVisibleText(page, 'No connection').waitFor();
  await captureScreen(page, 'location-entry-offline');
});

scenario('search map', async ({ page }) => {
  await grantPosition(page, IKOYI_POSITION);
  await openApp(page, { user: await signInSeedUser('amaka') });
  await pressButton(page, 'Near me');
  await captureLoadingAndError(page, 'map', /search\/map/, () => pressButton(page, 'Map'));
  await pressButton(page, 'Try again');
  await getButton(page, /^₦/).waitFor();
  await captureScreen(page, 'map');

  await pressButton(page, /^₦/);
  await dragMap(page, 10);
  await getButton(page, 'Search this area').waitFor();
  await captureScreen(page, 'map-selected');

  await pressButton(page, 'Filters');
  await fillField(page, 'Maximum', '1,000');
  await applyFilters(page);
  await pressButton(page, 'Search this area');
  await getVisibleText(page, 'No places here.').waitFor();
  await captureScreen(page, 'map-empty');

  await pressButton(page, 'Map data credits');
  await captureScreen(page, 'map-credits');
});

scenario('search near me', async ({ page }) => {
  await grantPosition(page, IKOYI_POSITION);
  await openApp(page);
  await pressButton(page, 'Near me');
  await getButton(page, 'Map').waitFor();
  await captureScreen(page, 'results-near-me');

  await pressButton(page, 'Go back');
  await getVisibleText(page, 'Near you').waitFor();
  await captureScreen(page, 'home-nearby');
});

scenario('search states', async ({ page, context }) => {
  await denyLocationPermission(page);
  await captureLoadingAndError(page, 'home', /\/home/, () => openApp(page));
  await captureLoadingAndError(page, 'results', /\/listings/, () => pressButton(page, 'Hotels'));

  await pressButton(page, 'Go back');
  await submitSearchText(page, 'Ikorodu');
  await captureScreen(page, 'results-empty');

  await pressButton(page, 'Go back');
  await submitSearchText(page, 'Ikja');
  await captureScreen(page, 'results-corrected');

  await context.setOffline(true);
  await getVisibleText(page, 'You’re offline').waitFor();
  await captureScreen(page, 'results-offline');
});
