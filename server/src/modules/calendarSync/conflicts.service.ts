import {
  getLagosDate,
  includesNight,
  listNights,
  type CalendarDate,
} from '@zaure/domain/calendarDates';
import { getBookableRange } from '@zaure/domain/stays';
import type { ServerContext } from '../../lib/context';
import { listOccupiedDays } from '../availability/availability.repository';
import {
  listCalendarBookings,
  type BookingSummaryRow,
} from '../bookings/bookingSummaries.repository';
import type { LockedListing } from '../bookings/transitions.service';
import { notifyConflict, notifyMatchingDates } from './calendarNotifications';
import { findExport } from './exports.repository';
import type { FeedRow } from './feeds.repository';
import { deleteOverlapsExcept, listOverlaps, upsertOverlap } from './overlaps.repository';
import type { FeedContent, FeedEvent } from './parser/parseFeed';

interface FeedChange extends FeedContent {
  /** The nights that the feed did not block before this sync. */
  addedDates: CalendarDate[];
}

interface ExportedData {
  bookingIds: string[];
  /** The booked and owner-blocked nights from today on. */
  dates: Set<CalendarDate>;
}

/** Records which bookings share a night with the feed, and alerts the owner once per conflict. */
export async function recordOverlaps(
  context: ServerContext,
  lockedListing: LockedListing,
  feed: FeedRow,
  change: FeedChange
): Promise<void> {
  const { transaction, listing, now } = lockedListing;
  const range = getBookableRange(getLagosDate(now));
  const bookings = (await listCalendarBookings(transaction, listing.id, range)).filter((booking) =>
    change.dates.some((date) => includesNight(booking, date))
  );
  const bookingIds = bookings.map((booking) => booking.id);
  await deleteOverlapsExcept(transaction, feed.id, bookingIds);
  if (bookings.length === 0) return;

  const exportedData = await getExportedData(lockedListing);
  const overlaps = await listOverlaps(transaction, feed.id);
  for (const booking of bookings) {
    const overlap = overlaps.find(({ bookingId }) => bookingId === booking.id);
    if (overlap?.isConflict) continue;
    const possibleCopy = findPossibleCopy(change.events, booking);
    // matchesExport needs addedDates, so it applies only in the sync that first finds the overlap.
    if (overlap && possibleCopy) continue;

    const isConflict = !possibleCopy || !matchesExport(possibleCopy, change, booking, exportedData);
    await upsertOverlap(transaction, { feedId: feed.id, bookingId: booking.id, isConflict });
    if (isConflict) await notifyConflict(context, lockedListing, feed, booking);
    else await notifyMatchingDates(context, lockedListing, feed, booking);
  }
}

async function getExportedData({
  transaction,
  listing,
  now,
}: LockedListing): Promise<ExportedData> {
  const exportRow = await findExport(transaction, listing.id);
  const range = getBookableRange(getLagosDate(now));
  const days = await listOccupiedDays(transaction, listing.id, range, now);
  const exportedDays = days.filter((day) => day.hasOwnerBlock || day.bookedRoomCount > 0);
  return {
    bookingIds: exportRow?.exportedBookingIds ?? [],
    dates: new Set(exportedDays.map((day) => day.date)),
  };
}

/**
 * A site that imports the export can publish `booking` again under its own UID. Such a copy is the
 * only event on those nights, and is not marked as a reservation.
 */
function findPossibleCopy(events: FeedEvent[], booking: BookingSummaryRow): FeedEvent | undefined {
  const [event, ...otherEvents] = events.filter(
    ({ startDate, endDate }) => startDate < booking.endDate && endDate > booking.startDate
  );
  return event?.isReservation || otherEvents.length > 0 ? undefined : event;
}

/**
 * Whether `event` adds every remaining night of `booking`, and no night that the export lacks.
 * Its dates can differ from the booking's, because some sites merge adjacent events.
 */
function matchesExport(
  event: FeedEvent,
  change: FeedChange,
  booking: BookingSummaryRow,
  exportedData: ExportedData
): boolean {
  const addedDates = change.addedDates.filter((date) => includesNight(event, date));
  const remainingBookingDates = listNights(booking).filter((date) => exportedData.dates.has(date));
  return (
    exportedData.bookingIds.includes(booking.id) &&
    remainingBookingDates.every((date) => addedDates.includes(date)) &&
    addedDates.every((date) => exportedData.dates.has(date))
  );
}
