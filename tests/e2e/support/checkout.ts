import type { Page } from '@playwright/test';
import { TEST_CARDS } from '@zaure/dev/server/fakes/testCards';
import type { TestUser } from '../../support/accounts';
import { openApp, pressButton } from './app';

const DEFAULT_RANGE = { startDate: '2027-03-01', endDate: '2027-03-04' };

export function getStayPath(listing: { id: string }, range = DEFAULT_RANGE) {
  return `listings/${listing.id}?${new URLSearchParams(range)}`;
}

export async function openCheckout(page: Page, listing, user?: TestUser, range = DEFAULT_RANGE) {
  await openApp(page, { user, path: getStayPath(listing, range) });
  await pressButton(page, 'Book');
  await page.getByRole('heading', { name: 'Confirm and pay' }).waitFor();
}

export function getCardPage(page: Page) {
  return page.getByTitle('Card payment').contentFrame();
}

/** Fills the fake provider's page with the test card that has `outcome`. */
export async function submitCard(page: Page, outcome: 'succeeded' | 'failed' | 'timeout') {
  const cardPage = getCardPage(page);
  await cardPage
    .getByLabel('Card number')
    .fill(TEST_CARDS.find((card) => card.outcome === outcome).number);
  await cardPage.getByLabel('Expiry').fill('12/30');
  await cardPage.getByLabel('CVV').fill('123');
  await cardPage.getByRole('button', { name: /^Pay/ }).click();
}
