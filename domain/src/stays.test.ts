import { expect, test } from 'vitest';
import { calculateEndDate, getCheckInTime } from './stays';

test.each([
  ['2027-03-12', 3, 'night', '2027-03-15'],
  ['2027-01-31', 1, 'month', '2027-02-28'],
  ['2027-01-31', 2, 'month', '2027-03-31'],
  ['2028-02-29', 1, 'year', '2029-02-28'],
] as const)('%s plus %i × %s ends on %s', (startDate, periodCount, priceUnit, expectedDate) => {
  expect(calculateEndDate({ startDate, periodCount }, priceUnit)).toBe(expectedDate);
});

test('sets check-in to 14:00 Lagos time', () => {
  expect(getCheckInTime('2027-03-12').toISOString()).toBe('2027-03-12T13:00:00.000Z');
});
