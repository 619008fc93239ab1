import type { Page, Route } from '@playwright/test';
import {
  fillField,
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  restartApp,
} from '../../tests/e2e/support/app';
import {
  chooseArea,
  confirmAndSubmit,
  pickPhotos,
  UPLOAD_URL_PATTERN,
} from '../../tests/e2e/support/editor';
import { signInSeedUser, type TestUser } from '../../tests/support/accounts';
import { getSuccessBody } from '../../tests/support/apiClient';
import { createDraftListing } from '../../tests/support/listings';
import { captureLoadingAndError, captureScreen, scenario } from './capture';

async function getEditorPath(owner: TestUser, status: string) {
  const { items } = await getSuccessBody(owner.get('/owner/listings', { status }));
  return `owner/listings/${items[0].id}`;
}

/** Fails the next upload and leaves every later one in progress. */
async function interruptUploads(page: Page) {
  await page.route(UPLOAD_URL_PATTERN, () => undefined);
  await page.route(UPLOAD_URL_PATTERN, (route) => route.abort(), { times: 1 });
}

scenario('editor: new listing', async ({ page }) => {
  const user = await signInSeedUser('tunde');
  await openApp(page, { user, mode: 'owner', path: 'owner/listings' });
  await getButton(page, /Copy one of your listings/).waitFor();
  await captureScreen(page, 'editor-type');
  await pressButton(page, /Copy one of your listings/);
  await captureScreen(page, 'editor-copy');
  await pressButton(page, 'Close');

  await pressButton(page, 'Next');
  await getVisibleText(page, 'Where is it?').waitFor();
  await pressButton(page, 'Next');
  await captureScreen(page, 'editor-location-invalid');
  await chooseArea(page, 'Lekki Phase 1');
  await fillField(page, 'Street address', '12 Admiralty Way');
  await page.getByRole('img', { name: 'Exact location' }).waitFor();
  await captureScreen(page, 'editor-location');

  await pressButton(page, 'Next');
  await fillField(page, 'Title', 'Sunny 2-bed by the water');
  await fillField(page, 'Description', 'A bright flat with lagoon views and steady light.');
  await pressButton(page, 'More bedrooms');
  await captureScreen(page, 'editor-details');
  for (const name of ['Wi-Fi', 'Generator', 'Security', 'Balcony']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen(page, 'editor-amenities', {
    scrollTarget: getVisibleText(page, 'Amenities'),
  });

  await pressButton(page, 'Next');
  await getButton(page, 'Add photos').waitFor();
  await captureScreen(page, 'editor-photos-empty');
  await pickPhotos(page, ['living-room-01', 'bedroom-01', 'kitchen-01', 'bathroom-01']);
  await getButton(page, 'Move photo 4').waitFor();
  await captureScreen(page, 'editor-photos');

  await pressButton(page, 'Next');
  await fillField(page, 'Your price', '1,5m');
  await pressButton(page, 'Next');
  await captureScreen(page, 'editor-price-invalid');
  await fillField(page, 'Your price', '85000');
  await captureScreen(page, 'editor-price');

  await pressButton(page, 'Next');
  await getButton(page, 'Submit').waitFor();
  await captureScreen(page, 'editor-review');
  await pressButton(page, 'Submit');
  await captureScreen(page, 'editor-review-unconfirmed');

  const pendingRoute = new Promise<Route>((resolve) => page.route(/\/submit$/, resolve));
  await confirmAndSubmit(page);
  await captureScreen(page, 'editor-submitting');

  await (await pendingRoute).continue();
  await getVisibleText(page, 'Sent for verification').waitFor();
  await captureScreen(page, 'editor-submitted');
});

scenario('editor: draft photos', async ({ page, context }) => {
  const user = await signInSeedUser('tunde');
  await openApp(page, { user, mode: 'owner', path: await getEditorPath(user, 'draft') });
  await getButton(page, 'Submit').waitFor();
  await captureScreen(page, 'editor-review-draft');
  await pressButton(page, 'Submit');
  await captureScreen(page, 'editor-missing-items');

  await pressButton(page, 'Add at least 3 photos to submit.');
  await pressButton(page, 'Move photo 2');
  await captureScreen(page, 'editor-photo-order');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete photo 2');
  await captureScreen(page, 'editor-photo-deletion');
  await pressButton(page, 'Keep it');
  await pressButton(page, 'Add photos');
  await captureScreen(page, 'editor-photo-source');
  await page.evaluate(() => localStorage.setItem('photoPermission', 'denied'));
  await pressButton(page, 'Choose from your photos');
  await getButton(page, 'Open Settings').waitFor();
  await captureScreen(page, 'editor-photo-access-denied');
  await page.evaluate(() => localStorage.removeItem('photoPermission'));
  await pressButton(page, 'Close');

  await interruptUploads(page);
  await pickPhotos(page, ['bathroom-01', 'kitchen-01']);
  await getButton(page, 'Upload failed. Retry').waitFor();
  await captureScreen(page, 'editor-photos-uploading');

  await context.setOffline(true);
  await getVisibleText(page, 'You’re offline').waitFor();
  await captureScreen(page, 'editor-offline');

  await context.setOffline(false);
  await restartApp(page);
  await openTab(page, 'Listings');
  await page.getByRole('checkbox', { name: 'Draft' }).click();
  await getVisibleText(page, 'Uploading 2 photos').waitFor();
  await captureScreen(page, 'owner-listings-uploading');
});

scenario('editor: submitted listings', async ({ page }) => {
  const user = await signInSeedUser('tunde');
  const path = await getEditorPath(user, 'rejected');
  await captureLoadingAndError(page, 'editor', /owner\/listings\//, () =>
    openApp(page, { user, mode: 'owner', path })
  );

  for (const status of ['rejected', 'pending', 'paused', 'verified']) {
    await restartApp(page, await getEditorPath(user, status));
    await getVisibleText(page, 'Tap any section').waitFor();
    await captureScreen(page, `editor-review-${status}`);
  }

  await pressButton(page, /^Price and policy/);
  await fillField(page, 'Your price', '1000000000');
  await captureScreen(page, 'editor-price-highest');
  await pressButton(page, 'Save changes');
  await captureScreen(page, 'editor-reverification');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Back');
  await captureScreen(page, 'editor-review-unsaved');
  await pressButton(page, 'Discard');
  await captureScreen(page, 'editor-discard');
});

scenario('editor: hotel with a map failure and a distant pin', async ({ page }) => {
  const listing = await createDraftListing({ type: 'hotel', roomCount: 12, latitude: 7.38 });
  await page.route(/\.pmtiles/, (route) => route.abort());
  await openApp(page, { user: listing.owner, mode: 'owner', path: `owner/listings/${listing.id}` });

  await pressButton(page, /^Location/);
  await getButton(page, 'Reload map').waitFor();
  await captureScreen(page, 'editor-map-error', {
    scrollTarget: getVisibleText(page, 'km from Ikeja'),
  });

  await pressButton(page, 'Back');
  await pressButton(page, /^Details/);
  await captureScreen(page, 'editor-details-hotel', {
    scrollTarget: getVisibleText(page, 'Rooms of this type'),
  });
});
