import type { Page } from '@playwright/test';
import { fillField, pressButton } from './app';

/** Chooses the first suggestion for `name` in the open location sheet. */
export async function chooseLocation(page: Page, name: string) {
  await fillField(page, 'Search for an area', name);
  await pressButton(page, new RegExp(`^${name} (Area|LGA|City) in`));
}

/** Answers with a request that has no tenant, which makes its screen throw while rendering. */
export function corruptRentalRequests(page: Page) {
  return page.route('**/api/v1/rental-requests/*', (route) =>
    route.fulfill({ headers: { 'access-control-allow-origin': '*' }, json: { tenant: null } })
  );
}
