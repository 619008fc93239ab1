import type { Booking, BookingListQuery, BookingRole } from '@zaure/domain/bookings';
import type { Page } from '@zaure/domain/pagination';
import { createUuidSchema } from '@zaure/domain/validation';
import { object } from 'yup';
import type { ServerContext } from '../../lib/context';
import { createNotFoundError } from '../../lib/httpError';
import { createPage, decodeCursor } from '../../lib/pagination';
import { findBookingDetail, listBookingDetails } from './bookingDetails.repository';
import { toBooking } from './bookings.mapper';
import type { BookingRow } from './bookings.repository';

const bookingCursorSchema = object({ id: createUuidSchema('id').required() });

/** Throws a 404 for any other user, and for the owner while the booking is unpaid. */
export function getBookingRole(booking: BookingRow, userId: string): BookingRole {
  if (booking.tenantId === userId) return 'tenant';
  if (booking.ownerId === userId && booking.paidAt) return 'owner';
  throw createNotFoundError('booking');
}

export async function getBooking(
  context: ServerContext,
  userId: string,
  bookingId: string
): Promise<Booking> {
  const row = await findBookingDetail(context.database, bookingId);
  if (!row) throw createNotFoundError('booking');
  return toBooking(context, row, getBookingRole(row, userId));
}

export async function listBookings(
  context: ServerContext,
  userId: string,
  { role, segment, cursor, limit }: BookingListQuery
): Promise<Page<Booking>> {
  const rows = await listBookingDetails(context.database, userId, {
    role,
    segment,
    afterBookingId: decodeCursor(bookingCursorSchema, cursor)?.id,
    rowCount: limit + 1,
  });
  return createPage(
    rows,
    limit,
    (row) => toBooking(context, row, role),
    ({ id }) => ({ id })
  );
}
