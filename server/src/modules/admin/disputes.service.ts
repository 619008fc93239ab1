import type { AdminBooking, SupportRefundInput } from '@zaure/domain/admin';
import { formatNaira } from '@zaure/domain/money';
import type { ServerContext } from '../../lib/context';
import { HttpError } from '../../lib/httpError';
import { recordAuditEntry } from '../audit/audit.service';
import type { BookingRow } from '../bookings/bookings.repository';
import { cancelBookingAsSupport } from '../bookings/cancellation.service';
import { runWithLockedBooking, type LockedBooking } from '../bookings/transitions.service';
import { releaseBookingPayout } from '../payouts/freezing.service';
import { appendSupportMessage } from '../support/thread.service';
import { lockProblemTicket } from '../support/tickets.repository';
import { getAdminBooking } from './lookup.service';

const RELEASE_MESSAGE = 'We have finished checking and released the payout to the owner.';

export async function releasePayout(
  context: ServerContext,
  adminId: string,
  bookingId: string
): Promise<AdminBooking> {
  await runWithLockedBooking(context, bookingId, async (lockedBooking) => {
    const { transaction, booking } = lockedBooking;
    assertNotOwnBooking(booking, adminId);

    await releaseBookingPayout(context, lockedBooking);
    await answerProblemTicket(context, lockedBooking, adminId, RELEASE_MESSAGE);
    await recordAuditEntry(context, transaction, {
      adminId,
      action: 'payout_released',
      userId: booking.ownerId,
      recordId: bookingId,
      details: { amountKobo: booking.ownerAmountKobo },
    });
  });
  return getAdminBooking(context, bookingId);
}

/** Cancels the booking, refunds input.refundKobo and schedules the owner's reduced share. */
export async function refundBooking(
  context: ServerContext,
  adminId: string,
  bookingId: string,
  input: SupportRefundInput
): Promise<AdminBooking> {
  await runWithLockedBooking(context, bookingId, async (lockedBooking) => {
    const { transaction, booking } = lockedBooking;
    assertNotOwnBooking(booking, adminId);

    await cancelBookingAsSupport(context, lockedBooking, input);
    await answerProblemTicket(
      context,
      lockedBooking,
      adminId,
      formatRefundMessage(input.refundKobo)
    );
    await recordAuditEntry(context, transaction, {
      adminId,
      action: 'booking_refunded',
      userId: booking.tenantId,
      recordId: bookingId,
      details: { amountKobo: input.refundKobo },
    });
  });
  return getAdminBooking(context, bookingId);
}

function assertNotOwnBooking({ tenantId, ownerId }: BookingRow, adminId: string): void {
  if (tenantId === adminId || ownerId === adminId) {
    throw new HttpError(403, 'own_booking', 'Another admin must decide on your own booking.');
  }
}

function formatRefundMessage(refundKobo: number): string {
  if (refundKobo === 0) return 'We have cancelled this booking. No refund is due.';
  return `We have cancelled this booking and are refunding ${formatNaira(refundKobo)} to the card or account you paid from.`;
}

/** Does nothing unless the booking has an open problem ticket. */
async function answerProblemTicket(
  context: ServerContext,
  { transaction, booking, now }: LockedBooking,
  authorId: string,
  body: string
): Promise<void> {
  const ticket = await lockProblemTicket(transaction, booking.id);
  if (ticket?.status !== 'open') return;
  await appendSupportMessage(context, { transaction, ticket, now }, { authorId, body }, 'answered');
}
