import type { DateRange } from '@zaure/domain/calendarDates';
import { ICalCalendar, type ICalEventData } from 'ical-generator';

interface ExportedRanges {
  bookedRanges: DateRange[];
  blockedRanges: DateRange[];
}

export function getExportPath(listingId: string): string {
  return `/calendars/${listingId}.ics`;
}

/** Ends the UID of every exported event, so that an import recognizes the listing's own events. */
export function getExportUidSuffix(listingId: string): string {
  return `${listingId}@zaure`;
}

/** The text holds dates only: no name, address, price or booking reference. */
export function formatExport(
  listingId: string,
  { bookedRanges, blockedRanges }: ExportedRanges,
  now: Date
): string {
  const toEvent = (label: string, { startDate, endDate }: DateRange): ICalEventData => ({
    // The startDate of a blocked range advances as its nights pass, so endDate identifies it.
    id: `${label}-${endDate}-${getExportUidSuffix(listingId)}`,
    summary: `${label} on Zaure`,
    allDay: true,
    start: new Date(startDate),
    end: new Date(endDate),
    stamp: now,
  });

  return new ICalCalendar({
    name: 'Zaure',
    prodId: { company: 'Zaure', product: 'Availability' },
    events: [
      ...bookedRanges.map((range) => toEvent('Booked', range)),
      ...blockedRanges.map((range) => toEvent('Blocked', range)),
    ],
  }).toString();
}
