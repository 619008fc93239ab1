import { addToDate, formatLagosTime, getLagosInstant } from '@zaure/domain/calendarDates';
import { signInSeedUser } from '../../tests/support/accounts';
import { getSuccessBody } from '../../tests/support/apiClient';
import { blockDates } from '../../tests/support/availability';
import { createConfirmedBooking } from '../../tests/support/bookings';
import { setClock } from '../../tests/support/control';

const startDate = addToDate(formatLagosTime(new Date(), 'YYYY-MM-11'), 5, 'month');

/** Three nights that the sample bookings leave free. */
export const FREE_RANGE = { startDate, endDate: addToDate(startDate, 3, 'day') };
export const CALENDAR_TIME = getLagosInstant(addToDate(startDate, -6, 'day'), 9);

/** One of Tunde's sample listings. Its `owner` is a TestUser. */
export async function getShowcaseListing(title: string) {
  const owner = await signInSeedUser('tunde');
  const { items } = await getSuccessBody(owner.get('/owner/listings', { limit: 50 }));
  const { id } = items.find((listing) => listing.title === title);
  return { ...(await getSuccessBody(owner.get(`/listings/${id}`))), owner };
}

/** Moves the clock to a month that has one booking and two blocked days, on any real date. */
export async function prepareCalendarListing(title: string) {
  await setClock(CALENDAR_TIME);
  const listing = await getShowcaseListing(title);
  await createConfirmedBooking(
    listing,
    { startDate, guestCount: 2 },
    await signInSeedUser('amaka')
  );
  await blockDates(listing, [addToDate(startDate, 14, 'day'), addToDate(startDate, 15, 'day')]);
  return listing;
}
