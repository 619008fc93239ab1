import type { Page } from '@playwright/test';
import { listNights } from '@zaure/domain/calendarDates';
import { getVisibleText, openApp, pressButton } from '../../tests/e2e/support/app';
import { getStayPath } from '../../tests/e2e/support/checkout';
import { signInSeedUser } from '../../tests/support/accounts';
import { blockDates } from '../../tests/support/availability';
import { captureLoadingAndError, captureScreen, scenario } from './capture';
import { FREE_RANGE, getShowcaseListing } from './showcaseListings';

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name }).last();
}

scenario('listing detail', async ({ page, context }) => {
  const listing = await getShowcaseListing('2-bed near the lagoon');
  await openApp(page, {
    user: await signInSeedUser('amaka'),
    path: getStayPath(listing, FREE_RANGE),
  });
  await page.getByText('Listed by').waitFor();
  await captureScreen(page, 'listing');

  await captureScreen(page, 'listing-about', {
    scrollTarget: getHeading(page, 'About this place'),
  });
  await captureScreen(page, 'listing-location', { scrollTarget: getHeading(page, 'Where it is') });
  await captureScreen(page, 'listing-calendar', { scrollTarget: getHeading(page, 'Availability') });

  await blockDates(listing, listNights(FREE_RANGE));
  await page.getByText('Those dates were just taken.').waitFor();
  await captureScreen(page, 'listing-dates-taken');

  await pressButton(page, 'Clear dates');
  await context.setOffline(true);
  await page.getByText('You’re offline').waitFor();
  await captureScreen(page, 'listing-offline');
});

scenario('listing photos and tour', async ({ page }) => {
  const listing = await getShowcaseListing('2-bed near the lagoon');
  await openApp(page, { path: `listings/${listing.id}` });
  await pressButton(page, 'Show all photos');
  await captureScreen(page, 'listing-photos');

  await pressButton(page, /^Open photo 2 of/);
  await captureScreen(page, 'listing-photo-viewer');
  await pressButton(page, 'Close photos');
  await pressButton(page, 'Go back');

  await page.route(listing.tourUrl, (route) => route.abort());
  await pressButton(page, 'Virtual tour');
  await page.getByText('did not load').waitFor();
  await captureScreen(page, 'listing-tour-error');

  await page.unroute(listing.tourUrl);
  await pressButton(page, 'Try again');
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await captureScreen(page, 'listing-tour');
});

scenario('listing seen by its owner', async ({ page }) => {
  const listing = await getShowcaseListing('Serviced 3-bed flat');
  await openApp(page, { user: listing.owner, path: `listings/${listing.id}` });
  await page.getByText('Edit listing').waitFor();
  await captureScreen(page, 'listing-own');

  await captureScreen(page, 'reviews-section-empty', { scrollTarget: getHeading(page, 'Reviews') });
});

scenario('listing no longer listed', async ({ page }) => {
  const listing = await getShowcaseListing('City-lights loft');
  await openApp(page, { path: `listings/${listing.id}` });
  await getVisibleText(page, 'This place is not listed').waitFor();
  await captureScreen(page, 'listing-unlisted');
});

scenario('listing loading and error', async ({ page }) => {
  const { id } = await getShowcaseListing('2-bed near the lagoon');
  await captureLoadingAndError(page, 'listing', new RegExp(`/listings/${id}$`), () =>
    openApp(page, { path: `listings/${id}` })
  );
});
