import { expect, test } from 'vitest';
import { formatCompactNaira, formatMarkerPrice, getDisplayedPrice } from './displayedPrice';

const NIGHTLY_LISTING = { priceKobo: 20_000_00, priceUnit: 'night' } as const;
const THREE_NIGHTS = { startDate: '2027-03-12', endDate: '2027-03-15' };

test('shows one night with the fee when no dates are set', () => {
  const price = getDisplayedPrice(NIGHTLY_LISTING);

  expect(price).toEqual({ totalKobo: 21_000_00, periodLabel: 'a night' });
});

test('shows the total of a nightly stay when dates are set', () => {
  const price = getDisplayedPrice(NIGHTLY_LISTING, THREE_NIGHTS);

  expect(price).toEqual({ totalKobo: 63_000_00, periodLabel: 'for 3 nights' });
});

test('shows one night when only startDate is set', () => {
  const price = getDisplayedPrice(NIGHTLY_LISTING, { startDate: '2027-03-12' });

  expect(price).toEqual({ totalKobo: 21_000_00, periodLabel: 'a night' });
});

test('ignores the dates for a yearly listing', () => {
  const price = getDisplayedPrice({ priceKobo: 25_000_000_00, priceUnit: 'year' }, THREE_NIGHTS);

  expect(price).toEqual({ totalKobo: 26_250_000_00, periodLabel: 'a year' });
});

test.each([
  [500_00, '₦500'],
  [1_050_00, '₦1.05k'],
  [21_000_00, '₦21k'],
  [267_750_00, '₦268k'],
  [999_600_00, '₦1m'],
  [4_725_000_00, '₦4.73m'],
  [1_050_000_000_00, '₦1.05bn'],
])('abbreviates %i kobo to %s', (amountKobo, expectedText) => {
  expect(formatCompactNaira(amountKobo)).toBe(expectedText);
});

test.each([
  ['night', '₦998k'],
  ['month', '₦998k/mo'],
  ['year', '₦998k/yr'],
] as const)('formats the marker of a price per %s as %s', (priceUnit, expectedText) => {
  expect(formatMarkerPrice(997_500_00, priceUnit)).toBe(expectedText);
});
