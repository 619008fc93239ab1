import { expect, test } from 'vitest';
import { findNextStatus } from './inspectionTransitions';

const ACTIONS = ['accept', 'decline', 'reschedule', 'cancel'] as const;

test.each([
  ['awaiting_owner', 'owner', ['accept', 'decline', 'reschedule']],
  ['awaiting_owner', 'tenant', ['reschedule', 'cancel']],
  ['awaiting_tenant', 'tenant', ['accept', 'decline', 'reschedule']],
  ['awaiting_tenant', 'owner', ['reschedule', 'cancel']],
  ['accepted', 'tenant', ['reschedule', 'cancel']],
  ['accepted', 'owner', ['reschedule', 'cancel']],
  ['declined', 'owner', []],
  ['cancelled', 'tenant', []],
  ['expired', 'owner', []],
  ['completed', 'tenant', []],
] as const)('in status %s allows the %s %j', (status, actor, expectedActions) => {
  const actions = ACTIONS.filter((action) => findNextStatus(status, actor, action));

  expect(actions).toEqual(expectedActions);
});
