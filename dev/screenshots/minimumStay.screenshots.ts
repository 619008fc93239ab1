import { addToDate } from '@zaure/domain/calendarDates';
import { getButton, getVisibleText, openApp, pressButton } from '../../tests/e2e/support/app';
import { openCheckout } from '../../tests/e2e/support/checkout';
import { submitSearchText } from '../../tests/e2e/support/search';
import { signInSeedUser } from '../../tests/support/accounts';
import { blockDates } from '../../tests/support/availability';
import { editListing } from '../../tests/support/listings';
import { captureScreen, scenario, waitForStableLayout } from './capture';
import { FREE_RANGE, getShowcaseListing } from './showcaseListings';

scenario('let apartment', async ({ page }) => {
  await openApp(page);
  await submitSearchText(page, 'Ikate');
  await captureScreen(page, 'minimum-stay-card');

  await pressButton(page, /Available from/);
  await getVisibleText(page, 'Listed by').waitFor();
  await captureScreen(page, 'minimum-stay-listing');
  await captureScreen(page, 'minimum-stay-months', {
    scrollTarget: page.getByRole('heading', { name: 'Availability' }),
  });
});

scenario('minimum nights in the calendar', async ({ page }) => {
  const listing = await getShowcaseListing('2-bed near the lagoon');
  await editListing(listing, { minPeriodCount: 3 });
  await blockDates(listing, [addToDate(FREE_RANGE.startDate, 9, 'day')]);
  await openApp(page, { path: `listings/${listing.id}?startDate=${FREE_RANGE.startDate}` });
  await captureScreen(page, 'minimum-stay-nights', {
    scrollTarget: page.getByRole('heading', { name: 'Availability' }),
  });
});

scenario('minimum raised during checkout', async ({ page }) => {
  const listing = await getShowcaseListing('2-bed near the lagoon');
  await openCheckout(page, listing, await signInSeedUser('amaka'), FREE_RANGE);
  await editListing(listing, { minPeriodCount: 5 });
  await pressButton(page, /^Pay/);
  await getButton(page, 'Choose other dates').waitFor();
  await captureScreen(page, 'minimum-stay-checkout');

  await pressButton(page, 'Choose other dates');
  // A sheet that is resized while it opens keeps its offset for the previous viewport.
  await waitForStableLayout(page);
  await captureScreen(page, 'minimum-stay-sheet');
});

scenario('minimum stay in the editor', async ({ page }) => {
  const listing = await getShowcaseListing('2-bed near the lagoon');
  await openApp(page, { user: listing.owner, mode: 'owner', path: `owner/listings/${listing.id}` });
  await pressButton(page, /^Price and policy/);
  await pressButton(page, 'More nights');
  await captureScreen(page, 'minimum-stay-editor', {
    scrollTarget: getButton(page, 'More nights'),
  });
});
