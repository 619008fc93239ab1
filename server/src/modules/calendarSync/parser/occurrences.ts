import type { CalendarDate } from '@zaure/domain/calendarDates';
import ICAL from 'ical.js';
import { getLocalDate, toLagosDate } from './timeZones';

export interface Occurrence {
  /** The VEVENT that describes this occurrence: the series, or an override of it. */
  event: ICAL.Event;
  start: ICAL.Time;
  end: ICAL.Time;
}

/** Yields the occurrences that are not cancelled. A recurrence rule is followed up to endDate. */
export function* iterateOccurrences(
  components: ICAL.Component[],
  endDate: CalendarDate
): Generator<Occurrence> {
  // Without `exceptions`, ical.js relates every override in the file to every event, whatever its UID.
  const events = components.map((component) => new ICAL.Event(component, { exceptions: [] }));
  const overrides = events.filter((event) => event.isRecurrenceException());

  for (const event of events) {
    if (isCancelled(event)) continue;
    if (event.isRecurring() && !event.isRecurrenceException()) {
      const seriesOverrides = overrides.filter((override) => override.uid === event.uid);
      yield* iterateSeries(event, seriesOverrides, endDate);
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
  endDate: CalendarDate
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

  for (const value of iterateRecurrenceSet(series, endDate)) {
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
  endDate: CalendarDate
): Generator<ICAL.Time | ICAL.Period> {
  yield series.startDate;
  yield* listValues<ICAL.Time | ICAL.Period>(series, 'rdate');
  for (const rule of listValues<ICAL.Recur>(series, 'rrule')) {
    const iterator = rule.iterator(series.startDate);
    for (
      let start = iterator.next();
      start && toLagosDate(start) < endDate;
      start = iterator.next()
    ) {
      // The iterator mutates the value that it returned.
      yield start.clone();
    }
  }
}
