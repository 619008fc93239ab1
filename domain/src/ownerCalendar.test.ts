import { expect, test } from 'vitest';
import {
  applyAvailabilityChange,
  getDayStatus,
  groupChangeableDates,
  selectNight,
} from './ownerCalendar';

const FIRST_NIGHT = { startDate: '2027-03-12', endDate: '2027-03-13' };

/** A hotel with three rooms whose only recorded day is 12 March. */
function createCalendar(overrides) {
  const day = {
    date: '2027-03-12',
    hasOwnerBlock: false,
    hasExternalBlock: false,
    bookedRoomCount: 0,
    heldRoomCount: 0,
    availableRoomCount: 0,
    ...overrides,
  };
  return { roomCount: 3, days: [day], bookings: [] };
}

test.each([
  ['available', { availableRoomCount: 3 }],
  ['partly_booked', { bookedRoomCount: 1, availableRoomCount: 2 }],
  ['booked', { bookedRoomCount: 3 }],
  ['held', { bookedRoomCount: 2, heldRoomCount: 1 }],
  ['blocked', { bookedRoomCount: 1, hasOwnerBlock: true }],
  ['external', { hasExternalBlock: true }],
])('reports the status %s for %j', (expectedStatus, day) => {
  expect(getDayStatus(createCalendar(day), '2027-03-12')).toBe(expectedStatus);
});

test('frees only the rooms that are not booked when a day is unblocked', () => {
  const calendar = createCalendar({ bookedRoomCount: 1, hasOwnerBlock: true });

  const { days } = applyAvailabilityChange(calendar, { dates: ['2027-03-12'], isBlocked: false });

  expect(days).toMatchObject([{ hasOwnerBlock: false, availableRoomCount: 2 }]);
});

test('omits a fully booked night from the changeable dates', () => {
  const calendar = createCalendar({ bookedRoomCount: 3 });

  const dates = groupChangeableDates(calendar, { startDate: '2027-03-11', endDate: '2027-03-14' });

  expect(dates).toEqual({ availableDates: ['2027-03-11', '2027-03-13'], blockedDates: [] });
});

test.each([
  ['2027-03-14', '2027-03-12', '2027-03-15'],
  ['2027-03-10', '2027-03-10', '2027-03-13'],
])('extends a selected night to include %s', (date, startDate, endDate) => {
  expect(selectNight(FIRST_NIGHT, date)).toEqual({ startDate, endDate });
});

test('starts another range after a complete one', () => {
  const range = selectNight({ startDate: '2027-03-01', endDate: '2027-03-05' }, '2027-03-12');

  expect(range).toEqual(FIRST_NIGHT);
});

test('starts another range instead of exceeding 366 nights', () => {
  expect(selectNight(FIRST_NIGHT, '2028-03-12').startDate).toBe('2028-03-12');
});
