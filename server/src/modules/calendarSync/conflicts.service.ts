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
import { notifyConflict } from './calendarNotifications';
import { findExport } from './exports.repository';
import type { FeedRow } from './feeds.repository';
import { deleteOverlapsExcept, insertOverlap } from './overlaps.repository';
import type { FeedContent } from './parser/parseFeed';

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
  locked: LockedListing,
  feed: FeedRow,
  change: FeedChange
): Promise<void> {
  const { transaction, listing, now } = locked;
  const range = getBookableRange(getLagosDate(now));
  const bookings = (await listCalendarBookings(transaction, listing.id, range)).filter((booking) =>
    change.dates.some((date) => includesNight(booking, date))
  );
  const bookingIds = bookings.map((booking) => booking.id);
  await deleteOverlapsExcept(transaction, feed.id, bookingIds);
  if (bookings.length === 0) return;

  const exported = await getExportedData(locked);
  for (const booking of bookings) {
    const isConflict = !isCopyOfBooking(change, booking, exported);
    const overlap = { feedId: feed.id, bookingId: booking.id, isConflict };
    const isNew = await insertOverlap(transaction, overlap);
    if (isNew && isConflict) await notifyConflict(context, locked, feed, booking);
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
 * A site that imports the export can publish `booking` again under its own UID, merged with
 * adjacent nights. Such a copy is a single event that adds every remaining night of the booking,
 * and no night that the export lacks.
 */
function isCopyOfBooking(
  change: FeedChange,
  booking: BookingSummaryRow,
  exported: ExportedData
): boolean {
  if (!exported.bookingIds.includes(booking.id)) return false;
  const [event, ...otherEvents] = change.events.filter(
    ({ startDate, endDate }) => startDate < booking.endDate && endDate > booking.startDate
  );
  if (!event || event.isReservation || otherEvents.length > 0) return false;

  const addedDates = change.addedDates.filter((date) => includesNight(event, date));
  const remainingBookingDates = listNights(booking).filter((date) => exported.dates.has(date));
  return (
    remainingBookingDates.every((date) => addedDates.includes(date)) &&
    addedDates.every((date) => exported.dates.has(date))
  );
}
