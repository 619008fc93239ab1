import {
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  restartApp,
} from '../../tests/e2e/support/app';
import { getStayPath } from '../../tests/e2e/support/checkout';
import { signUpTenant } from '../../tests/support/accounts';
import { getSuccessBody } from '../../tests/support/apiClient';
import { createCompletedBooking } from '../../tests/support/bookings';
import { editListing, verifyListing } from '../../tests/support/listings';
import { postReview } from '../../tests/support/reviews';
import { listSuggestions, saveSearch } from '../../tests/support/search';
import { captureScreen, scenario } from './capture';
import { LONG_LISTING_INPUT, LONG_NAME } from './longContent';
import { FREE_RANGE, getShowcaseListing } from './showcaseListings';

/** A sample listing with the maximum price, and a long title, location name and owner name. */
async function prepareLongListing() {
  const listing = await getShowcaseListing('2-bed near the lagoon');
  const [{ id, latitude, longitude }] = await listSuggestions('Central Business District');
  const changes = {
    ...LONG_LISTING_INPUT,
    bedroomCount: 12,
    bathroomCount: 14,
    maxGuests: 50,
    locationId: id,
    latitude,
    longitude,
  };
  await getSuccessBody(listing.owner.patch('/me', { displayName: LONG_NAME }));
  await getSuccessBody(editListing(listing, changes));
  return verifyListing(listing);
}

scenario('long listing in search', async ({ page }) => {
  const listing = await prepareLongListing();
  const user = await signUpTenant({ displayName: LONG_NAME });
  await getSuccessBody(user.put(`/wishlist/${listing.id}`));
  await saveSearch(user, {
    ...FREE_RANGE,
    locationId: listing.location.id,
    priceUnit: 'night',
    minPriceKobo: 1_000_000_000_00,
    maxPriceKobo: 2_000_000_000_00,
    amenities: listing.amenities,
  });
  await openApp(page, { user });
  await openTab(page, 'Wishlist');
  await getVisibleText(page, 'Verified').waitFor();
  await captureScreen(page, 'wishlist-long');

  await pressButton(page, 'Saved searches');
  await getVisibleText(page, 'Alerts on').waitFor();
  await captureScreen(page, 'saved-searches-long');

  await pressButton(page, /^Central Business District/);
  await getButton(page, 'Map').waitFor();
  await captureScreen(page, 'results-long');

  await pressButton(page, 'Map');
  await pressButton(page, /^₦/);
  await captureScreen(page, 'map-long');

  await restartApp(page);
  await getButton(page, /Exquisitely.*₦/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-long');
});

scenario('long listing detail', async ({ page }) => {
  await openApp(page, { path: getStayPath(await prepareLongListing(), FREE_RANGE) });
  await getVisibleText(page, 'Listed by').waitFor();
  await captureScreen(page, 'listing-long');

  await captureScreen(page, 'listing-long-owner', {
    scrollTarget: getVisibleText(page, '12 bedrooms'),
  });

  await captureScreen(page, 'listing-long-price', {
    scrollTarget: page.getByRole('heading', { name: 'What you pay' }),
  });
});

scenario('review of a long listing', async ({ page }) => {
  const listing = await prepareLongListing();
  const user = await signUpTenant({ displayName: LONG_NAME });
  const booking = await createCompletedBooking(listing, { startDate: FREE_RANGE.startDate }, user);
  await openApp(page, { user, path: `bookings/${booking.id}/review` });
  await getButton(page, 'Post review').waitFor();
  await captureScreen(page, 'review-form-long');

  const text = 'The generator came on within a minute of every outage. '.repeat(8);
  await getSuccessBody(postReview(booking, { text, powerHours: 24 }));
  await restartApp(page, `listings/${listing.id}/reviews`);
  await getVisibleText(page, LONG_NAME).waitFor();
  await captureScreen(page, 'reviews-long');
});
