import { expect, test } from 'vitest';
import { signedOutClient } from '../../support/apiClient';
import { createListingIn, listSuggestions } from '../../support/search';

test('suggests Ikeja once although it is both an LGA and a city', async () => {
  const suggestions = await listSuggestions('Ikeja');

  expect(suggestions).toMatchObject([
    { name: 'Ikeja', kind: 'lga', lga: 'Ikeja', state: 'Lagos' },
    { name: 'Ikeja GRA', kind: 'neighbourhood', lga: 'Ikeja', state: 'Lagos' },
  ]);
});

test('suggests a repeated name once for each state', async () => {
  const suggestions = await listSuggestions('Surulere');

  expect(suggestions.filter(({ name }) => name === 'Surulere')).toMatchObject([
    { state: 'Lagos' },
    { state: 'Oyo' },
  ]);
});

test.each([
  ['lek', 'Lekki'],
  ['  LEKKI ph', 'Lekki Phase 1'],
  ['harcourt', 'Port Harcourt'],
  ['eti osa', 'Eti-Osa'],
  ['VI', 'Victoria Island'],
  ['Ìkẹjà', 'Ikeja'],
  ['lekky', 'Lekki'],
  ['Gwarinpaaa', 'Gwarinpa'],
  ['Lekki, La', 'Lekki'],
  ['Lekki, Lagos', 'Lekki'],
])('suggests for "%s" first %s', async (query, expectedName) => {
  const suggestions = await listSuggestions(query);

  expect(suggestions[0].name).toBe(expectedName);
});

test('ranks a location that has listings above other prefix matches', async () => {
  await createListingIn('Ikotun');

  const suggestions = await listSuggestions('iko');

  expect(suggestions[0]).toMatchObject({ name: 'Ikotun', listingCount: 1 });
});

test('ranks an exact name above a longer name that has listings', async () => {
  await createListingIn('Ojota');

  const suggestions = await listSuggestions('Ojo');

  expect(suggestions.slice(0, 2)).toMatchObject([{ name: 'Ojo' }, { name: 'Ojota' }]);
});

test('ranks a location that has listings above other one-edit matches', async () => {
  await createListingIn('Yaba');

  const suggestions = await listSuggestions('Yabba');

  expect(suggestions[0].name).toBe('Yaba');
});

test('suggests the neighbourhood with the most listings for an empty query', async () => {
  await createListingIn('Jabi');
  await createListingIn('Jabi');

  const suggestions = await listSuggestions('');

  expect(suggestions[0]).toMatchObject({ name: 'Jabi', listingCount: 2 });
});

test.each(['zzzzqqq', '%', '_', '\\', '🏠', "'; SELECT 1 --"])(
  'suggests nothing for %s',
  async (query) => {
    const suggestions = await listSuggestions(query);

    expect(suggestions).toEqual([]);
  }
);

test('names the limit of a query that is too long', async () => {
  const response = await signedOutClient.get('/locations', { query: 'a'.repeat(201) });

  expect(response.status).toBe(400);
  expect(response.body.message).toBe('Use at most 200 characters for the search.');
});
