import {
  fillField,
  getButton,
  getVisibleText,
  openApp,
  pressButton,
  restartApp,
} from '../../tests/e2e/support/app';
import { signInSeedUser, signUpOwner } from '../../tests/support/accounts';
import { getSeedListing } from '../seed/listings';
import { captureLoadingAndError, captureScreen, scenario, scrollToElement } from './capture';

scenario('reviews of a listing', async ({ page, server }) => {
  const listing = await getSeedListing(server, '2-bed near the lagoon');
  await captureLoadingAndError(page, 'reviews', /reviews/, () =>
    openApp(page, { path: `listings/${listing.id}/reviews` })
  );

  await pressButton(page, 'Try again');
  await page.getByLabel(/^5 stars:/).waitFor();
  await captureScreen(page, 'reviews');
});

scenario('reviews section of a listing', async ({ page, context, server }) => {
  const listing = await getSeedListing(server, '2-bed near the lagoon');
  const heading = page.getByRole('heading', { name: 'Reviews' });
  await captureLoadingAndError(page, 'reviews-section', /reviews/, async () => {
    await openApp(page, { path: `listings/${listing.id}` });
    await scrollToElement(heading);
  });

  await context.setOffline(true);
  await getVisibleText(page, 'You’re offline').waitFor();
  await pressButton(page, 'Try again');
  await captureScreen(page, 'reviews-section-offline', {
    scrollTarget: getVisibleText(page, 'No connection'),
  });

  await context.setOffline(false);
  await restartApp(page, `listings/${listing.id}`);
  await getButton(page, /Show all \d+ reviews/).waitFor();
  await captureScreen(page, 'reviews-section', { scrollTarget: heading });
});

scenario('review form before the stay', async ({ page }) => {
  const user = await signInSeedUser('amaka');
  const { body } = await user.get('/bookings', { segment: 'upcoming' });
  await captureLoadingAndError(page, 'review-form', /\/bookings\//, () =>
    openApp(page, { user, path: `bookings/${body.items[0].id}/review` })
  );

  await pressButton(page, 'Try again');
  await getVisibleText(page, 'Not open for review').waitFor();
  await captureScreen(page, 'review-form-not-open');
});

scenario('reviews of an owner', async ({ page }) => {
  await openApp(page, { user: await signInSeedUser('tunde'), path: 'owner/reviews' });
  await page.getByLabel(/^5 stars:/).waitFor();
  await captureScreen(page, 'reviews-owner');
});

scenario('reviews of a new owner', async ({ page }) => {
  await openApp(page, { user: await signUpOwner(), path: 'owner/reviews' });
  await getVisibleText(page, 'No reviews yet').waitFor();
  await captureScreen(page, 'reviews-empty');
});

scenario('review form', async ({ page }) => {
  const user = await signInSeedUser('amaka');
  const { body } = await user.get('/bookings', { segment: 'past' });
  const booking = body.items.find(({ status, hasReview }) => status === 'completed' && !hasReview);
  const path = `bookings/${booking.id}/review`;
  await openApp(page, { user, path });
  await pressButton(page, 'Post review');
  await captureScreen(page, 'review-form-invalid');

  await page.getByRole('radio', { name: '4 stars' }).click();
  await fillField(page, 'Your review', 'Quiet, very clean, and breakfast came right on time.');
  await captureScreen(page, 'review-form');

  await pressButton(page, 'Post review');
  await getVisibleText(page, 'Your review is posted.').waitFor();
  await restartApp(page, path);
  await getButton(page, 'Read the reviews').waitFor();
  await captureScreen(page, 'review-form-reviewed');
});
