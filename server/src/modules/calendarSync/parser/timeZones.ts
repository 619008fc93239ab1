import { getLagosDate, type CalendarDate } from '@zaure/domain/calendarDates';
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import ICAL from 'ical.js';

dayjs.extend(timezone);

/** A zone whose offsets come from the runtime's IANA database instead of a VTIMEZONE. */
class IanaTimezone extends ICAL.Timezone {
  override utcOffset(localTime: ICAL.Time): number {
    return dayjs.tz(localTime.toString(), this.tzid).utcOffset() * 60;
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
