import { expect, test } from 'vitest';
import { getChartEndMonth, getMonthlyEarnings, listChartMonths } from './earnings';

test.each([
  ['2027-03', '2026-10', '2027-03'],
  ['2026-10', '2026-10', '2027-03'],
  ['2026-09', '2026-04', '2026-09'],
  ['2027-04', '2027-04', '2027-09'],
])('in March 2027, charts %s on the page from %s to %s', (selectedMonth, firstMonth, lastMonth) => {
  const months = listChartMonths(selectedMonth, '2027-03');

  expect([months[0], months[5]]).toEqual([firstMonth, lastMonth]);
});

test.each([
  ['2026-01', '2027-03'],
  ['2027-01', '2027-06'],
  ['2027-03', '2027-08'],
  ['2027-12', '2027-08'],
])('in March 2027, a first payout in %s ends the chart on %s', (month, expectedEndMonth) => {
  const earnings = {
    months: [{ month, paidKobo: 1, scheduledKobo: 0, failedKobo: 0, totalKobo: 1 }],
  };

  expect(getChartEndMonth(earnings, '2027-03')).toBe(expectedEndMonth);
});

test('reports zero for a month with no payout', () => {
  expect(getMonthlyEarnings({ months: [] }, '2027-03').totalKobo).toBe(0);
});
