import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculatePrice, MAX_PRICE_KOBO, MIN_PRICE_KOBO } from './pricing';

test('prices 3 nights at ₦20,000 as ₦63,000', () => {
  expect(calculatePrice(20_000_00, 3)).toEqual({
    subtotalKobo: 60_000_00,
    serviceFeeKobo: 3_000_00,
    totalKobo: 63_000_00,
  });
});

test('prices a ₦25,000,000 yearly rent as ₦26,250,000', () => {
  expect(calculatePrice(25_000_000_00, 1).totalKobo).toBe(26_250_000_00);
});

test.each([
  [100_009, 5_000],
  [100_010, 5_001],
])('rounds the fee on %i kobo half up to %i', (priceKobo, expectedFeeKobo) => {
  expect(calculatePrice(priceKobo, 1).serviceFeeKobo).toBe(expectedFeeKobo);
});

test('calculates the same fee as BigInt arithmetic for every allowed price', () => {
  const prices = fc.integer({ min: MIN_PRICE_KOBO, max: MAX_PRICE_KOBO });
  const property = fc.property(
    prices,
    fc.integer({ min: 1, max: 90 }),
    (priceKobo, periodCount) => {
      const expectedFeeKobo = (BigInt(priceKobo) * BigInt(periodCount) + 10n) / 20n;
      expect(calculatePrice(priceKobo, periodCount).serviceFeeKobo).toBe(Number(expectedFeeKobo));
    }
  );

  fc.assert(property, { seed: 1 });
});
