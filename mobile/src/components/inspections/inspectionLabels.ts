import type { Inspection, InspectionStatus } from '@zaure/domain/inspections';
import { getFirstName } from '@zaure/domain/text';
import type { InspectionState } from '../../hooks/useInspectionState';
import type { BadgeProps } from '../common/Badge';

const UNANSWERED_BADGE: BadgeProps = { label: 'Your turn to answer', tone: 'warning' };
const STATUS_BADGES: Record<InspectionStatus, BadgeProps> = {
  awaiting_owner: { label: 'Waiting for owner', tone: 'brand' },
  awaiting_tenant: { label: 'Waiting for tenant', tone: 'brand' },
  accepted: { label: 'Confirmed', tone: 'success' },
  declined: { label: 'Declined', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  expired: { label: 'Not answered', tone: 'neutral' },
  completed: { label: 'Ended', tone: 'neutral' },
};

export function getInspectionBadge({ status, canApply }: InspectionState): BadgeProps {
  return canApply('accept') ? UNANSWERED_BADGE : STATUS_BADGES[status];
}

/** What happened, or what happens next. */
export function describeStatus(
  { closedBy }: Inspection,
  { role, otherParty, status }: InspectionState
): string {
  const name = getFirstName(otherParty.displayName);
  const isTenant = role === 'tenant';

  switch (status) {
    case 'awaiting_owner':
      return isTenant
        ? `You get the address once ${name} accepts.`
        : `${name} wants to see this place, and gets the address if you accept.`;
    case 'awaiting_tenant':
      return isTenant
        ? `${name} offered this time. Accept it to get the address.`
        : `You offered this time. We will tell you when ${name} answers.`;
    case 'accepted':
      return `${name} is ${isTenant ? 'expecting you' : 'coming'}. You both get a reminder on the day.`;
    case 'declined':
    case 'cancelled':
      if (!closedBy) return 'This inspection will not take place.';
      return `${closedBy === role ? 'You' : name} ${status} this inspection.`;
    case 'expired':
      return 'The time passed before it was accepted.';
    case 'completed':
      return isTenant
        ? 'If you liked the place, book and pay only in Zaure.'
        : `If ${name} books, it shows in your bookings.`;
  }
}
