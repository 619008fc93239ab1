import { addToDate, type DateRange } from '@zaure/domain/calendarDates';
import ICAL from 'ical.js';
import { getLocalDate, normalizeUntil } from './timeZones';

export interface Occurrence {
  /** The VEVENT that describes this occurrence: the series, or an override of it. */
  event: ICAL.Event;
  start: ICAL.Time;
  end: ICAL.Time;
}

const SECONDS_PER_DAY = 24 * 60 * 60;
// A zone offset or a THISANDFUTURE override can move an occurrence into the range.
const RANGE_MARGIN_DAYS = 60;

/** Yields the occurrences that are not cancelled. Those outside `range` may be omitted. */
export function* iterateOccurrences(
  components: ICAL.Component[],
  range: DateRange
): Generator<Occurrence> {
  // Without `exceptions`, ical.js relates every override in the file to every event, whatever its UID.
  const events = components.map((component) => new ICAL.Event(component, { exceptions: [] }));
  const overrides = events.filter((event) => event.isRecurrenceException());

  for (const event of events) {
    if (isCancelled(event)) continue;
    if (event.isRecurring() && !event.isRecurrenceException()) {
      const seriesOverrides = overrides.filter((override) => override.uid === event.uid);
      yield* iterateSeries(event, seriesOverrides, range);
    } else {
      yield { event, start: event.startDate, end: event.endDate };
    }
  }
}

function isCancelled({ component }: ICAL.Event): boolean {
  return /^cancell?ed/i.test(String(component.getFirstPropertyValue('status')));
}

function listValues<Value>(event: ICAL.Event, propertyName: string): Value[] {
  return event.component.getAllProperties(propertyName).flatMap((property) => property.getValues());
}

/** Omits an occurrence that has an override, since the override is yielded as its own event. */
function* iterateSeries(
  series: ICAL.Event,
  overrides: ICAL.Event[],
  range: DateRange
): Generator<Occurrence> {
  // getOccurrenceDetails applies a related RANGE=THISANDFUTURE override to later occurrences.
  for (const override of overrides) series.relateException(override);
  const excludedStarts = [
    ...listValues<ICAL.Time>(series, 'exdate'),
    ...overrides.map((override) => override.recurrenceId),
  ];
  const excludedInstants = new Set(excludedStarts.map((start) => start.toUnixTime()));
  // Feeds mix DATE and DATE-TIME values in one series. Such a pair matches by date.
  const excludedDates = new Set(
    excludedStarts.filter((start) => start.isDate || series.startDate.isDate).map(getLocalDate)
  );

  for (const value of iterateRecurrenceSet(series, range)) {
    if (value instanceof ICAL.Period) {
      yield { event: series, start: value.start, end: value.getEnd() };
    } else if (
      !excludedInstants.has(value.toUnixTime()) &&
      !excludedDates.has(getLocalDate(value))
    ) {
      const { item: event, startDate: start, endDate: end } = series.getOccurrenceDetails(value);
      if (!isCancelled(event)) yield { event, start, end };
    }
  }
}

/**
 * Yields DTSTART, each RDATE and each result of RRULE, with possible duplicates. Event.iterator()
 * drops DTSTART when there is no RRULE, and misses an EXDATE after one that matches nothing.
 */
function* iterateRecurrenceSet(
  series: ICAL.Event,
  range: DateRange
): Generator<ICAL.Time | ICAL.Period> {
  yield series.startDate;
  yield* listValues<ICAL.Time | ICAL.Period>(series, 'rdate');
  for (const rule of listValues<ICAL.Recur>(series, 'rrule')) {
    yield* iterateRule(series, rule, range);
  }
}

/** Compares local dates, because converting the zone of each start since DTSTART is slow. */
function* iterateRule(
  series: ICAL.Event,
  rule: ICAL.Recur,
  range: DateRange
): Generator<ICAL.Time> {
  const durationDays = Math.ceil(series.duration.toSeconds() / SECONDS_PER_DAY);
  const minDate = addToDate(range.startDate, -(durationDays + RANGE_MARGIN_DAYS), 'day');
  const maxDate = addToDate(range.endDate, RANGE_MARGIN_DAYS, 'day');

  if (rule.until) rule.until = normalizeUntil(rule.until, series.startDate);
  const iterator = rule.iterator(series.startDate);
  for (let start = iterator.next(); start; start = iterator.next()) {
    const date = getLocalDate(start);
    if (date > maxDate) return;
    // The iterator mutates the value that it returned.
    if (date >= minDate) yield start.clone();
  }
}
