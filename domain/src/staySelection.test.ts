import { expect, test } from 'vitest';
import { getMaxPeriodCount, toStaySelection } from './staySelection';

const RANGE = { startDate: '2027-03-12', endDate: '2027-03-15' };

test('converts a range to its nights for a nightly listing', () => {
  expect(toStaySelection(RANGE, 'night')).toEqual({ startDate: '2027-03-12', periodCount: 3 });
});

test('converts a range to one period for a yearly listing', () => {
  expect(toStaySelection(RANGE, 'year')).toEqual({ startDate: '2027-03-12', periodCount: 1 });
});

test('ignores an endDate before startDate', () => {
  const selection = toStaySelection({ ...RANGE, endDate: '2027-03-01' }, 'night');

  expect(selection).toEqual({ startDate: '2027-03-12' });
});

test.each([
  { unavailableDates: [], expectedCount: 24 },
  { unavailableDates: ['2027-06-01'], expectedCount: 3 },
  { unavailableDates: ['2027-05-31'], expectedCount: 2 },
  { unavailableDates: ['2027-03-20'], expectedCount: 0 },
])(
  'fits $expectedCount months from 1 March before $unavailableDates',
  ({ unavailableDates, expectedCount }) => {
    expect(getMaxPeriodCount('2027-03-01', 'month', unavailableDates)).toBe(expectedCount);
  }
);
