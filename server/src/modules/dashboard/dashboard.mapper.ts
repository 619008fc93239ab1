import type { BookingGroup, PayoutPreview } from '@zaure/domain/dashboard';
import type { ServerContext } from '../../lib/context';
import { toBooking } from '../bookings/bookings.mapper';
import type { CountedBookingRow } from './dashboard.repository';

export function toBookingGroup(context: ServerContext, rows: CountedBookingRow[]): BookingGroup {
  return {
    count: rows[0]?.totalCount ?? 0,
    bookings: rows.map((row) => toBooking(context, row, 'owner')),
  };
}

/** No transfer starts before payoutsResumeAt, so it postpones an earlier due time. */
export function toPayoutPreview(row: PayoutPreview, payoutsResumeAt: Date | null): PayoutPreview {
  const dueTimeMs = Math.max(Date.parse(row.dueAt), payoutsResumeAt?.getTime() ?? 0);
  return { id: row.id, amountKobo: row.amountKobo, dueAt: new Date(dueTimeMs).toISOString() };
}
