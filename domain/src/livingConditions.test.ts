import { expect, test } from 'vitest';
import { findStatedPower, toPowerReports } from './livingConditions';

test.each([
  [12, 'generator', 6, { hours: 18, isLowerBound: false }],
  [20, 'inverter', 12, { hours: 24, isLowerBound: false }],
  [8, 'none', null, { hours: 8, isLowerBound: false }],
  [0, 'none', null, { hours: 0, isLowerBound: false }],
  [null, 'solar', 24, { hours: 24, isLowerBound: false }],
  [12, 'generator', null, { hours: 12, isLowerBound: true }],
  [12, null, null, { hours: 12, isLowerBound: true }],
  [null, 'generator', 6, { hours: 6, isLowerBound: true }],
  [0, 'generator', null, undefined],
  [null, 'generator', null, undefined],
  [null, null, null, undefined],
] as const)(
  '%s grid hours with backup %s for %s hours state %o',
  (gridPowerHours, backupPowerSource, backupPowerHours, expectedPower) => {
    const power = findStatedPower({ gridPowerHours, backupPowerSource, backupPowerHours });

    expect(power).toEqual(expectedPower);
  }
);

test('omits the median of two reports', () => {
  expect(toPowerReports(18, 2)).toEqual({ reportedPowerHours: null, powerReportCount: 2 });
});

test('publishes a median of zero hours', () => {
  expect(toPowerReports(0, 3)).toEqual({ reportedPowerHours: 0, powerReportCount: 3 });
});

test('rounds the median to a whole hour', () => {
  expect(toPowerReports(17.5, 4).reportedPowerHours).toBe(18);
});
