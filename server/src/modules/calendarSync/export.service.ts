import { getLagosDate, groupConsecutiveNights } from '@zaure/domain/calendarDates';
import { canSyncCalendar, type CalendarExport } from '@zaure/domain/calendarSync';
import { getBookableRange } from '@zaure/domain/stays';
import { randomBytes } from 'node:crypto';
import type { ServerContext } from '../../lib/context';
import type { Transaction } from '../../lib/database';
import { createNotFoundError } from '../../lib/httpError';
import { hashToken } from '../accounts/tokens';
import { listOccupiedDays } from '../availability/availability.repository';
import { listCalendarBookings } from '../bookings/bookingSummaries.repository';
import { findListing } from '../listings/listings.repository';
import { runWithOwnListing } from '../listings/ownership.service';
import { toCalendarExport } from './calendarSync.mapper';
import { assertCanSyncCalendar } from './eligibility';
import { formatExport } from './exportFormat';
import { findExport, updateExport, upsertExportToken, type ExportRow } from './exports.repository';

function saveNewToken(transaction: Transaction, listingId: string): Promise<ExportRow> {
  return upsertExportToken(transaction, listingId, randomBytes(24).toString('hex'));
}

/** Creates the URL on the first call. */
export function getCalendarExport(
  context: ServerContext,
  ownerId: string,
  listingId: string
): Promise<CalendarExport> {
  return runWithOwnListing(context, ownerId, listingId, async (transaction, listing) => {
    assertCanSyncCalendar(listing);
    const existingRow = await findExport(transaction, listingId);
    return toCalendarExport(context, existingRow ?? (await saveNewToken(transaction, listingId)));
  });
}

/** Revokes the current URL and returns its replacement. */
export function resetCalendarExport(
  context: ServerContext,
  ownerId: string,
  listingId: string
): Promise<CalendarExport> {
  return runWithOwnListing(context, ownerId, listingId, async (transaction, listing) => {
    assertCanSyncCalendar(listing);
    return toCalendarExport(context, await saveNewToken(transaction, listingId));
  });
}

/**
 * Returns paid bookings and owner blocks as iCalendar text. Imported blocks are omitted, because
 * two sites that repeat each other's events would keep a night blocked forever.
 */
export async function readExport(
  { database, clock }: ServerContext,
  listingId: string,
  token: string
): Promise<string> {
  const [listing, exportRow] = await Promise.all([
    findListing(database, listingId),
    findExport(database, listingId),
  ]);
  // Comparing hashes keeps the comparison time independent of the stored token.
  const isTokenValid = exportRow !== undefined && hashToken(exportRow.token) === hashToken(token);
  if (!isTokenValid || !listing || !canSyncCalendar(listing)) throw createNotFoundError('calendar');

  const now = clock.getCurrentTime();
  const range = getBookableRange(getLagosDate(now));
  const [bookings, days] = await Promise.all([
    listCalendarBookings(database, listingId, range),
    listOccupiedDays(database, listingId, range, now),
  ]);
  await updateExport(database, listingId, {
    lastReadAt: now,
    exportedBookingIds: bookings.map((booking) => booking.id),
  });

  const blockedDates = days.filter((day) => day.hasOwnerBlock).map((day) => day.date);
  const blockedRanges = groupConsecutiveNights(blockedDates);
  return formatExport(listingId, { bookedRanges: bookings, blockedRanges }, now);
}
