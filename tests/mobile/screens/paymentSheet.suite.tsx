import NetInfo from '@react-native-community/netinfo';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';
import { createPendingBooking } from '../../support/bookings';
import { setClock } from '../../support/control';
import { createVerifiedListing } from '../../support/listings';
import { setPaymentOutcome, startPayment } from '../../support/payments';
import {
  emitForegroundEvent,
  emitLayoutEvents,
  emitLinkEvent,
  emitNetworkState,
  pressButton,
  pressControl,
  setNetworkConnected,
} from '../support/app';
import { openBooking } from '../support/bookings';

async function createBookingWithPayment(method) {
  const booking = await createPendingBooking(await createVerifiedListing());
  return { booking, payment: await startPayment(booking, method) };
}

test('offers no retry while the provider times out', async () => {
  const { booking, payment } = await createBookingWithPayment('card');
  await setPaymentOutcome(payment, 'timeout');

  await openBooking(booking);

  expect(await screen.findByText('Checking your payment')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Try again|Pay another way|Pay by/ })).toBeNull();
});

test('offers a retry once a poll finds that the timed-out payment failed', async () => {
  const { booking, payment } = await createBookingWithPayment('card');
  await setPaymentOutcome(payment, 'timeout');
  await openBooking(booking);
  await screen.findByText('Checking your payment');

  await setPaymentOutcome(payment, 'failed', { shouldDeliverWebhook: false });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
});

test('keeps the card page mounted while the provider times out', async () => {
  const { booking, payment } = await createBookingWithPayment('card');
  await openBooking(booking);
  const cardPage = await screen.findByTestId('web-view');

  await setPaymentOutcome(payment, 'timeout');
  await screen.findByText('Checking your payment');

  expect(cardPage).toBeOnTheScreen();
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'offers to reload the card page after %s',
  async (eventName) => {
    const { booking } = await createBookingWithPayment('card');
    await openBooking(booking);

    fireEvent(await screen.findByTestId('web-view'), eventName);

    expect(await screen.findByText('Card payment did not load')).toBeOnTheScreen();
  }
);

test('closes when a link opens another screen', async () => {
  const { booking } = await createBookingWithPayment('card');
  await openBooking(booking);
  const sheetTitle = await screen.findByText('Pay by card');
  await emitLayoutEvents();

  await emitLinkEvent('terms');

  await waitFor(() => expect(sheetTitle).not.toBeOnTheScreen());
});

test('closes when the payment succeeds before its first layout', async () => {
  const { booking, payment } = await createBookingWithPayment('bank_transfer');
  await openBooking(booking);
  const sheetTitle = await screen.findByText('Pay by bank transfer');

  await setPaymentOutcome(payment, 'succeeded');
  await screen.findByText('You’re booked');
  await emitLayoutEvents();

  await waitFor(() => expect(sheetTitle).not.toBeOnTheScreen());
});

test('finds a transfer after the network returned in the background', async () => {
  const { booking, payment } = await createBookingWithPayment('bank_transfer');
  await openBooking(booking);
  await screen.findByText('Waiting for your transfer');
  await setNetworkConnected(false);
  await setPaymentOutcome(payment, 'succeeded');
  jest.mocked(NetInfo.refresh).mockImplementationOnce(async () => emitNetworkState(true));

  await emitForegroundEvent();

  expect(await screen.findByRole('heading', { name: 'You’re booked' })).toBeOnTheScreen();
});

test('returns to checkout with the same stay after the hold expires', async () => {
  const { booking } = await createBookingWithPayment('card');
  await openBooking(booking);
  await screen.findByTestId('web-view');

  await setClock('2027-02-01T08:15:00Z');
  await screen.findByText('Your time ran out');
  await pressButton('Book again');

  expect(await screen.findByText('Confirm and pay')).toBeOnTheScreen();
  expect(await screen.findByText('Mon 1 Mar – Thu 4 Mar')).toBeOnTheScreen();
});

test('explains a transfer of the wrong amount', async () => {
  const { booking, payment } = await createBookingWithPayment('bank_transfer');
  await openBooking(booking);

  await setPaymentOutcome(payment, 'succeeded', { amountKobo: 60_000_00 });

  expect(
    await screen.findByText(/₦60,000 instead of ₦63,000, so we are sending it back/)
  ).toBeOnTheScreen();
});

test('copies the transfer amount as plain digits', async () => {
  const { booking } = await createBookingWithPayment('bank_transfer');
  await openBooking(booking);

  await pressButton('Copy amount');

  expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith('63000');
});

test('dials the USSD code after a change of method', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { booking } = await createBookingWithPayment('card');
  await openBooking(booking);

  await pressButton('Pay another way');
  await pressControl('radio', /USSD/);
  await pressButton('Pay by USSD');
  await pressButton('Dial the code');

  expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/^tel:[*\d]+%23$/));
});
