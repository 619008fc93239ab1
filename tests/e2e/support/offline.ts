import { expect, type Page } from '@playwright/test';
import { getServerUrl } from '../../support/apiClient';
import { getVisibleText, restartApp } from './app';

/** Waits until a query with queryKeyPrefix is stored, then restarts with no server connection. */
export async function restartOffline(page: Page, queryKeyPrefix: string[]) {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('queryCache') ?? ''))
    .toContain(`"queryKey":["${queryKeyPrefix.join('","')}"`);
  // setOffline would also block the preview's own bundle.
  await page.route(`${getServerUrl()}/**`, (route) => route.abort());
  await restartApp(page);
  await getVisibleText(page, 'You’re offline').waitFor();
}
