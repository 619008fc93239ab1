import fc from 'fast-check';
import { expect, test } from 'vitest';
import { signUpOwner } from '../../support/accounts';
import { createListingIn, listResultTitles } from '../../support/search';

const LOCATION_NAMES = [
  ...['Ikeja', 'Lekki', 'Lekki Phase 1', 'Ikoyi', 'Victoria Island', 'Ajah', 'Yaba', 'Surulere'],
  ...['Ikotun', 'Ikate', 'Oniru', 'Maitama', 'Wuse 2', 'Gwarinpa', 'Jabi', 'Apo', 'Bodija'],
  ...['Rumuola', 'Port Harcourt', 'Enugu'],
];
const MISSPELLING_COUNT = 500;

function listEdits(name, index, letter) {
  const prefix = name.slice(0, index);
  return [
    prefix + name.slice(index + 1),
    prefix + letter + name.slice(index),
    prefix + letter + name.slice(index + 1),
    prefix + name.charAt(index + 1) + name.charAt(index) + name.slice(index + 2),
  ];
}

const misspellingArbitrary = fc
  .record({
    name: fc.constantFrom(...LOCATION_NAMES),
    index: fc.nat(),
    letter: fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz'),
    editIndex: fc.nat(3),
  })
  .map(({ name, index, letter, editIndex }) => ({
    name,
    query: listEdits(name, index % (name.length + 1), letter)[editIndex],
  }))
  .filter(({ name, query }) => query.toLowerCase() !== name.toLowerCase());

test('finds a location from at least 98% of its one-edit misspellings', async () => {
  const owner = await signUpOwner();
  for (const name of LOCATION_NAMES) await createListingIn(name, {}, owner);
  const misspellings = fc.sample(misspellingArbitrary, { seed: 1, numRuns: MISSPELLING_COUNT });

  const failedQueries = [];
  for (const { name, query } of misspellings) {
    const titles = await listResultTitles({ query });
    if (!titles.includes(name)) failedQueries.push(query);
  }

  expect(failedQueries.length / MISSPELLING_COUNT, failedQueries.join()).toBeLessThanOrEqual(0.02);
});
