import { getLagosDate } from '@zaure/domain/calendarDates';
import type { CalendarMonth } from '@zaure/domain/earnings';
import { KOBO_PER_NAIRA } from '@zaure/domain/money';
import type { Payout, PayoutBooking } from '@zaure/domain/payouts';
import { stringify, type Options } from 'csv-stringify';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { ServerContext } from '../../lib/context';
import { listPayouts } from '../payouts/payouts.service';
import { listMonthlyEarnings } from './earnings.repository';

type CellValue = string | number | null;

const PAYOUT_BATCH_SIZE = 50;

// Dates are ISO 8601 and amounts are plain numbers, so a spreadsheet can sort and sum them.
const COLUMNS: Record<string, (booking: PayoutBooking, payout: Payout) => CellValue> = {
  Reference: (booking) => booking.reference,
  Property: (booking) => booking.listingTitle,
  Tenant: (booking) => booking.tenant.displayName,
  'Check-in': (booking) => booking.startDate,
  'Check-out': (booking) => booking.endDate,
  'Booking status': (booking) => booking.status,
  'Amount (₦)': (booking) => booking.ownerAmountKobo / KOBO_PER_NAIRA,
  'Payout due': (_booking, payout) => getLagosDate(payout.dueAt),
  'Payout status': (_booking, payout) => payout.status,
  'Paid on': (_booking, payout) => payout.paidAt && getLagosDate(payout.paidAt),
};

const CSV_OPTIONS: Options = {
  header: true,
  columns: Object.keys(COLUMNS),
  // Excel reads a file as UTF-8 only when it starts with a byte order mark.
  bom: true,
  // A spreadsheet would otherwise evaluate a name that starts with =, +, - or @.
  escape_formulas: true,
  quoted_string: true,
  record_delimiter: 'windows',
};

async function* generateRows(
  context: ServerContext,
  ownerId: string,
  months: CalendarMonth[]
): AsyncGenerator<CellValue[]> {
  for (const month of months) {
    let cursor: string | undefined;
    do {
      const page = await listPayouts(context, ownerId, { month, cursor, limit: PAYOUT_BATCH_SIZE });
      yield* page.items.flatMap(toRows);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
}

function toRows(payout: Payout): CellValue[][] {
  return payout.bookings.map((booking) =>
    Object.values(COLUMNS).map((getValue) => getValue(booking, payout))
  );
}

/**
 * Streams one row per booking to `output`, the newest payout first. `period` is `YYYY`, `YYYY-MM`
 * or, for every payout, undefined.
 */
export async function writeEarningsCsv(
  context: ServerContext,
  ownerId: string,
  period: string | undefined,
  output: Writable
): Promise<void> {
  const months = (await listMonthlyEarnings(context.database, ownerId))
    .map(({ month }) => month)
    .filter((month) => period === undefined || month.startsWith(period))
    .reverse();
  await pipeline(generateRows(context, ownerId, months), stringify(CSV_OPTIONS), output);
}
