import { formatLagosTime, getLagosDate, type CalendarDate } from '@zaure/domain/calendarDates';
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import ICAL from 'ical.js';

dayjs.extend(timezone);

/** A zone whose offsets come from the runtime's IANA database instead of a VTIMEZONE. */
class IanaTimezone extends ICAL.Timezone {
  private readonly offsetsByLocalTime = new Map<string, number>();

  /** A lookup is slow, so all times in a month with no offset change share its two lookups. */
  override utcOffset(localTime: ICAL.Time): number {
    const startOffset = this.lookUpOffsetSeconds(`${localTime.startOfMonth()}T00:00:00`);
    const endOffset = this.lookUpOffsetSeconds(`${localTime.endOfMonth()}T23:59:59`);
    return startOffset === endOffset ? startOffset : this.lookUpOffsetSeconds(localTime.toString());
  }

  private lookUpOffsetSeconds(localTime: string): number {
    const offsetSeconds =
      this.offsetsByLocalTime.get(localTime) ?? dayjs.tz(localTime, this.tzid).utcOffset() * 60;
    this.offsetsByLocalTime.set(localTime, offsetSeconds);
    return offsetSeconds;
  }
}

function isIanaTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** ical.js ships no zones: it reads a TZID with no VTIMEZONE as floating unless it is registered. */
export function registerTimeZones(events: ICAL.Component[]): void {
  const properties = events.flatMap((event) => event.getAllProperties());
  const zoneIds = new Set(properties.map((property) => property.getFirstParameter('tzid')));
  ICAL.TimezoneService.reset();
  for (const tzid of zoneIds) {
    if (tzid && isIanaTimeZone(tzid)) ICAL.TimezoneService.register(new IanaTimezone({ tzid }));
  }
}

/** The date of `time` in its own zone. */
export function getLocalDate(time: ICAL.Time): CalendarDate {
  return time.toString().slice(0, 'YYYY-MM-DD'.length);
}

/** A date, a floating time and a time with an unknown TZID are read as Lagos time. */
function isFloating(time: ICAL.Time): boolean {
  return time.isDate || time.zone === ICAL.Timezone.localTimezone;
}

export function toLagosDate(time: ICAL.Time): CalendarDate {
  return isFloating(time) ? getLocalDate(time) : getLagosDate(time.toJSDate());
}

function createLocalTime(dateTimeText: string, zone: ICAL.Timezone): ICAL.Time {
  const time = ICAL.Time.fromDateTimeString(dateTimeText);
  time.zone = zone;
  return time;
}

/**
 * Makes a rule's `until` comparable with the series that begins at `start`. ical.js compares a date
 * or a floating time as UTC, which would drop the last occurrence.
 */
export function normalizeUntil(until: ICAL.Time, start: ICAL.Time): ICAL.Time {
  const isWholeDay = until.isDate || (start.isDate && until.toString().includes('T23:59:59'));
  if (isWholeDay) return createLocalTime(`${getLocalDate(until)}T23:59:59`, start.zone);
  if (isFloating(start) && !isFloating(until)) {
    return createLocalTime(formatLagosTime(until.toJSDate(), 'YYYY-MM-DDTHH:mm:ss'), start.zone);
  }
  return until;
}
