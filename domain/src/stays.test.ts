import { expect, test } from 'vitest';
import { calculateEndDate, findStayError, getCheckInTime } from './stays';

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

test.each([
  ['2027-02-01', 90, 'night', undefined],
  ['2028-08-01', 24, 'month', undefined],
  ['2027-01-31', 1, 'night', 'That start date has passed. Choose today or later.'],
  ['2028-08-02', 1, 'night', 'Choose a start date within the next 18 months.'],
  ['2027-03-01', 25, 'month', 'You can book up to 24 months.'],
  ['2027-03-01', 4, 'year', 'You can book up to 3 years.'],
] as const)(
  'on 1 February 2027, a stay from %s of %i × %s has the error %s',
  (startDate, periodCount, priceUnit, expectedMessage) => {
    const rules = { priceUnit, minPeriodCount: 1 };

    const error = findStayError({ startDate, periodCount }, rules, '2027-02-01');

    expect(error?.message).toBe(expectedMessage);
  }
);
