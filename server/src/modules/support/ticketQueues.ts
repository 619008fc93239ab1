import type { Ticket, TicketQueue } from '@zaure/domain/support';

/** The inverse of getTicketQueue. */
export const COLUMNS_BY_QUEUE: Record<TicketQueue, Pick<Ticket, 'status' | 'isAnswered'>> = {
  waiting: { status: 'open', isAnswered: false },
  answered: { status: 'open', isAnswered: true },
  resolved: { status: 'resolved', isAnswered: true },
};
