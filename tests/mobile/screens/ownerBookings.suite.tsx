import { screen } from '@testing-library/react-native';
import {
  createApartmentListing,
  createConfirmedBooking,
  createRequestedBooking,
  reloadBooking,
  requestDecline,
} from '../../support/bookings';
import { setClock } from '../../support/control';
import { createVerifiedListing } from '../../support/listings';
import { fillField, pressButton, pressControl, renderApp } from '../support/app';

test('opens Bookings on the confirmed ones when no request is waiting', async () => {
  const { owner } = await createConfirmedBooking(await createVerifiedListing());
  await renderApp({ user: owner, mode: 'owner' });
  await screen.findByText('Arriving today');

  await pressControl('tab', 'Bookings');

  expect(await screen.findByRole('radio', { name: 'Confirmed' })).toBeChecked();
});

test('names the tenant before the listing on a confirmed booking', async () => {
  const { owner } = await createConfirmedBooking(await createVerifiedListing());
  await renderApp({ user: owner, mode: 'owner' });

  await pressControl('tab', 'Bookings');
  await pressControl('radio', 'Confirmed');

  expect(await screen.findByRole('button', { name: /Amaka Obi/ })).toHaveTextContent(/^Amaka Obi/);
});

describe('booking requests', () => {
  let booking;

  beforeEach(async () => {
    booking = await createRequestedBooking(await createApartmentListing());
  });

  test('shows the time remaining to respond', async () => {
    await setClock('2027-02-02T00:30:00Z');

    await renderApp({ user: booking.owner, mode: 'owner' });

    expect(await screen.findByText('31 h left')).toBeOnTheScreen();
  });

  test('moves an accepted request to Confirmed', async () => {
    await renderApp({ user: booking.owner, mode: 'owner' });
    await pressControl('tab', 'Bookings');

    await pressButton('Accept');
    await pressButton('Accept request');
    await pressButton('See confirmed bookings');

    expect(await screen.findByText('1 Mar 2027 – 1 Jun 2027')).toBeOnTheScreen();
  });

  test('sends the reason for a decline to the tenant', async () => {
    await renderApp({ user: booking.owner, mode: 'owner' });

    await pressButton('Decline');
    await pressControl('checkbox', 'Another reason');
    await fillField('Your reason', 'The roof is leaking.');
    await pressButton('Decline and refund');
    await screen.findByText('Request declined. Amaka gets a full refund.');

    expect(await reloadBooking(booking)).toMatchObject({
      cancellationNote: 'The roof is leaking.',
    });
  });

  test('shows an error on accepting a request that another device declined', async () => {
    await renderApp({ user: booking.owner, mode: 'owner' });
    await pressButton('Accept');
    await requestDecline(booking);

    await pressButton('Accept request');

    expect(await screen.findByText('This booking is already declined.')).toBeOnTheScreen();
  });

  test('shows one message when the deadline passes with the accept sheet open', async () => {
    await renderApp({ user: booking.owner, mode: 'owner' });
    await pressButton('Accept');
    await setClock('2027-02-03T08:00:00Z');

    await pressButton('Accept request');

    expect(await screen.findAllByText('The time to accept this request has passed.')).toHaveLength(
      1
    );
  });

  test('disables Accept after the deadline', async () => {
    await setClock('2027-02-03T08:00:00Z');
    await renderApp({ user: booking.owner, mode: 'owner' });

    await pressControl('tab', 'Bookings');

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeDisabled();
  });
});
