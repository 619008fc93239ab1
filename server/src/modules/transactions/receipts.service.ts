import { formatFullAddress, formatLocation } from '@zaure/domain/locations';
import type { Receipt } from '@zaure/domain/receipts';
import type { ServerContext } from '../../lib/context';
import { createNotFoundError } from '../../lib/httpError';
import { findBookingDetail } from '../bookings/bookingDetails.repository';
import { toBooking } from '../bookings/bookings.mapper';
import { getBookingRole } from '../bookings/viewing.service';

/** The tenant and the owner can both read the receipt once the booking is paid. */
export async function getReceipt(
  context: ServerContext,
  userId: string,
  bookingId: string
): Promise<Receipt> {
  const row = await findBookingDetail(context.database, bookingId);
  if (!row) throw createNotFoundError('booking');
  const booking = toBooking(context, row, getBookingRole(row, userId));
  const { payment } = row;
  if (!payment || !booking.paidAt) throw createNotFoundError('receipt');

  const { location } = booking.listing;
  return {
    bookingId,
    reference: booking.reference,
    bookingStatus: booking.status,
    tenantName: booking.tenant.displayName,
    ownerName: booking.owner.displayName,
    listingTitle: booking.listing.title,
    address: booking.address
      ? formatFullAddress(booking.address, location)
      : formatLocation(location),
    startDate: booking.startDate,
    endDate: booking.endDate,
    periodCount: booking.periodCount,
    priceKobo: booking.priceKobo,
    priceUnit: booking.priceUnit,
    subtotalKobo: booking.subtotalKobo,
    serviceFeeKobo: booking.serviceFeeKobo,
    totalKobo: booking.totalKobo,
    paidAt: booking.paidAt,
    paymentMethod: payment.method,
    providerRef: payment.providerRef,
    refunds: booking.refunds.filter((refund) => refund.paymentId === payment.id),
  };
}
