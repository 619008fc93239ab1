export interface CalendarSource {
  label: string;
  /** The initial name of the feed. */
  feedName: string;
  instructions: string;
}

export const CALENDAR_SOURCES: CalendarSource[] = [
  {
    label: 'Airbnb',
    feedName: 'Airbnb calendar',
    instructions:
      'In Airbnb, open this listing’s calendar, then its availability settings. Choose to connect another website and copy the link.',
  },
  {
    label: 'Booking.com',
    feedName: 'Booking.com calendar',
    instructions:
      'In the Booking.com extranet, open Rates & Availability, then Sync calendars, and copy the export link.',
  },
  {
    label: 'Google',
    feedName: 'Google calendar',
    instructions:
      'On a computer, open the calendar’s settings and copy its “Secret address in iCal format”. Use a calendar kept only for this place, since every event blocks its nights.',
  },
  {
    label: 'Other',
    feedName: '',
    instructions:
      'Look for “Export”, “Sync” or “iCal” in that calendar’s settings. The link often ends in .ics.',
  },
];
