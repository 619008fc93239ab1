import {
  fillField,
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  restartApp,
} from '../../tests/e2e/support/app';
import { chooseLocation } from '../../tests/e2e/support/locations';
import { restartOffline } from '../../tests/e2e/support/offline';
import { submitSearchText } from '../../tests/e2e/support/search';
import { signInSeedUser, signUpOwner, signUpTenant } from '../../tests/support/accounts';
import { closeRentalRequest, createRentalRequest } from '../../tests/support/rentalRequests';
import { captureLoadingAndError, captureScreen, scenario } from './capture';
import { LONG_NAME } from './longContent';

scenario('posting a rental request', async ({ page }) => {
  await openApp(page, { user: await signUpTenant() });
  await getButton(page, /^Let owners come to you/).waitFor();
  await captureScreen(page, 'requests-entry-home', {
    scrollTarget: getButton(page, /^Let owners come to you/),
  });

  await submitSearchText(page, 'Ikorodu');
  await getButton(page, 'Post a request').waitFor();
  await captureScreen(page, 'requests-entry-search');

  await restartApp(page, 'rental-requests');
  await getVisibleText(page, 'No requests yet').waitFor();
  await captureScreen(page, 'requests-tenant-empty');

  await pressButton(page, 'Post a request');
  await fillField(page, 'Budget (optional)', '500k-1m');
  await pressButton(page, 'Post request');
  await captureScreen(page, 'request-form-invalid');

  await pressButton(page, /^LGA or area:/);
  await chooseLocation(page, 'Lekki');
  await fillField(page, 'Location (optional)', 'Near Admiralty Way');
  await fillField(page, 'Budget (optional)', '4500000');
  await pressButton(page, /^Move-in date/);
  await pressButton(page, 'Done');
  await captureScreen(page, 'request-form', {
    scrollTarget: getVisibleText(page, 'What are you looking for?'),
  });

  await fillField(page, 'Note (optional)', 'Two bedrooms, steady power and parking for one car.');
  await captureScreen(page, 'request-form-end', {
    scrollTarget: getVisibleText(page, 'We never show them'),
  });

  await pressButton(page, 'Post request');
  await getVisibleText(page, 'Waiting for owners').waitFor();
  await captureScreen(page, 'request-posted');
});

scenario('rental requests of a tenant', async ({ page }) => {
  const user = await signInSeedUser('amaka');
  await captureLoadingAndError(page, 'requests-tenant', /rental-requests/, () =>
    openApp(page, { user, path: 'rental-requests' })
  );
  await pressButton(page, 'Try again');
  await getButton(page, 'Post a request').waitFor();
  await captureScreen(page, 'requests-tenant');

  await pressButton(page, /^Apartment in Lagos/);
  await getButton(page, 'Reply to Boma').waitFor();
  await captureScreen(page, 'request-responses');

  await pressButton(page, 'Close request');
  await captureScreen(page, 'request-close-sheet');

  await pressButton(page, 'Yes, close it');
  await getButton(page, 'Post it again').waitFor();
  await captureScreen(page, 'request-closed');
});

scenario('rental requests signed out', async ({ page }) => {
  await openApp(page, { path: 'rental-requests' });
  await captureScreen(page, 'requests-signed-out');
});

scenario('responding to a rental request', async ({ page }) => {
  await openApp(page, { user: await signInSeedUser('tunde'), mode: 'owner' });
  await getButton(page, /^Rental requests \d+ new/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'requests-entry-dashboard');

  await captureLoadingAndError(page, 'requests-open', /rental-requests/, () =>
    pressButton(page, /^Rental requests/)
  );
  await pressButton(page, 'Try again');
  await getButton(page, 'Respond').waitFor();
  await captureScreen(page, 'requests-open');

  await pressButton(page, /^Zainab Bello/);
  await captureScreen(page, 'request');

  await pressButton(page, 'Respond');
  await pressButton(page, 'Send response');
  await captureScreen(page, 'response-form-invalid', {
    scrollTarget: getVisibleText(page, 'Your message'),
  });

  await fillField(
    page,
    'Your message',
    'Good day, Zainab. This one is two streets from Admiralty Way.'
  );
  await pressButton(page, /^Listing \(optional\)/);
  await captureScreen(page, 'response-listing-sheet');

  await pressButton(page, /^2-bed near the lagoon/);
  await captureScreen(page, 'response-form');

  await pressButton(page, 'Send response');
  await getButton(page, 'Open chat').waitFor();
  await getButton(page, /^Report this/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'request-responded');

  await restartOffline(page, ['rentalRequests', 'list', 'open']);
  await pressButton(page, /^Rental requests/);
  await captureScreen(page, 'requests-open-offline');
});

scenario('rental requests for a new owner', async ({ page }) => {
  const tenant = await signUpTenant({ displayName: LONG_NAME });
  const locationText =
    'Between the second and third roundabouts, on the lagoon side of the expressway';
  const rentalRequest = await createRentalRequest(
    { budgetKobo: 1_000_000_000_00, locationText },
    tenant
  );
  await openApp(page, { user: await signUpOwner(), mode: 'owner' });
  await openTab(page, 'Profile');
  await pressButton(page, 'Rental requests');
  await getButton(page, 'Respond').waitFor();
  await captureScreen(page, 'requests-open-long');

  await pressButton(page, 'Choose LGA');
  await chooseLocation(page, 'Kano Municipal');
  await getButton(page, 'Show all areas').waitFor();
  await captureScreen(page, 'requests-open-empty');

  await captureLoadingAndError(page, 'request', /rental-requests\//, () =>
    restartApp(page, `rental-requests/${rentalRequest.id}`)
  );
  await pressButton(page, 'Try again');
  await pressButton(page, 'Respond');
  await fillField(page, 'Your message', 'I will have a flat there next month.');
  await closeRentalRequest(rentalRequest);
  await pressButton(page, 'Send response');
  await getButton(page, 'Back to requests').waitFor();
  await captureScreen(page, 'response-form-refused');

  await pressButton(page, 'Go back');
  await pressButton(page, 'Discard');
  await captureScreen(page, 'request-closed-for-owner');
});
