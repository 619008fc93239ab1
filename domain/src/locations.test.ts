import { expect, test } from 'vitest';
import { formatFullAddress, formatLocation, type Location } from './locations';

const IKOYI: Location = {
  id: 1907,
  name: 'Ikoyi',
  kind: 'neighbourhood',
  lga: 'Eti-Osa',
  state: 'Lagos',
  latitude: 6.45,
  longitude: 3.43,
};

test.each([
  [{}, 'Ikoyi, Eti-Osa, Lagos'],
  [{ name: 'Eti-Osa', kind: 'lga' }, 'Eti-Osa, Lagos'],
  [{ name: 'Lagos', kind: 'city', lga: 'Lagos Island' }, 'Lagos'],
] as const)('formats the location %j as "%s"', (overrides, expectedText) => {
  expect(formatLocation({ ...IKOYI, ...overrides })).toBe(expectedText);
});

test.each([
  'Flat 2, 9 Ikoyi Crescent',
  'Flat 2, 9 Ikoyi Crescent, ikoyi,',
  'Flat 2, 9 Ikoyi Crescent, Ikoyi, Lagos State, Nigeria.',
])('writes each area of "%s" once', (address) => {
  expect(formatFullAddress(address, IKOYI)).toBe('Flat 2, 9 Ikoyi Crescent, Ikoyi, Eti-Osa, Lagos');
});
