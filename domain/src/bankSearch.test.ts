import { expect, test } from 'vitest';
import { filterBanks } from './bankSearch';

const BANKS = [
  { code: '011', name: 'First Bank of Nigeria' },
  { code: '058', name: 'GTBank' },
  { code: '033', name: 'United Bank for Africa' },
];

test.each([
  ['', ['011', '058', '033']],
  ['firstbank', ['011']],
  [' GT bank ', ['058']],
  ['guaranty trust', ['058']],
  ['U.B.A', ['033']],
  ['zenith', []],
])('finds the banks that match "%s"', (query, expectedCodes) => {
  expect(filterBanks(BANKS, query).map((bank) => bank.code)).toEqual(expectedCodes);
});
