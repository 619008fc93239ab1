import { object, type InferType } from 'yup';
import type { BookingSummary } from './bookings';
import type { DateRange } from './calendarDates';
import { createTextSchema } from './validation';

export const MAX_FEED_COUNT = 5;
export const MAX_FEED_NAME_LENGTH = 40;
export const MAX_FEED_MEGABYTES = 2;
export const FEED_TIMEOUT_SECONDS = 10;
export const SYNC_INTERVAL_MINUTES = 15;

export const FEED_FAILURE_MESSAGES = {
  unreachable: 'We could not reach this calendar. Its site may be down, or the link is not public.',
  timeout: `This calendar’s site did not answer within ${FEED_TIMEOUT_SECONDS} seconds.`,
  link_rejected: 'The other site does not accept this link. Copy a new one from there.',
  too_large: `This calendar is larger than ${MAX_FEED_MEGABYTES} MB.`,
  not_a_calendar: 'This link does not open a calendar. Copy the iCal (.ics) link instead.',
  malformed: 'This calendar arrived incomplete or damaged.',
  too_complex: 'This calendar has a repeating event that we cannot follow.',
} as const;
export type FeedFailure = keyof typeof FEED_FAILURE_MESSAGES;

/** A calendar whose events block a listing's nights. Its URL is a secret and stays on the server. */
export interface CalendarFeed {
  id: string;
  name: string;
  /** The last successful sync. */
  syncedAt: string;
  /** Why the latest sync failed, or null if it succeeded. */
  failureMessage: string | null;
  /** From today on, in ascending order. */
  blockedRanges: DateRange[];
  /** The bookings that share a night with an event of this feed, by start date. */
  conflictingBookings: BookingSummary[];
}

export interface CalendarExport {
  url: string;
  /** When another site last requested url. */
  lastReadAt: string | null;
}

/** An iCalendar event has no room count, so it can describe only a listing with one room. */
export function canSyncCalendar(listing: { roomCount: number }): boolean {
  return listing.roomCount === 1;
}

/** Gives the https scheme to a webcal link and to a link that starts with its host name. */
function normalizeFeedUrl(text: string): string {
  const startsWithHostName = /^[\w-]+(\.[\w-]+)+(:\d+)?\//.test(text);
  if (startsWithHostName) return `https://${text}`;
  return text.replace(/^(https|webcals?):\/\//i, 'https://');
}

export const calendarFeedInputSchema = object({
  url: createTextSchema('the calendar link', 2000, normalizeFeedUrl)
    .required()
    .matches(/^https:\/\/[^\s/]\S*$/, {
      message: 'Paste one whole link that starts with https:// or webcal://.',
      excludeEmptyString: true,
    }),
  /** An empty name becomes the host name of url. */
  name: createTextSchema('the calendar’s name', MAX_FEED_NAME_LENGTH).default(''),
});
export type CalendarFeedInput = InferType<typeof calendarFeedInputSchema>;
