import {
  canReportProblem,
  PROBLEM_SUBJECTS,
  type ProblemInput,
  type ProblemKind,
  type Ticket,
} from '@zaure/domain/support';
import type { ServerContext } from '../../lib/context';
import { HttpError } from '../../lib/httpError';
import type { UserRow } from '../accounts/users.repository';
import type { BookingRow } from '../bookings/bookings.repository';
import { runWithLockedBooking, type LockedBooking } from '../bookings/transitions.service';
import { getBookingRole } from '../bookings/viewing.service';
import { freezeBookingPayout } from '../payouts/freezing.service';
import {
  appendSystemMessage,
  appendUserMessage,
  isRepeatedMessage,
  type LockedTicket,
} from './thread.service';
import { insertTicket, lockProblemTicket, updateTicket } from './tickets.repository';
import { NEW_TICKET_LIMIT } from './tickets.service';
import { getTicket } from './viewing.service';

const PAYOUT_FROZEN_REPLY =
  'We have your report. The owner’s payout is on hold while we look into it, and someone from our team will reply here.';
const PAYOUT_STARTED_REPLY =
  'We have your report. The transfer to the owner had already started, so we cannot hold that money or refund you in the app. Someone from our team will still look into it and reply here.';

/** A booking has one problem ticket. A later report reopens it and freezes the payout again. */
export async function reportProblem(
  context: ServerContext,
  tenant: UserRow,
  bookingId: string,
  { kind, body }: ProblemInput
): Promise<Ticket> {
  await context.rateLimiter.countAttempt(NEW_TICKET_LIMIT, tenant.id);
  const message = { authorId: tenant.id, body };

  const ticketId = await runWithLockedBooking(context, bookingId, async (lockedBooking) => {
    assertReportable(lockedBooking.booking, tenant.id);
    const isFrozen = await freezeBookingPayout(context, lockedBooking);
    const lockedTicket = await saveProblemTicket(lockedBooking, kind);
    if (!(await isRepeatedMessage(lockedTicket, message))) {
      await appendUserMessage(context, lockedTicket, message);
      const reply = isFrozen ? PAYOUT_FROZEN_REPLY : PAYOUT_STARTED_REPLY;
      await appendSystemMessage(context, lockedTicket, reply);
    }
    return lockedTicket.ticket.id;
  });
  return getTicket(context, tenant, ticketId);
}

function assertReportable(booking: BookingRow, userId: string): void {
  if (getBookingRole(booking, userId) !== 'tenant') {
    const message = 'Only the tenant can report a problem. Message support instead.';
    throw new HttpError(403, 'forbidden', message);
  }
  if (!canReportProblem(booking)) {
    const message = 'You can report a problem only on a confirmed stay. Message support instead.';
    throw new HttpError(409, 'not_reportable', message);
  }
}

async function saveProblemTicket(
  { transaction, booking, now }: LockedBooking,
  problemKind: ProblemKind
): Promise<LockedTicket> {
  const fields = {
    userId: booking.tenantId,
    bookingId: booking.id,
    problemKind,
    subject: PROBLEM_SUBJECTS[problemKind],
  };
  const existingTicket = await lockProblemTicket(transaction, booking.id);
  const ticket = existingTicket
    ? await updateTicket(transaction, existingTicket.id, fields)
    : await insertTicket(transaction, fields, now);
  return { transaction, ticket, now };
}
