import { addToDate, formatLagosTime } from '@zaure/domain/calendarDates';
import { signInSeedUser } from '../../tests/support/accounts';
import { getSuccessBody } from '../../tests/support/apiClient';

const startDate = addToDate(formatLagosTime(new Date(), 'YYYY-MM-11'), 5, 'month');

/** Three nights that the sample bookings leave free. */
export const FREE_RANGE = { startDate, endDate: addToDate(startDate, 3, 'day') };

/** One of Tunde's sample listings. Its `owner` is a TestUser. */
export async function getShowcaseListing(title: string) {
  const owner = await signInSeedUser('tunde');
  const { items } = await getSuccessBody(owner.get('/owner/listings', { limit: 50 }));
  const { id } = items.find((listing) => listing.title === title);
  return { ...(await getSuccessBody(owner.get(`/listings/${id}`))), owner };
}
