import { addToDate, addToInstant, formatDate } from '@zaure/domain/calendarDates';
import {
  fillField,
  getButton,
  getVisibleText,
  openApp,
  pressButton,
} from '../../tests/e2e/support/app';
import {
  addFeed,
  formatCalendar,
  formatStay,
  readExport,
  syncFeed,
} from '../../tests/support/calendarSync';
import { setClock } from '../../tests/support/control';
import { startFeedServer } from '../../tests/support/feedServer';
import { captureLoadingAndError, captureScreen, scenario } from './capture';
import {
  CALENDAR_TIME,
  FREE_RANGE,
  getShowcaseListing,
  prepareCalendarListing,
} from './showcaseListings';

const LISTING_TITLE = '2-bed near the lagoon';

/** A calendar with one stay that starts dayOffset days after the listing's booking does. */
function formatFeed(dayOffset: number, nightCount: number) {
  const formatDay = (offset: number) =>
    formatDate(addToDate(FREE_RANGE.startDate, offset, 'day'), 'YYYYMMDD');
  return formatCalendar(formatStay(formatDay(dayOffset), formatDay(dayOffset + nightCount)));
}

function openScreen(page, { id, owner }, screenPath: string) {
  return openApp(page, { user: owner, mode: 'owner', path: `owner/listings/${id}/${screenPath}` });
}

scenario('first calendar', async ({ page }) => {
  const listing = await getShowcaseListing(LISTING_TITLE);
  const { url } = await startFeedServer('<!doctype html>');
  await captureLoadingAndError(page, 'calendar-sync', /\/calendar-feeds/, () =>
    openScreen(page, listing, 'calendar-sync')
  );

  await pressButton(page, 'Try again');
  await getVisibleText(page, 'No calendars yet').waitFor();
  await captureScreen(page, 'calendar-sync-empty');

  await pressButton(page, 'Add a calendar');
  await captureScreen(page, 'calendar-sync-form');

  await page.getByRole('checkbox', { name: 'Airbnb' }).click();
  await fillField(page, 'Calendar link', url);
  await pressButton(page, 'Add and sync');
  await getVisibleText(page, 'does not open a calendar').waitFor();
  await captureScreen(page, 'calendar-sync-form-invalid');

  await openScreen(page, await getShowcaseListing('Deluxe rooms at Palm Court'), 'calendar-sync');
  await getVisibleText(page, 'Sync is for one room').waitFor();
  await captureScreen(page, 'calendar-sync-hotel');
});

scenario('synced calendars', async ({ page, context }) => {
  const listing = await prepareCalendarListing(LISTING_TITLE);
  await addFeed(listing, formatFeed(7, 3));
  await readExport(listing);
  await setClock(addToInstant(CALENDAR_TIME, 4, 'minute'));
  await openScreen(page, listing, 'calendar');
  await captureScreen(page, 'calendar-sync-availability', {
    scrollTarget: getButton(page, /Airbnb calendar/),
  });

  await pressButton(page, /blocked by another calendar/);
  await captureScreen(page, 'calendar-sync-day');

  await pressButton(page, 'Close');
  await pressButton(page, /Airbnb calendar/);
  await getVisibleText(page, 'Private link').waitFor();
  await captureScreen(page, 'calendar-sync');

  await pressButton(page, 'Remove Airbnb calendar');
  await captureScreen(page, 'calendar-sync-remove');

  await pressButton(page, 'Not now');
  await pressButton(page, 'Reset link');
  await captureScreen(page, 'calendar-sync-reset');

  await pressButton(page, 'Not now');
  await context.setOffline(true);
  await getVisibleText(page, 'to add or sync calendars').waitFor();
  await captureScreen(page, 'calendar-sync-offline');
});

scenario('calendar problems', async ({ page }) => {
  const listing = await prepareCalendarListing(LISTING_TITLE);
  const conflictingFeed = await addFeed(listing, formatFeed(2, 3));
  const failingFeed = await addFeed(listing, formatFeed(9, 2), 'Booking.com calendar');
  for (const name of ['Family visits and repairs at the lagoon', 'Google calendar', 'Agent']) {
    await addFeed(listing, formatCalendar(), name);
  }
  await setClock(addToInstant(CALENDAR_TIME, 12, 'minute'));
  await syncFeed(conflictingFeed);
  await syncFeed(failingFeed, { status: 404 });
  await openScreen(page, listing, 'calendar-sync');
  await getVisibleText(page, 'You may be double-booked').waitFor();
  await captureScreen(page, 'calendar-sync-conflict');

  await captureScreen(page, 'calendar-sync-limit', {
    scrollTarget: getVisibleText(page, 'the most for one listing'),
  });
});
