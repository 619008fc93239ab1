import { AvailabilityScreen } from '../../screens/availability/AvailabilityScreen';
import { CalendarFeedFormScreen } from '../../screens/calendarSync/CalendarFeedFormScreen';
import { CalendarSyncScreen } from '../../screens/calendarSync/CalendarSyncScreen';

export const CALENDAR_ROUTES = {
  Availability: { screen: AvailabilityScreen, linking: 'owner/listings/:listingId/calendar' },
  CalendarSync: { screen: CalendarSyncScreen, linking: 'owner/listings/:listingId/calendar-sync' },
  CalendarFeedForm: CalendarFeedFormScreen,
};
