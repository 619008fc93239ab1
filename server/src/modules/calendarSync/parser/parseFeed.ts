import {
  addToDate,
  includesNight,
  listNights,
  type CalendarDate,
  type DateRange,
} from '@zaure/domain/calendarDates';
import type { FeedFailure } from '@zaure/domain/calendarSync';
import ICAL from 'ical.js';
import { iterateOccurrences, type Occurrence } from './occurrences';
import { getLocalDate, registerTimeZones, toLagosDate } from './timeZones';

export interface ParseRequest {
  text: string;
  /** Nights outside this range are dropped. */
  range: DateRange;
  /** An event whose UID contains this text is dropped. */
  ignoredUidText: string;
}

export interface FeedEvent extends DateRange {
  /** The summary marks a guest of the other site, as opposed to dates that are only closed. */
  isReservation: boolean;
}

export interface FeedContent {
  events: FeedEvent[];
  /** The distinct nights of `events`, in ascending order. */
  dates: CalendarDate[];
}

export type FeedResult = FeedContent | { failure: FeedFailure };

// A daily rule has about 1,650 occurrences in the booking window.
const MAX_OCCURRENCE_COUNT = 10_000;

// Accepts a date that lacks VALUE=DATE, as in DTSTART:20270810.
ICAL.design.strict = false;

/** Some recurrence rules make ical.js loop forever, so call this through parseFeedInWorker. */
export function parseFeed(request: ParseRequest): FeedResult {
  // trim() also removes a byte-order mark.
  const text = request.text.trim();
  if (!/^BEGIN:VCALENDAR/i.test(text)) return { failure: 'not_a_calendar' };

  try {
    const components = parseEventComponents(text).filter(
      (event) => !String(event.getFirstPropertyValue('uid')).includes(request.ignoredUidText)
    );
    registerTimeZones(components);
    components.forEach(assertValidDates);
    components.forEach(normalizeAllDayDuration);
    return collectEvents(components, request.range);
  } catch {
    // Skipping only the event that cannot be read would free nights that may be taken.
    return { failure: 'malformed' };
  }
}

function parseEventComponents(text: string): ICAL.Component[] {
  // Unfolding precedes trimming, because a space before a fold is part of the value.
  const unfoldedText = text.replace(/(\r\n|\r|\n)[ \t]/g, '');
  // ical.js would keep trailing whitespace in a component's name, and so miss that VEVENT.
  const lines = unfoldedText.split(/[\r\n]+/).map((line) => line.trimEnd());
  const jCal = ICAL.parse(lines.join('\n'));
  // ICAL.parse returns one component, or an array of them when text has several VCALENDARs.
  const calendars: unknown[][] = Array.isArray(jCal[0]) ? jCal : [jCal];
  return calendars.flatMap((calendar) =>
    new ICAL.Component(calendar).getAllSubcomponents('vevent')
  );
}

/** ical.js reads a value such as 20270230 or 2027-08-10 as some other date, with no error. */
function assertValidDates(event: ICAL.Component): void {
  for (const property of [
    ...event.getAllProperties('dtstart'),
    ...event.getAllProperties('dtend'),
  ]) {
    const valueText = String(property.toJSON().at(-1));
    const time = property.getFirstValue();
    if (!(time instanceof ICAL.Time) || !valueText.startsWith(getLocalDate(time))) {
      throw new Error(`${property.name} must be a valid date, got ${valueText}`);
    }
  }
}

/** Converts a DURATION such as PT72H to days, because ical.js adds no hours to a date. */
function normalizeAllDayDuration(event: ICAL.Component): void {
  const start = event.getFirstPropertyValue('dtstart');
  const duration = event.getFirstPropertyValue('duration');
  if (start instanceof ICAL.Time && start.isDate && duration instanceof ICAL.Duration) {
    event.updatePropertyWithValue('duration', ICAL.Duration.fromSeconds(duration.toSeconds()));
  }
}

function collectEvents(components: ICAL.Component[], range: DateRange): FeedResult {
  const events: FeedEvent[] = [];
  for (const occurrence of iterateOccurrences(components, range)) {
    const event = toFeedEvent(occurrence);
    if (event.endDate > range.startDate && event.startDate < range.endDate) events.push(event);
    if (events.length > MAX_OCCURRENCE_COUNT) return { failure: 'too_complex' };
  }
  const dates = listNights(range).filter((date) =>
    events.some((event) => includesNight(event, date))
  );
  return { events, dates };
}

/** An occurrence that ends on its start date takes that one night. */
function toFeedEvent({ event, start, end }: Occurrence): FeedEvent {
  const startDate = toLagosDate(start);
  const endDate = toLagosDate(end);
  return {
    startDate,
    endDate: endDate > startDate ? endDate : addToDate(startDate, 1, 'day'),
    isReservation: /^reserved\b/i.test(event.summary ?? ''),
  };
}
