import { expect, test } from 'vitest';
import { selectRangeDate } from './dateSelection';

const START_ONLY = { startDate: '2027-03-12' };
const UNAVAILABLE_DATES = ['2027-03-19', '2027-03-20'];

test.each([
  ['starts a range on the first date', {}, '2027-03-12', START_ONLY],
  [
    'ends the range on a later date',
    START_ONLY,
    '2027-03-15',
    { ...START_ONLY, endDate: '2027-03-15' },
  ],
  [
    'ends the range on the first unavailable date',
    START_ONLY,
    '2027-03-19',
    { ...START_ONLY, endDate: '2027-03-19' },
  ],
  ['restarts on an earlier date', START_ONLY, '2027-03-10', { startDate: '2027-03-10' }],
  ['restarts beyond an unavailable night', START_ONLY, '2027-03-22', { startDate: '2027-03-22' }],
  [
    'restarts after a complete range',
    { ...START_ONLY, endDate: '2027-03-15' },
    '2027-03-17',
    { startDate: '2027-03-17' },
  ],
  ['clears a start date that is selected again', START_ONLY, '2027-03-12', {}],
  ['does not start on an unavailable date', {}, '2027-03-19', {}],
])('%s', (_title, selection, date, expectedSelection) => {
  expect(selectRangeDate(selection, date, UNAVAILABLE_DATES)).toEqual(expectedSelection);
});

test('ends a range of 90 nights', () => {
  expect(selectRangeDate(START_ONLY, '2027-06-10', []).endDate).toBe('2027-06-10');
});

test('restarts beyond 90 nights', () => {
  expect(selectRangeDate(START_ONLY, '2027-06-11', [])).toEqual({ startDate: '2027-06-11' });
});
