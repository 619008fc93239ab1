import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  calculateCancellation,
  calculateSupportCancellation,
  getRefundDeadline,
} from './cancellation';
import { calculatePrice, MAX_PRICE_KOBO, MIN_PRICE_KOBO } from './pricing';

const BOOKING = {
  status: 'confirmed',
  startDate: '2027-03-01',
  cancellationPolicy: 'moderate',
  subtotalKobo: 60_000_00,
  totalKobo: 63_000_00,
} as const;
const DEADLINE = new Date('2027-02-24T13:00:00Z');
const AFTER_DEADLINE = new Date('2027-02-24T13:00:01Z');

const prices = fc
  .tuple(fc.integer({ min: MIN_PRICE_KOBO, max: MAX_PRICE_KOBO }), fc.integer({ min: 1, max: 90 }))
  .map(([priceKobo, periodCount]) => calculatePrice(priceKobo, periodCount));

test.each([
  ['flexible', '2027-02-28T13:00:00Z'],
  ['moderate', '2027-02-24T13:00:00Z'],
] as const)('the %s deadline for a stay from 1 March is %s', (policy, expectedDeadline) => {
  expect(getRefundDeadline(policy, '2027-03-01')).toEqual(new Date(expectedDeadline));
});

test.each([
  ['tenant', {}, DEADLINE, 31_500_00, 30_000_00],
  ['tenant', {}, AFTER_DEADLINE, 0, 60_000_00],
  ['owner', {}, AFTER_DEADLINE, 63_000_00, 0],
  ['tenant', { cancellationPolicy: 'flexible' }, AFTER_DEADLINE, 63_000_00, 0],
  ['tenant', { status: 'requested' }, AFTER_DEADLINE, 63_000_00, 0],
  ['tenant', { status: 'pending_payment' }, DEADLINE, 0, 0],
] as const)(
  'the %s cancelling %o at %o is refunded %i kobo',
  (actor, overrides, now, refundKobo, ownerAmountKobo) => {
    const amounts = calculateCancellation({ ...BOOKING, ...overrides }, actor, now);

    expect(amounts).toEqual({ refundKobo, ownerAmountKobo });
  }
);

test('rounds half of an odd total in favour of the tenant', () => {
  const booking = { ...BOOKING, subtotalKobo: 1_000_01, totalKobo: 1_050_01 };

  const amounts = calculateCancellation(booking, 'tenant', DEADLINE);

  expect(amounts).toEqual({ refundKobo: 525_01, ownerAmountKobo: 500_00 });
});

test.each([
  [0, 60_000_00],
  [21_000_00, 40_000_00],
  [63_000_00, 0],
])('a support refund of %i kobo leaves the owner %i kobo', (refundKobo, ownerAmountKobo) => {
  expect(calculateSupportCancellation(BOOKING, refundKobo)).toEqual({
    refundKobo,
    ownerAmountKobo,
  });
});

test('refundKobo plus ownerAmountKobo never exceeds totalKobo', () => {
  const property = fc.property(prices, fc.maxSafeNat(), (price, randomKobo) => {
    const cancellations = [
      calculateCancellation({ ...BOOKING, ...price }, 'tenant', DEADLINE),
      calculateSupportCancellation(price, randomKobo % (price.totalKobo + 1)),
    ];

    for (const { refundKobo, ownerAmountKobo } of cancellations) {
      expect(refundKobo + ownerAmountKobo).toBeLessThanOrEqual(price.totalKobo);
    }
  });

  fc.assert(property, { seed: 2027, numRuns: 1_000 });
});
