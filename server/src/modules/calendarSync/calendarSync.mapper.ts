import {
  getLagosDate,
  groupConsecutiveNights,
  type CalendarDate,
} from '@zaure/domain/calendarDates';
import {
  FEED_FAILURE_MESSAGES,
  type CalendarExport,
  type CalendarFeed,
} from '@zaure/domain/calendarSync';
import type { ServerContext } from '../../lib/context';
import { toBookingSummary } from '../bookings/bookings.mapper';
import type { BookingSummaryRow } from '../bookings/bookingSummaries.repository';
import { getExportPath } from './exportFormat';
import type { ExportRow } from './exports.repository';
import type { FeedRow } from './feeds.repository';

export function toCalendarFeed(
  context: ServerContext,
  feed: FeedRow,
  blockedDates: CalendarDate[],
  conflictingBookings: BookingSummaryRow[]
): CalendarFeed {
  const today = getLagosDate(context.clock.getCurrentTime());
  return {
    id: feed.id,
    name: feed.name,
    syncedAt: feed.syncedAt.toISOString(),
    failureMessage: feed.failure && FEED_FAILURE_MESSAGES[feed.failure],
    blockedRanges: groupConsecutiveNights(blockedDates.filter((date) => date >= today)),
    conflictingBookings: conflictingBookings.map((booking) => toBookingSummary(context, booking)),
  };
}

export function toCalendarExport({ publicUrl }: ServerContext, row: ExportRow): CalendarExport {
  return {
    // The request log records the path and omits the query string.
    url: `${publicUrl}${getExportPath(row.listingId)}?token=${row.token}`,
    lastReadAt: row.lastReadAt?.toISOString() ?? null,
  };
}
