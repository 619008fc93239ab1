import { expect, test } from 'vitest';
import { blockDates, requestBlock } from '../../support/availability';
import {
  createApartmentListing,
  createConfirmedBooking,
  createPendingBooking,
  requestCancellation,
} from '../../support/bookings';
import { runJobsAt, setClock } from '../../support/control';
import { createVerifiedListing, editListing, getPublicListing } from '../../support/listings';
import { searchListings } from '../../support/search';

const CURRENT_STAY = { startDate: '2027-02-01', periodCount: 3 };

async function getAvailableFromDate(listing) {
  return (await getPublicListing(listing)).availableFromDate;
}

test('is null for a vacant apartment', async () => {
  const listing = await createApartmentListing();

  expect(await getAvailableFromDate(listing)).toBeNull();
});

test('is the end date of the current let', async () => {
  const listing = await createApartmentListing();

  await createConfirmedBooking(listing, CURRENT_STAY);

  expect(await getAvailableFromDate(listing)).toBe('2027-05-01');
});

test('is returned with a search result', async () => {
  await createConfirmedBooking(await createApartmentListing(), CURRENT_STAY);

  const { items } = await searchListings({ sort: 'newest', limit: 1 });

  expect(items).toMatchObject([{ availableFromDate: '2027-05-01' }]);
});

test('skips a gap that a higher minimum stay no longer fits', async () => {
  const listing = await createApartmentListing();
  await createConfirmedBooking(listing, CURRENT_STAY);
  await blockDates(listing, ['2027-06-15']);

  const response = await editListing(listing, { minPeriodCount: 2 });

  expect(response.body.availableFromDate).toBe('2027-06-16');
});

test('is null after the let is cancelled', async () => {
  const listing = await createApartmentListing();
  const booking = await createConfirmedBooking(listing, CURRENT_STAY);

  await requestCancellation(booking.tenant, booking);

  expect(await getAvailableFromDate(listing)).toBeNull();
});

test('is null after a hold is released', async () => {
  const listing = await createApartmentListing();
  await createPendingBooking(listing, CURRENT_STAY);

  await runJobsAt('2027-02-01T08:16:00Z');

  expect(await getAvailableFromDate(listing)).toBeNull();
});

test('is null from midnight in Lagos on the end date', async () => {
  const listing = await createApartmentListing();
  await createConfirmedBooking(listing, CURRENT_STAY);

  await setClock('2027-04-30T23:00:00Z');

  expect(await getAvailableFromDate(listing)).toBeNull();
});

test('moves earlier when the owner unblocks the last night', async () => {
  const listing = await createApartmentListing();
  await blockDates(listing, ['2027-02-10', '2027-02-11']);

  await requestBlock(listing, ['2027-02-11'], false);

  expect(await getAvailableFromDate(listing)).toBe('2027-02-11');
});

test('counts a night until its last block is deleted', async () => {
  const listing = await createApartmentListing({ type: 'hotel', roomCount: 2 });
  await createConfirmedBooking(listing, CURRENT_STAY);
  await blockDates(listing, ['2027-04-30']);
  await editListing(listing, { type: 'apartment' });

  await requestBlock(listing, ['2027-04-30'], false);

  expect(await getAvailableFromDate(listing)).toBe('2027-05-01');
});

test.each([
  { type: 'shortlet', priceUnit: 'night' },
  { type: 'hotel', priceUnit: 'month', roomCount: 2 },
])('is null for an occupied %o', async (input) => {
  const listing = await createVerifiedListing(input);

  await createConfirmedBooking(listing, CURRENT_STAY);

  expect(await getAvailableFromDate(listing)).toBeNull();
});
