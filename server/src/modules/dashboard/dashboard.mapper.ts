import type { BookingGroup, PayoutPreview } from '@zaure/domain/dashboard';
import type { ServerContext } from '../../lib/context';
import { toBooking } from '../bookings/bookings.mapper';
import { getPostponedDueTime } from '../payouts/payouts.mapper';
import type { CountedBookingRow } from './dashboard.repository';

export function toBookingGroup(context: ServerContext, rows: CountedBookingRow[]): BookingGroup {
  return {
    count: rows[0]?.totalCount ?? 0,
    bookings: rows.map((row) => toBooking(context, row, 'owner')),
  };
}

export function toPayoutPreview(row: PayoutPreview, payoutsResumeAt: Date | null): PayoutPreview {
  const dueAt = getPostponedDueTime(new Date(row.dueAt), payoutsResumeAt);
  return { id: row.id, amountKobo: row.amountKobo, dueAt: dueAt.toISOString() };
}
