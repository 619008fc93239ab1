import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addToDate } from './calendarDates';
import { applyMinimumStay, canMeetMinimumStay, findAvailableFromDate } from './minimumStay';
import { isStayAvailable } from './staySelection';

const TODAY = '2027-02-01';

describe('findAvailableFromDate', () => {
  const BLOCKED_RANGES = [
    { startDate: '2026-06-01', endDate: '2026-09-01' },
    { startDate: '2027-03-01', endDate: '2027-05-01' },
    { startDate: '2027-07-01', endDate: '2027-08-01' },
  ];

  test.each([
    [1, undefined],
    [2, '2027-05-01'],
    [3, '2027-08-01'],
  ])('returns the first gap that fits %i months: %s', (minPeriodCount, expectedDate) => {
    const rules = { priceUnit: 'month', minPeriodCount } as const;

    expect(findAvailableFromDate(rules, BLOCKED_RANGES, TODAY)).toBe(expectedDate);
  });

  test('ignores a range that ends today', () => {
    const rules = { priceUnit: 'year', minPeriodCount: 1 } as const;

    expect(findAvailableFromDate(rules, BLOCKED_RANGES, '2027-08-01')).toBeUndefined();
  });

  test('equals the first start date that the calendar accepts', () => {
    const offsetsArbitrary = fc.uniqueArray(fc.nat(300), { maxLength: 8 });
    const countArbitrary = fc.integer({ min: 1, max: 4 });

    const property = fc.property(offsetsArbitrary, countArbitrary, (offsets, periodCount) => {
      const dates = offsets.map((offset) => addToDate(TODAY, offset, 'day')).sort();
      const ranges = dates.map((date) => ({ startDate: date, endDate: addToDate(date, 1, 'day') }));
      let startDate = TODAY;
      while (!isStayAvailable({ startDate, periodCount }, 'month', dates)) {
        startDate = addToDate(startDate, 1, 'day');
      }
      const rules = { priceUnit: 'month', minPeriodCount: periodCount } as const;
      expect(findAvailableFromDate(rules, ranges, TODAY) ?? TODAY).toBe(startDate);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('applyMinimumStay', () => {
  const SELECTION = { startDate: '2027-03-12', periodCount: 2 };

  test('keeps a selection of exactly minPeriodCount', () => {
    const selection = applyMinimumStay(SELECTION, { priceUnit: 'night', minPeriodCount: 2 });

    expect(selection).toEqual({ startDate: '2027-03-12', periodCount: 2 });
  });

  test('removes the check-out of too few nights', () => {
    const selection = applyMinimumStay(SELECTION, { priceUnit: 'night', minPeriodCount: 3 });

    expect(selection).toEqual({ startDate: '2027-03-12' });
  });

  test('extends too few months', () => {
    const selection = applyMinimumStay(SELECTION, { priceUnit: 'month', minPeriodCount: 6 });

    expect(selection).toEqual({ startDate: '2027-03-12', periodCount: 6 });
  });
});

describe('canMeetMinimumStay', () => {
  test.each([
    [{}, true],
    [{ startDate: '2027-03-16' }, true],
    [{ startDate: '2027-03-17' }, false],
    [{ startDate: '2027-03-12', endDate: '2027-03-14' }, false],
    [{ startDate: '2027-03-12', endDate: '2027-03-15' }, true],
  ])('with 19 March unavailable, %o can have 3 nights: %s', (selection, isExpected) => {
    expect(canMeetMinimumStay(selection, 3, ['2027-03-19'])).toBe(isExpected);
  });
});
