import { beforeAll, expect, test } from 'vitest';
import { getSuccessBody, signedOutClient } from '../../support/apiClient';
import { createVerifiedListing } from '../../support/listings';
import { listResultTitles, searchListings } from '../../support/search';
import { insertListingCopies } from '../support/listingCopies';

beforeAll(async () => {
  await insertListingCopies(await createVerifiedListing({ type: 'hotel', title: 'Hotel' }), 99);
  await insertListingCopies(await createVerifiedListing(), 109);
});

test('counts 100 results exactly', async () => {
  const count = await getSuccessBody(signedOutClient.get('/search/count', { type: 'hotel' }));

  expect(count).toEqual({ totalCount: 100, isTotalCountCapped: false });
});

test('caps the count above 100 results', async () => {
  const page = await searchListings({ query: 'Ikeja' });

  expect(page).toMatchObject({ totalCount: 100, isTotalCountCapped: true });
  expect(page.items).toHaveLength(20);
});

test('caps the map at 200 markers', async () => {
  const map = await getSuccessBody(signedOutClient.get('/search/map', { query: 'Ikeja' }));

  expect(map.markers).toHaveLength(200);
  expect(map.isCapped).toBe(true);
});

test.each([
  { query: 'Lagos' },
  { sort: 'newest' },
  { sort: 'price_asc' },
  { sort: 'price_desc', query: 'Unity Close Ikeja' },
  { latitude: 6.6, longitude: 3.35 },
])('returns each of 210 tied listings once for %j', async (query) => {
  const titles = await listResultTitles({ ...query, limit: 50 });

  expect(titles).toHaveLength(210);
  expect(new Set(titles).size).toBe(210);
});
