import { expect, test } from 'vitest';
import { signedOutClient } from '../../support/apiClient';

function encodeCursor(keyset) {
  return Buffer.from(JSON.stringify(keyset)).toString('base64url');
}

test.each([
  [{ query: 'a'.repeat(201) }, 'Use at most 200 characters for the search.'],
  [{ query: ['Yaba', 'Ajah'] }, 'Check the search and try again.'],
  [{ locationId: 1_000_000 }, 'Choose the area from the list.'],
  [{ type: 'castle' }, 'Choose the property type from the list.'],
  [{ amenities: ['wifi', 'moat'] }, 'Choose the amenities from the list.'],
  [{ minPriceKobo: 'cheap' }, 'Check the price and try again.'],
  [{ maxPriceKobo: 1e30 }, 'Enter ₦2,000,000,000 or less for the price.'],
  [{ minPriceKobo: 2, maxPriceKobo: 1 }, 'The maximum price cannot be lower than the minimum.'],
  [{ latitude: 6.5 }, 'A position needs both a latitude and a longitude.'],
  [{ latitude: 91, longitude: 3 }, 'Enter 85 or less for the latitude.'],
  [{ north: 7, south: 6 }, 'A map area needs all four edges.'],
  [{ north: 6, south: 7, east: 4, west: 3 }, 'The edges of that map area are in the wrong order.'],
  [{ startDate: '2027-02-30' }, 'Choose a real date for the start date, like 2027-03-12.'],
  [{ endDate: '2027-03-01' }, 'Choose an end date after the start date.'],
  [{ startDate: '2027-03-01', endDate: '2027-03-01' }, 'Choose an end date after the start date.'],
  [{ startDate: '2027-03-01', endDate: '2031-03-01' }, 'Choose a stay of at most 3 years.'],
  [
    { startDate: '2027-01-01', endDate: '2027-02-01' },
    'Those dates have passed. Choose new dates.',
  ],
  [{ startDate: '2029-01-01' }, 'Choose a start date within the next 18 months.'],
  [{ limit: 51 }, 'Enter 50 or less for the page size.'],
  [{ cursor: 'abc' }, 'That page is no longer available. Refresh the list.'],
])('refuses %j', async (query, expectedMessage) => {
  const response = await signedOutClient.get('/listings', query);

  expect(response.status).toBe(400);
  expect(response.body.message).toBe(expectedMessage);
});

test.each([
  { cursor: encodeCursor({ sortValue: 0.5, sequenceNumber: 1 }) },
  { cursor: encodeCursor({ sortValue: 5e-324, sequenceNumber: 1 }), latitude: 6, longitude: 3 },
  { latitude: 5e-324, longitude: 5e-324 },
  { latitude: 6, longitude: 3, radiusKm: 1.5 },
  { north: 90, south: -90, east: 180, west: 5e-324 },
  { query: ','.repeat(200) },
  { query: 'a,'.repeat(100) },
])('accepts the boundary input %j', async (query) => {
  const response = await signedOutClient.get('/listings', query);

  expect(response.status).toBe(200);
});
