import type { TestUser } from './accounts';
import { getSuccessBody, signedOutClient } from './apiClient';
import { createVerifiedListing } from './listings';

export function searchListings(query = {}) {
  return getSuccessBody(signedOutClient.get('/listings', query));
}

/** Follows nextCursor to the last page. */
export async function listResultTitles(query = {}): Promise<string[]> {
  const { items, nextCursor } = await searchListings(query);
  const laterTitles = nextCursor ? await listResultTitles({ ...query, cursor: nextCursor }) : [];
  return [...items.map((item) => item.title), ...laterTitles];
}

export async function listSuggestions(query: string) {
  const { items } = await getSuccessBody(signedOutClient.get('/locations', { query }));
  return items;
}

/** Creates a verified listing at the centre of a location. Its default title is locationName. */
export async function createListingIn(locationName: string, overrides = {}, owner?: TestUser) {
  const [{ id, latitude, longitude }] = await listSuggestions(locationName);
  const input = { title: locationName, locationId: id, latitude, longitude, ...overrides };
  return createVerifiedListing(input, owner);
}

export function saveSearch(user: TestUser, input = {}) {
  return getSuccessBody(user.post('/saved-searches', input));
}

export async function isListingFound(listing, query = {}) {
  const { items } = await searchListings({ ...query, sort: 'newest', limit: 50 });
  return items.some((item) => item.id === listing.id);
}
