import { object, type InferType } from 'yup';
import type { PublicUser } from './accounts';
import type { Booking, BookingStatus } from './bookings';
import { MAX_MESSAGE_LENGTH } from './messages';
import { pageQuerySchema } from './pagination';
import { createEnumSchema, createTextSchema, createUuidSchema } from './validation';

const MAX_SUBJECT_LENGTH = 100;

export const PROBLEM_KINDS = ['no_access', 'not_as_described', 'extra_fees'] as const;
export type ProblemKind = (typeof PROBLEM_KINDS)[number];

/** The choices of the report form, and the subjects of the tickets that it opens. */
export const PROBLEM_SUBJECTS: Record<ProblemKind, string> = {
  no_access: 'I cannot get in',
  not_as_described: 'It is not as described',
  extra_fees: 'I was asked for extra fees',
};

/** An open ticket is `waiting` until an admin answers, and again when the user writes back. */
export const TICKET_QUEUES = ['waiting', 'answered', 'resolved'] as const;
export type TicketQueue = (typeof TICKET_QUEUES)[number];

export interface SupportContact {
  supportEmail: string;
}

export interface TicketMessage {
  id: string;
  /** `system` is an automatic message. */
  sender: 'user' | 'support' | 'system';
  body: string;
  sentAt: string;
}

export type TicketBooking = Pick<
  Booking,
  'id' | 'reference' | 'startDate' | 'endDate' | 'listing' | 'isPayoutFrozen'
>;

export interface Ticket {
  id: string;
  user: PublicUser;
  subject: string;
  status: 'open' | 'resolved';
  /** Whether an admin has written since the user last did. */
  isAnswered: boolean;
  hasUnreadReply: boolean;
  booking: TicketBooking | null;
  /** Null unless the ticket is a reported problem. */
  problemKind: ProblemKind | null;
  /** A system message only if the ticket has no user or support message. */
  lastMessage: TicketMessage;
  createdAt: string;
  /** When the ticket entered its current queue. */
  queuedAt: string;
}

export function getTicketQueue(ticket: Pick<Ticket, 'status' | 'isAnswered'>): TicketQueue {
  if (ticket.status === 'resolved') return 'resolved';
  return ticket.isAnswered ? 'answered' : 'waiting';
}

/** Such a ticket cannot be resolved until an admin releases the payout or refunds the tenant. */
export function isFreezingPayout({ problemKind, booking }: Ticket): boolean {
  return problemKind !== null && booking?.isPayoutFrozen === true;
}

export function canReportProblem({ status }: { status: BookingStatus }): boolean {
  return status === 'confirmed' || status === 'completed';
}

export const ticketMessageInputSchema = object({
  body: createTextSchema('your message', MAX_MESSAGE_LENGTH).required(),
});

export const ticketInputSchema = ticketMessageInputSchema.shape({
  subject: createTextSchema('a subject', MAX_SUBJECT_LENGTH).required(),
  bookingId: createUuidSchema('that booking').nullable().default(null),
});
export type TicketInput = InferType<typeof ticketInputSchema>;

export const problemInputSchema = object({
  kind: createEnumSchema('the problem', PROBLEM_KINDS).required('Choose what went wrong.'),
  body: createTextSchema('what happened', MAX_MESSAGE_LENGTH).required('Tell us what happened.'),
});
export type ProblemInput = InferType<typeof problemInputSchema>;

export const ticketQueueQuerySchema = pageQuerySchema.shape({
  queue: createEnumSchema('the queue', TICKET_QUEUES).default('waiting'),
});
export type TicketQueueQuery = InferType<typeof ticketQueueQuerySchema>;
