import { getLagosDate, type CalendarDate } from '@zaure/domain/calendarDates';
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
export function toLagosDate(time: ICAL.Time): CalendarDate {
  const isFloating = time.isDate || time.zone === ICAL.Timezone.localTimezone;
  return isFloating ? getLocalDate(time) : getLagosDate(time.toJSDate());
}
