import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatNaira, parseAmount } from './money';

test.each([
  [0, '₦0'],
  [6_300_000, '₦63,000'],
  [105_005, '₦1,050.05'],
  [100_000_000_000, '₦1,000,000,000'],
])('formats %i kobo as %s', (amountKobo, expectedText) => {
  expect(formatNaira(amountKobo)).toBe(expectedText);
});

test.each([
  '500000',
  '500,000',
  'N500,000',
  '₦500,000.00',
  '#500,000',
  '500k',
  ' NGN 500 000 ',
  '0.5 million naira',
])('parses "%s" as ₦500,000', (text) => {
  expect(parseAmount(text)).toBe(50_000_000);
});

test('parses 4.1m without a floating-point error', () => {
  expect(parseAmount('4.1m')).toBe(410_000_000);
});

test.each(['1,5m', '500.000', '500k-1m', '$500', '', '-500', '9'.repeat(20)])(
  'rejects the amount "%s"',
  (text) => {
    expect(parseAmount(text)).toBeUndefined();
  }
);

test('parses every formatted amount back to the same kobo', () => {
  const property = fc.property(fc.maxSafeNat(), (amountKobo) => {
    expect(parseAmount(formatNaira(amountKobo))).toBe(amountKobo);
  });

  fc.assert(property, { seed: 1 });
});
