import type { PayoutStatus } from '@zaure/domain/payouts';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../lib/database';
import { selectBookingDetails, type BookingDetailRow } from '../bookings/bookingDetails.repository';

export interface AdminBookingRow extends BookingDetailRow {
  payout: { status: PayoutStatus; transferStartedAt: string | null } | null;
}

export function findAdminBooking(
  database: Database,
  column: 'id' | 'reference',
  value: string
): Promise<AdminBookingRow | undefined> {
  return selectBookingDetails(database)
    .select((builder) =>
      jsonObjectFrom(
        builder
          .selectFrom('payouts')
          .select(['payouts.status', 'transferStartedAt'])
          .whereRef('payouts.id', '=', 'bookings.payoutId')
      ).as('payout')
    )
    .where(column, '=', value)
    .executeTakeFirst();
}
