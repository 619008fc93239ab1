import { getLagosDate, type CalendarDate } from '@zaure/domain/calendarDates';

let serverOffsetMs = 0;

export function synchronizeClock(serverTime: string): void {
  serverOffsetMs = Date.parse(serverTime) - Date.now();
}

/** The server's time as of its last response, so deadlines hold when the phone's clock is wrong. */
export function getCurrentTime(): Date {
  return new Date(Date.now() + serverOffsetMs);
}

export function getToday(): CalendarDate {
  return getLagosDate(getCurrentTime());
}
