import { expect, test } from 'vitest';
import { listInspectionDates } from './inspectionSlots';

test.each([
  ['2027-02-01T14:00:00Z', '2027-02-01', '2027-02-15'],
  ['2027-02-01T14:01:00Z', '2027-02-02', '2027-02-15'],
  ['2027-02-01T23:30:00Z', '2027-02-02', '2027-02-16'],
])('at %s offers the Lagos dates from %s to %s', (now, expectedFirstDate, expectedLastDate) => {
  const dates = listInspectionDates(new Date(now));

  expect([dates[0], dates.at(-1)]).toEqual([expectedFirstDate, expectedLastDate]);
});
