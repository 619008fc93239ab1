import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import {
  addToDate,
  countNights,
  formatDateRange,
  getLagosDate,
  isCalendarDate,
  listNights,
} from './calendarDates';

const TIME_ZONES = ['Africa/Lagos', 'America/Chicago', 'Pacific/Auckland'];

test.each(TIME_ZONES)('starts a new date at Lagos midnight in a process set to %s', (timeZone) => {
  vi.stubEnv('TZ', timeZone);

  expect(getLagosDate('2027-02-28T22:59:59Z')).toBe('2027-02-28');
  expect(getLagosDate('2027-02-28T23:00:00Z')).toBe('2027-03-01');
});

test.each(TIME_ZONES)('counts the nights that were added in a process set to %s', (timeZone) => {
  vi.stubEnv('TZ', timeZone);
  const property = fc.property(fc.nat(1_000), fc.nat(1_100), (offsetDays, nightCount) => {
    const startDate = addToDate('2027-01-01', offsetDays, 'day');
    const endDate = addToDate(startDate, nightCount, 'day');
    expect(countNights({ startDate, endDate })).toBe(nightCount);
  });

  fc.assert(property, { seed: 1 });
});

test.each(['2027-02-30', '2027-3-1', '01/03/2027', '2027-03-01T00:00:00Z', '0000-01-01', ''])(
  'rejects the calendar date "%s"',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  }
);

test('excludes the end date from the nights of a range', () => {
  expect(listNights({ startDate: '2027-02-27', endDate: '2027-03-01' })).toEqual([
    '2027-02-27',
    '2027-02-28',
  ]);
});

test.each([
  ['2027-03-12', '2027-03-15', '12 – 15 Mar'],
  ['2027-02-28', '2027-03-02', '28 Feb – 2 Mar'],
  ['2027-12-20', '2028-01-03', '20 Dec – 3 Jan'],
  ['2027-04-01', '2028-04-01', '1 Apr 2027 – 1 Apr 2028'],
])('formats %s to %s as "%s"', (startDate, endDate, expectedText) => {
  expect(formatDateRange({ startDate, endDate })).toBe(expectedText);
});
