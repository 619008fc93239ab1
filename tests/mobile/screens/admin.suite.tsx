import { fireEvent, screen } from '@testing-library/react-native';
import * as httpClient from '@zaure/mobile/src/api/httpClient';
import { Linking } from 'react-native';
import { getAdmin, signUpTenant } from '../../support/accounts';
import { createConfirmedBooking, reloadBooking } from '../../support/bookings';
import { createVerifiedListing } from '../../support/listings';
import { requestPasswordReset } from '../../support/passwordReset';
import { getProfileStatus } from '../../support/sessions';
import { createTicket, reportProblem } from '../../support/tickets';
import { fillField, pressButton, pressControl, renderApp } from '../support/app';

async function renderAdminApp(path?: string) {
  await renderApp({ user: await getAdmin(), mode: 'admin', path });
}

async function openProblemTicket() {
  const booking = await createConfirmedBooking(await createVerifiedListing());
  const ticket = await reportProblem(booking);
  await renderAdminApp(`admin/tickets/${ticket.id}`);
  return booking;
}

test('shows progress while an empty queue is refetched', async () => {
  await renderAdminApp('admin/deletion-requests');
  await screen.findByText('No deletion requests');
  let resolveResponse;
  const response = new Promise((resolve) => (resolveResponse = resolve));
  jest.spyOn(httpClient, 'sendRequest').mockReturnValueOnce(response);

  // pressButton would wait for the response.
  fireEvent.press(screen.getByRole('button', { name: 'Check again' }));

  expect(await screen.findByRole('button', { name: 'Check again', busy: true })).toBeOnTheScreen();
  resolveResponse({ items: [], nextCursor: null });
});

describe('a ticket', () => {
  test('labels a system message as automatic', async () => {
    await openProblemTicket();

    await screen.findByText('The gate is locked.');

    expect(screen.getAllByText('Automatic message')).toHaveLength(1);
  });

  test('is read-only for the admin who opened it', async () => {
    const ticket = await createTicket({}, await getAdmin());

    await renderAdminApp(`admin/tickets/${ticket.id}`);

    await screen.findByText(/another admin must answer it/);
    expect(screen.queryAllByRole('button', { name: /^(Send|Resolve)$/ })).toEqual([]);
  });

  test('cannot be resolved while its payout is frozen', async () => {
    await openProblemTicket();

    await pressButton('Resolve');

    expect(await screen.findByText(/refund the tenant first/)).toBeOnTheScreen();
  });
});

describe('disputes', () => {
  test('releases a frozen payout from its ticket', async () => {
    const booking = await openProblemTicket();

    await pressButton('Release payout');
    await pressButton('Release ₦60,000');
    await screen.findByText('The payout is released.');

    expect((await reloadBooking(booking)).isPayoutFrozen).toBe(false);
  });

  test.each([
    ['70k', 'Enter ₦63,000 or less.'],
    ['1,5k', 'Enter one amount in naira, like 500,000 or 1.5m.'],
  ])('shows a validation error for a refund of "%s"', async (amountText, expectedMessage) => {
    await openProblemTicket();
    await pressButton('Refund');

    await fillField('Amount to refund', amountText);
    await pressButton('Send refund');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('shows the owner amount for an abbreviated refund', async () => {
    await openProblemTicket();
    await pressButton('Refund');

    await fillField('Amount to refund', '21k');

    expect(screen.getByText('₦40,000')).toBeOnTheScreen();
  });
});

describe('accounts', () => {
  test.each([
    ['08035550152', '0803 555 0152', 'tel:+2348035550152'],
    ['kola?cc=ada@example.com', /^kola/, 'mailto:kola%3Fcc%3Dada@example.com'],
  ])('opens the contact app for %s', async (identifier, buttonName, expectedUrl) => {
    const openUrlSpy = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const user = await signUpTenant({ identifier });
    await renderAdminApp(`admin/users/${user.id}`);

    await pressButton(buttonName);

    expect(openUrlSpy).toHaveBeenCalledWith(expectedUrl);
  });

  test('suspends an account found by its phone number', async () => {
    const user = await signUpTenant({ displayName: 'Kola Lawal', identifier: '08035550150' });
    await renderAdminApp();
    await pressControl('tab', /Accounts/);

    await fillField('Find a person or a booking', '+234 803 555 0150');
    await pressButton(/Kola Lawal/);
    await pressButton(/Suspend account/);
    await pressControl('radio', /Abuse or harassment/);
    await pressButton('Suspend');
    await screen.findByText('The account is suspended.');

    expect(await getProfileStatus(user.session)).toBe(401);
  });

  test('issues a valid reset code', async () => {
    const user = await signUpTenant({ identifier: '08035550151' });
    await renderAdminApp(`admin/users/${user.id}`);

    await pressButton(/Issue a reset code/);
    await pressButton('Issue code');
    const code = (await screen.findByText(/^\d{6}$/)).props.children;

    expect((await requestPasswordReset('08035550151', code)).status).toBe(200);
  });
});
