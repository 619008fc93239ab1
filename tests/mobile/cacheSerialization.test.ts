import { serializeCache } from '@zaure/mobile/src/api/cacheSerialization';

function createQuery(resourceName: string, { dataLength, dataUpdatedAt }) {
  return { queryKey: [resourceName], state: { data: 'x'.repeat(dataLength), dataUpdatedAt } };
}

function listStoredResourceNames(queries) {
  const { clientState } = JSON.parse(serializeCache({ clientState: { queries } }));
  return clientState.queries.map(({ queryKey }) => queryKey[0]);
}

test('keeps the newer of two queries that do not both fit', () => {
  const listing = createQuery('listings', { dataLength: 600_000, dataUpdatedAt: 1 });
  const search = createQuery('search', { dataLength: 600_000, dataUpdatedAt: 2 });

  const resourceNames = listStoredResourceNames([listing, search]);

  expect(resourceNames).toEqual(['search']);
});

test('keeps bookings instead of newer search results', () => {
  const bookings = createQuery('bookings', { dataLength: 20_000, dataUpdatedAt: 1 });
  const search = createQuery('search', { dataLength: 990_000, dataUpdatedAt: 2 });

  const resourceNames = listStoredResourceNames([bookings, search]);

  expect(resourceNames).toEqual(['bookings']);
});

test('keeps an older query when the newest exceeds the limit', () => {
  const home = createQuery('home', { dataLength: 20_000, dataUpdatedAt: 1 });
  const search = createQuery('search', { dataLength: 1_100_000, dataUpdatedAt: 2 });

  const resourceNames = listStoredResourceNames([home, search]);

  expect(resourceNames).toEqual(['home']);
});
