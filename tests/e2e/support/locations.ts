import type { Page } from '@playwright/test';
import { fillField, pressButton } from './app';

/** Chooses the first suggestion for `name` in the open location sheet. */
export async function chooseLocation(page: Page, name: string) {
  await fillField(page, 'Search for an area', name);
  await pressButton(page, new RegExp(`^${name} (Area|LGA|City) in`));
}
