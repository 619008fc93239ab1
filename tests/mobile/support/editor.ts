import { waitFor } from '@testing-library/react-native';
import { reloadListing } from '../../support/listings';
import { pressButton, renderApp } from './app';

export async function openEditor(listing, stepName?: RegExp) {
  await renderApp({ user: listing.owner, mode: 'owner', path: `owner/listings/${listing.id}` });
  if (stepName) await pressButton(stepName);
  return listing;
}

export function expectSavedFields(listing, expectedFields) {
  return waitFor(async () => expect(await reloadListing(listing)).toMatchObject(expectedFields));
}
