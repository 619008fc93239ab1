import { beforeAll, expect, test } from 'vitest';
import { getSuccessBody, signedOutClient } from '../../support/apiClient';
import { createListingIn, listResultTitles, searchListings } from '../../support/search';

const IKEJA_POSITION = { latitude: 6.5965, longitude: 3.342 };
const ISLAND_AREA = { south: 6.4, north: 6.48, west: 3.4, east: 3.6 };

beforeAll(async () => {
  await createListingIn('Maryland', { priceKobo: 30_000_00 });
  await createListingIn('Ikeja', { ...IKEJA_POSITION, priceKobo: 40_000_00 });
  await createListingIn('Gbagada', { priceKobo: 10_000_00 });
  await createListingIn('Ikoyi');
  await createListingIn('Gwarinpa');
});

function getAreaAround({ latitude, longitude }) {
  const degrees = 0.00001;
  return {
    south: latitude - degrees,
    north: latitude + degrees,
    west: longitude - degrees,
    east: longitude + degrees,
  };
}

test('pages through the listings within 10 km, nearest first', async () => {
  const titles = await listResultTitles({ ...IKEJA_POSITION, limit: 1 });

  expect(titles).toEqual(['Ikeja', 'Maryland', 'Gbagada']);
});

test('widens the search to radiusKm', async () => {
  const titles = await listResultTitles({ ...IKEJA_POSITION, radiusKm: 30 });

  expect(titles).toEqual(['Ikeja', 'Maryland', 'Gbagada', 'Ikoyi']);
});

test('sorts nearby listings by price for price_asc', async () => {
  const titles = await listResultTitles({ ...IKEJA_POSITION, sort: 'price_asc' });

  expect(titles).toEqual(['Gbagada', 'Maryland', 'Ikeja']);
});

test.each([
  [0.0895, 0, [9.95]],
  [0.0905, 0, []],
  [0, 0.0906, [9.95]],
  [0, 0.0916, []],
])(
  'measures %f° north and %f° east of the approximate pin as %j km',
  async (latitudeOffset, longitudeOffset, expectedDistances) => {
    const [pin] = (await searchListings({ query: 'Gwarinpa' })).items;

    const page = await searchListings({
      latitude: pin.latitude + latitudeOffset,
      longitude: pin.longitude + longitudeOffset,
    });

    expect(page.items.map((item) => item.distanceKm)).toEqual(expectedDistances);
  }
);

test.each([85, -85, 0])('finds nothing near latitude %d', async (latitude) => {
  const titles = await listResultTitles({ latitude, longitude: 180 });

  expect(titles).toEqual([]);
});

test('does not reveal the exact pin to a small map area', async () => {
  const [approximatePin] = (await searchListings(IKEJA_POSITION)).items;

  const titlesAtExactPin = await listResultTitles(getAreaAround(IKEJA_POSITION));
  const titlesAtApproximatePin = await listResultTitles(getAreaAround(approximatePin));

  expect(titlesAtExactPin).toEqual([]);
  expect(titlesAtApproximatePin).toEqual(['Ikeja']);
});

test('finds every listing in a map area that extends beyond Nigeria', async () => {
  const page = await searchListings({ south: -90, north: 90, west: -180, east: 180 });

  expect(page.totalCount).toBe(5);
});

test('returns a marker for each listing in a map area', async () => {
  const [{ id, latitude, longitude }] = (await searchListings({ query: 'Ikoyi' })).items;

  const map = await getSuccessBody(signedOutClient.get('/search/map', ISLAND_AREA));

  expect(map).toEqual({
    markers: [{ id, latitude, longitude, priceKobo: 20_000_00, priceUnit: 'night' }],
    isCapped: false,
  });
});
