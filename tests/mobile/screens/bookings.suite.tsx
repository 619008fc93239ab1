import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import {
  createApartmentListing,
  createCompletedBooking,
  createConfirmedBooking,
  createRequestedBooking,
} from '../../support/bookings';
import { setClock } from '../../support/control';
import { createVerifiedListing } from '../../support/listings';
import { pressButton, pressControl, renderApp } from '../support/app';
import { openBooking } from '../support/bookings';

test('shows the new refund when the deadline passes with the cancel sheet open', async () => {
  const booking = await createConfirmedBooking(await createVerifiedListing(), {
    startDate: '2027-03-01',
  });
  await setClock('2027-02-28T12:58:00Z');
  await openBooking(booking);
  await pressButton(/Cancel booking/);

  await setClock('2027-02-28T13:01:00Z');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText(/^The refund has changed to ₦0\./)).toBeOnTheScreen();
  expect(
    await screen.findByText(/^The time for a refund ended on 28 Feb, 2:00 pm/)
  ).toBeOnTheScreen();
});

test('names the policy that halves the refund', async () => {
  const listing = await createVerifiedListing({ cancellationPolicy: 'moderate' });
  await openBooking(await createConfirmedBooking(listing));

  await pressButton(/Cancel booking/);

  expect(await screen.findByText(/^Moderate cancellation refunds 50%/)).toBeOnTheScreen();
});

test('has no cancel button after check-in', async () => {
  const booking = await createConfirmedBooking(await createVerifiedListing(), {
    startDate: '2027-03-01',
  });
  await setClock('2027-03-01T13:00:00Z');

  await openBooking(booking);

  expect(await screen.findByText('Receipt')).toBeOnTheScreen();
  expect(screen.queryByText('Cancel booking')).toBeNull();
});

test('lets the owner cancel', async () => {
  const booking = await createConfirmedBooking(await createVerifiedListing());
  await openBooking(booking, booking.owner);

  await pressButton(/Cancel booking/);
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('You cancelled')).toBeOnTheScreen();
});

test('names the tenant as the payer to the owner', async () => {
  const booking = await createConfirmedBooking(await createVerifiedListing());

  await openBooking(booking, booking.owner);

  expect(await screen.findByText('Amaka paid ₦63,000')).toBeOnTheScreen();
});

test('shows the owner when a request expires', async () => {
  const booking = await createRequestedBooking(await createApartmentListing());

  await openBooking(booking, booking.owner);

  expect(await screen.findByText('The request expires on 3 Feb, 9:00 am')).toBeOnTheScreen();
});

test('copies an address without repeating its area', async () => {
  const listing = await createVerifiedListing({ address: '7 Palm Avenue, Ikeja' });
  await openBooking(await createConfirmedBooking(listing));

  await pressButton('Copy address');

  expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith('7 Palm Avenue, Ikeja, Lagos');
});

test.each([
  ['2027-04-02', 'Your tenancy starts in 60 days'],
  ['2027-04-03', 'Your tenancy starts in 2 months'],
])('counts down to %s with "%s"', async (startDate, expectedText) => {
  const { tenant } = await createConfirmedBooking(await createApartmentListing(), { startDate });
  await renderApp({ user: tenant });

  await pressControl('tab', 'Bookings');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('prompts for a review of a completed stay', async () => {
  const booking = await createCompletedBooking(await createVerifiedListing());
  await renderApp({ user: booking.tenant });

  await pressControl('tab', 'Bookings');
  await pressControl('radio', 'Past');

  expect(await screen.findByRole('button', { name: 'Write a review' })).toBeOnTheScreen();
});

test('tells the owner who requested a booking that is not yet accepted', async () => {
  const listing = await createApartmentListing();
  const booking = await createRequestedBooking(listing);

  await renderApp({ user: listing.owner, mode: 'owner', path: `bookings/${booking.id}` });

  expect(await screen.findByText(/^Requested by /)).toBeOnTheScreen();
});
