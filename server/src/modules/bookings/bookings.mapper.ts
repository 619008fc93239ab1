import type { Booking, BookingRole, BookingSummary } from '@zaure/domain/bookings';
import type { ServerContext } from '../../lib/context';
import { toPublicUser } from '../accounts/users.mapper';
import { toListingSummary } from '../listings/listings.mapper';
import { toPayment, toRefund } from '../payments/payments.mapper';
import type { BookingDetailRow } from './bookingDetails.repository';
import type { BookingSummaryRow } from './bookingSummaries.repository';

export function toBookingSummary(context: ServerContext, row: BookingSummaryRow): BookingSummary {
  return {
    id: row.id,
    reference: row.reference,
    status: row.status,
    tenant: toPublicUser(context, row.tenant),
    startDate: row.startDate,
    endDate: row.endDate,
    periodCount: row.periodCount,
    priceUnit: row.priceUnit,
    guestCount: row.guestCount,
    ownerAmountKobo: row.ownerAmountKobo,
  };
}

/** Returns only the fields that are visible to viewerRole. */
export function toBooking(
  context: ServerContext,
  row: BookingDetailRow,
  viewerRole: BookingRole
): Booking {
  const isOwner = viewerRole === 'owner';
  const isAddressVisible = isOwner || row.status === 'confirmed' || row.status === 'completed';
  const { address, ...exactCoordinates } = row.privateLocation;
  const refunds = row.refunds.filter(({ reason }) => !isOwner || reason === 'cancellation');

  return {
    ...toBookingSummary(context, row),
    listingId: row.listingId,
    listing: toListingSummary(context, row.listing),
    owner: toPublicUser(context, row.owner),
    address: isAddressVisible ? address : null,
    exactCoordinates: isAddressVisible ? exactCoordinates : null,
    priceKobo: row.priceKobo,
    subtotalKobo: row.subtotalKobo,
    serviceFeeKobo: row.serviceFeeKobo,
    totalKobo: row.totalKobo,
    cancellationPolicy: row.cancellationPolicy,
    requiresApproval: row.requiresApproval,
    cancellationReason: row.cancellationReason,
    cancellationNote: row.cancellationNote,
    holdExpiresAt: row.holdExpiresAt.toISOString(),
    responseDueAt: row.responseDueAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
    paidAt: row.paidAt?.toISOString() ?? null,
    confirmedAt: row.confirmedAt?.toISOString() ?? null,
    closedAt: row.closedAt?.toISOString() ?? null,
    payment: row.payment && !isOwner ? toPayment(row.payment) : null,
    refunds: refunds.map(toRefund),
    payoutId: isOwner ? row.payoutId : null,
    isPayoutFrozen: row.payoutFrozenAt !== null,
    problemTicketId: isOwner ? null : row.problemTicketId,
    hasReview: row.hasReview,
  };
}
