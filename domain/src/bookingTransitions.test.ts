import { expect, test } from 'vitest';
import { calculateResponseDeadline, canTransition } from './bookingTransitions';

const STATUSES = [
  'pending_payment',
  'requested',
  'confirmed',
  'declined',
  'cancelled',
  'completed',
] as const;
const BEFORE_DEADLINES = '2027-02-01T08:00:00Z';
const RESPONSE_DEADLINE = '2027-02-03T08:00:00Z';
const CHECK_IN_TIME = '2027-03-01T13:00:00Z';

test.each([
  ['tenant', 'pending_payment', BEFORE_DEADLINES, ['cancelled']],
  ['owner', 'pending_payment', BEFORE_DEADLINES, []],
  ['owner', 'requested', BEFORE_DEADLINES, ['confirmed', 'declined']],
  ['owner', 'requested', RESPONSE_DEADLINE, ['declined']],
  ['tenant', 'requested', CHECK_IN_TIME, ['cancelled']],
  ['tenant', 'confirmed', BEFORE_DEADLINES, ['cancelled']],
  ['owner', 'confirmed', BEFORE_DEADLINES, ['cancelled']],
  ['tenant', 'confirmed', CHECK_IN_TIME, []],
  ['owner', 'confirmed', CHECK_IN_TIME, []],
  ['support', 'confirmed', CHECK_IN_TIME, ['cancelled']],
  ['owner', 'cancelled', BEFORE_DEADLINES, []],
  ['system', 'declined', BEFORE_DEADLINES, []],
  ['tenant', 'completed', BEFORE_DEADLINES, []],
] as const)('the %s can move a %s booking at %s to %j', (actor, status, now, expectedStatuses) => {
  const booking = { status, startDate: '2027-03-01', responseDueAt: RESPONSE_DEADLINE };

  const statuses = STATUSES.filter((to) => canTransition(booking, to, actor, new Date(now)));

  expect(statuses).toEqual(expectedStatuses);
});

test.each([
  ['2027-03-01', '2027-02-03T08:00:00Z'],
  ['2027-02-02', '2027-02-02T23:00:00Z'],
])(
  'a request for %s that was paid on 1 February at 08:00 is due at %s',
  (startDate, expectedDeadline) => {
    const deadline = calculateResponseDeadline(startDate, new Date('2027-02-01T08:00:00Z'));

    expect(deadline).toEqual(new Date(expectedDeadline));
  }
);
