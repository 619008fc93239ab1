import { getTicketQueue, type Ticket, type TicketQueue } from '@zaure/domain/support';
import type { ReactElement } from 'react';
import { Badge, type BadgeProps } from '../common/Badge';

const QUEUE_BADGES: Record<TicketQueue, BadgeProps> = {
  waiting: { label: 'Open', tone: 'warning' },
  answered: { label: 'Answered', tone: 'brand' },
  resolved: { label: 'Resolved', tone: 'success' },
};

export function TicketStatusBadge({ ticket }: { ticket: Ticket }): ReactElement {
  return <Badge {...QUEUE_BADGES[getTicketQueue(ticket)]} />;
}
