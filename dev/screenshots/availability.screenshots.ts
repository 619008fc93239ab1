import { addToDate } from '@zaure/domain/calendarDates';
import { getButton, getVisibleText, openApp, pressButton } from '../../tests/e2e/support/app';
import { createPendingBooking } from '../../tests/support/bookings';
import { captureLoadingAndError, captureScreen, scenario } from './capture';
import { FREE_RANGE, prepareCalendarListing } from './showcaseListings';

function openCalendar(page, { id, owner }) {
  return openApp(page, { user: owner, mode: 'owner', path: `owner/listings/${id}/calendar` });
}

scenario('availability', async ({ page, context }) => {
  const listing = await prepareCalendarListing('2-bed near the lagoon');
  await captureLoadingAndError(page, 'availability', /\/owner\/listings\//, () =>
    openCalendar(page, listing)
  );

  await pressButton(page, 'Try again');
  await page.getByText('Blocked by you').waitFor();
  await captureScreen(page, 'availability');

  await pressButton(page, /2-bed near the lagoon/);
  await captureScreen(page, 'availability-listings');

  await pressButton(page, 'Close');
  await page.getByRole('radio', { name: 'Several days' }).click();
  await pressButton(page, /^9 \w+ \d{4}$/);
  await pressButton(page, /^19 \w+ \d{4}$/);
  await page.getByText('will not change').waitFor();
  await captureScreen(page, 'availability-range');

  await context.setOffline(true);
  await page.getByText('to change your calendar').waitFor();
  await captureScreen(page, 'availability-offline');

  await pressButton(page, 'Next month');
  await captureScreen(page, 'availability-offline-month');
});

scenario('held nights', async ({ page }) => {
  const listing = await prepareCalendarListing('2-bed near the lagoon');
  await createPendingBooking(listing, { startDate: addToDate(FREE_RANGE.startDate, 4, 'day') });
  await openCalendar(page, listing);

  await pressButton(page, /held while a tenant pays/);
  await captureScreen(page, 'availability-held');
});

scenario('hotel availability', async ({ page }) => {
  await openCalendar(page, await prepareCalendarListing('Deluxe rooms at Palm Court'));
  await getVisibleText(page, '5 left').waitFor();
  await captureScreen(page, 'availability-hotel');

  await pressButton(page, /5 rooms left/);
  await getButton(page, 'Block 5 free rooms').waitFor();
  await captureScreen(page, 'availability-hotel-day');
});
