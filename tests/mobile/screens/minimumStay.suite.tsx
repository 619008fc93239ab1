import { screen } from '@testing-library/react-native';
import { blockDates } from '../../support/availability';
import { createApartmentListing, createConfirmedBooking } from '../../support/bookings';
import { createVerifiedListing, reloadListing } from '../../support/listings';
import { pressButton, pressControl } from '../support/app';
import { openEditor } from '../support/editor';
import { openListing } from '../support/listings';

test('disables a check-in date with too few available nights after it', async () => {
  const listing = await createVerifiedListing({ minPeriodCount: 3 });
  await blockDates(listing, ['2027-02-14']);

  await openListing(listing);

  const name = '12 February 2027, under the minimum stay';
  expect(await screen.findByRole('button', { name })).toBeDisabled();
});

test('does not offer fewer months than the minimum', async () => {
  const listing = await createApartmentListing({ minPeriodCount: 6 });

  await openListing(listing);

  expect(await screen.findByText('₦200,000 × 6 months')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Fewer months' })).toBeDisabled();
});

test('explains a next available date beyond the booking window', async () => {
  const listing = await createApartmentListing();
  await createConfirmedBooking(listing, { startDate: '2027-02-01', periodCount: 24 });

  await openListing(listing);

  const message = 'Available from 1 Feb 2029. Bookings open 18 months before that.';
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('resets the minimum when the owner changes the price unit', async () => {
  const listing = await createVerifiedListing({ minPeriodCount: 2 });
  await openEditor(listing, /Price and policy/);
  await pressButton('More nights');

  await pressControl('radio', 'A year');
  await pressButton('Save changes');
  await pressButton('Save and send for checking');
  await screen.findByText('Saved and sent for checking.');

  expect(await reloadListing(listing)).toMatchObject({ priceUnit: 'year', minPeriodCount: 1 });
});
