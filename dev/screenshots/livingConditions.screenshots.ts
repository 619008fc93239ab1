import {
  getButton,
  getVisibleText,
  openApp,
  pressButton,
  restartApp,
} from '../../tests/e2e/support/app';
import { pressAnswer } from '../../tests/e2e/support/livingConditions';
import { submitSearchText } from '../../tests/e2e/support/search';
import { getAdmin, signInSeedUser } from '../../tests/support/accounts';
import { getSeedListing } from '../seed/listings';
import { captureScreen, scenario } from './capture';
import { getShowcaseListing } from './showcaseListings';

const LISTING_TITLES_BY_STATE = {
  reported: '2-bed near the lagoon',
  partial: 'Garden bungalow in Old Bodija',
  unstated: 'Terracotta 2-bed with art',
};

scenario('living conditions of a listing', async ({ page, server }) => {
  await openApp(page);
  for (const [state, title] of Object.entries(LISTING_TITLES_BY_STATE)) {
    const listing = await getSeedListing(server, title);
    await restartApp(page, `listings/${listing.id}`);
    const scrollTarget = getVisibleText(page, 'Listed by');
    await scrollTarget.waitFor();
    await captureScreen(page, `conditions-${state}`, { scrollTarget });
  }
});

scenario('24-hour power filter', async ({ page }) => {
  await openApp(page, { user: await signInSeedUser('amaka') });
  await submitSearchText(page, 'Lekki');
  await page.getByRole('checkbox', { name: '24-hour power' }).click();
  await getButton(page, /20h power/).waitFor({ state: 'hidden' });
  await captureScreen(page, 'conditions-results');

  await pressButton(page, /^Filters/);
  await page.getByRole('switch', { name: '24-hour power' }).waitFor();
  await captureScreen(page, 'conditions-filters');
});

scenario('living conditions in the editor', async ({ page }) => {
  const listing = await getShowcaseListing('2-bed near the lagoon');
  await openApp(page, { user: listing.owner, mode: 'owner', path: `owner/listings/${listing.id}` });
  await pressButton(page, /^Details/);
  await captureScreen(page, 'conditions-editor', {
    scrollTarget: getVisibleText(page, 'Furnishing'),
  });

  await pressButton(page, /^Power, water and flooding/);
  await page.getByRole('heading', { name: 'Living conditions' }).waitFor();
  await captureScreen(page, 'conditions-questions');
  await pressAnswer(page, 'Does the street flood?', 'After heavy rain');
  await captureScreen(page, 'conditions-questions-scrolled');

  await pressButton(page, 'Done');
  await pressButton(page, /^Save/);
  await getVisibleText(page, 'Changes saved.').waitFor();
  await captureScreen(page, 'conditions-saved');
});

scenario('living conditions in verification', async ({ page }) => {
  await openApp(page, { user: await getAdmin(), mode: 'admin' });
  await pressButton(page, /3-bed duplex in Gwarinpa/);
  await getButton(page, 'Reject').waitFor();
  await captureScreen(page, 'conditions-changed');
  await captureScreen(page, 'conditions-verification', {
    scrollTarget: getVisibleText(page, 'Minimum stay'),
  });
});
