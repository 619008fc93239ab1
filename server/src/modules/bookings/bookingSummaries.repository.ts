import type { BookingSummary } from '@zaure/domain/bookings';
import type { DateRange } from '@zaure/domain/calendarDates';
import type { Database } from '../../lib/database';
import { selectPublicUser, type PublicUserRow } from '../accounts/users.repository';

export interface BookingSummaryRow extends Omit<BookingSummary, 'tenant'> {
  tenant: PublicUserRow;
}

export const BOOKING_SUMMARY_SELECTION = [
  'bookings.id',
  'bookings.reference',
  'bookings.status',
  'bookings.startDate',
  'bookings.endDate',
  'bookings.periodCount',
  'bookings.priceUnit',
  'bookings.guestCount',
  'bookings.ownerAmountKobo',
  selectPublicUser('bookings.tenantId').as('tenant'),
] as const;

export function listCalendarBookings(
  database: Database,
  listingId: string,
  range: DateRange
): Promise<BookingSummaryRow[]> {
  return database
    .selectFrom('bookings')
    .select(BOOKING_SUMMARY_SELECTION)
    .where('listingId', '=', listingId)
    .where('endDate', '>', range.startDate)
    .where('startDate', '<', range.endDate)
    .where('status', 'in', ['requested', 'confirmed', 'completed'])
    .orderBy('startDate')
    .orderBy('sequenceNumber')
    .execute();
}
