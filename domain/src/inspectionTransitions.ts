import { addToInstant } from './calendarDates';
import type { InspectionRole, InspectionStatus } from './inspections';

export type InspectionAction = 'accept' | 'decline' | 'reschedule' | 'cancel';

export const OPEN_INSPECTION_STATUSES: InspectionStatus[] = [
  'awaiting_owner',
  'awaiting_tenant',
  'accepted',
];

/** The statuses in which the tenant sees the address and the exact pin. */
export const ADDRESS_VISIBLE_STATUSES: InspectionStatus[] = ['accepted', 'completed'];

/** An accepted inspection stays open this long after startsAt, since either party can be late. */
const GRACE_PERIOD_HOURS = 2;

interface InspectionTransition {
  from: InspectionStatus;
  actor: InspectionRole;
  action: InspectionAction;
  to: InspectionStatus;
}

const INSPECTION_TRANSITIONS: InspectionTransition[] = [
  { from: 'awaiting_owner', actor: 'owner', action: 'accept', to: 'accepted' },
  { from: 'awaiting_owner', actor: 'owner', action: 'decline', to: 'declined' },
  { from: 'awaiting_owner', actor: 'owner', action: 'reschedule', to: 'awaiting_tenant' },
  { from: 'awaiting_owner', actor: 'tenant', action: 'reschedule', to: 'awaiting_owner' },
  { from: 'awaiting_owner', actor: 'tenant', action: 'cancel', to: 'cancelled' },

  { from: 'awaiting_tenant', actor: 'tenant', action: 'accept', to: 'accepted' },
  { from: 'awaiting_tenant', actor: 'tenant', action: 'decline', to: 'declined' },
  { from: 'awaiting_tenant', actor: 'tenant', action: 'reschedule', to: 'awaiting_owner' },
  { from: 'awaiting_tenant', actor: 'owner', action: 'reschedule', to: 'awaiting_tenant' },
  { from: 'awaiting_tenant', actor: 'owner', action: 'cancel', to: 'cancelled' },

  { from: 'accepted', actor: 'tenant', action: 'reschedule', to: 'awaiting_owner' },
  { from: 'accepted', actor: 'owner', action: 'reschedule', to: 'awaiting_tenant' },
  { from: 'accepted', actor: 'tenant', action: 'cancel', to: 'cancelled' },
  { from: 'accepted', actor: 'owner', action: 'cancel', to: 'cancelled' },
];

/** The fields that an Inspection response and a database row have in common. */
interface InspectionState {
  status: InspectionStatus;
  startsAt: Date | string;
}

/** The instant from which an open inspection is expired or, if it was accepted, completed. */
export function calculateClosingTime({ status, startsAt }: InspectionState): Date {
  return addToInstant(startsAt, status === 'accepted' ? GRACE_PERIOD_HOURS : 0, 'hour');
}

/** The status at `now`. The stored status of a row or a cached response can be stale. */
export function getCurrentStatus(inspection: InspectionState, now: Date): InspectionStatus {
  const { status } = inspection;
  const isOverdue =
    OPEN_INSPECTION_STATUSES.includes(status) && now >= calculateClosingTime(inspection);
  if (!isOverdue) return status;
  return status === 'accepted' ? 'completed' : 'expired';
}

export function isInspectionOpen(inspection: InspectionState, now: Date): boolean {
  return OPEN_INSPECTION_STATUSES.includes(getCurrentStatus(inspection, now));
}

/** The server allows an action, and the app shows its button, exactly when this returns a status. */
export function findNextStatus(
  status: InspectionStatus,
  actor: InspectionRole,
  action: InspectionAction
): InspectionStatus | undefined {
  return INSPECTION_TRANSITIONS.find(
    (transition) =>
      transition.from === status && transition.actor === actor && transition.action === action
  )?.to;
}
