import { screen, waitFor } from '@testing-library/react-native';
import { getAdmin, signUpTenant } from '../../support/accounts';
import { createConfirmedBooking, reloadBooking } from '../../support/bookings';
import { createVerifiedListing } from '../../support/listings';
import { requestPasswordReset } from '../../support/passwordReset';
import { getProfileStatus } from '../../support/sessions';
import { createTicket, reloadTicket, replyAsSupport, reportProblem } from '../../support/tickets';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  setNetworkConnected,
} from '../support/app';

async function renderAdminApp(path?: string) {
  await renderApp({ user: await getAdmin(), mode: 'admin', path });
}

async function openProblemAsAdmin() {
  const booking = await createConfirmedBooking(await createVerifiedListing());
  const ticket = await reportProblem(booking);
  await renderAdminApp(`admin/tickets/${ticket.id}`);
  return booking;
}

describe('help', () => {
  test('navigates from sign-in to the support email', async () => {
    await renderApp({ path: 'sign-in' });

    await pressButton('Get help');

    expect(await screen.findByText('support@zaure.example')).toBeOnTheScreen();
  });

  test('opens an article offline while signed out', async () => {
    await renderApp({ path: 'help' });
    await setNetworkConnected(false);

    await pressButton(/What will I pay/);

    expect(await screen.findByText(/plus a 5% service fee/)).toBeOnTheScreen();
  });
});

describe('a ticket', () => {
  test('refers to the booking that it was opened from', async () => {
    const booking = await createConfirmedBooking(await createVerifiedListing());
    await renderApp({ user: booking.tenant, path: `bookings/${booking.id}` });

    await pressButton(/Get help with this booking/);
    await fillField('Subject', 'Late check-in');
    await fillField('Your message', 'I land at 11 pm.');
    await pressButton('Send message');

    expect(await screen.findByText(`${booking.reference} · 1 – 4 Mar`)).toBeOnTheScreen();
  });

  test('is marked read when a reply arrives while it is open', async () => {
    const ticket = await createTicket();
    await renderApp({ user: ticket.user, path: `tickets/${ticket.id}` });
    await screen.findByText('I need it for my office.');

    await replyAsSupport(ticket, 'Tap Receipt.');
    await screen.findByText('Tap Receipt.');

    await waitFor(async () => expect((await reloadTicket(ticket)).hasUnreadReply).toBe(false));
  });

  test('clears the composer once a reply is sent', async () => {
    const ticket = await createTicket();
    await renderApp({ user: ticket.user, path: `tickets/${ticket.id}` });

    await fillField('Message', 'Any news?');
    await pressButton('Send');
    await screen.findByText('Any news?');

    await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
  });

  test('disables Send offline', async () => {
    const ticket = await createTicket();
    await renderApp({ user: ticket.user, path: `tickets/${ticket.id}` });
    await fillField('Message', 'Any news?');

    await setNetworkConnected(false);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('an admin', () => {
  test('cannot resolve a ticket whose payout is frozen', async () => {
    await openProblemAsAdmin();

    await pressButton('Resolve');

    expect(await screen.findByText(/refund the tenant first/)).toBeOnTheScreen();
  });

  test('releases a frozen payout from its ticket', async () => {
    const booking = await openProblemAsAdmin();

    await pressButton('Release payout');
    await pressButton('Release ₦60,000');
    await screen.findByText('The payout is released.');

    expect((await reloadBooking(booking)).isPayoutFrozen).toBe(false);
  });

  test.each([
    ['70k', 'Enter ₦63,000 or less.'],
    ['1,5k', 'Enter one amount in naira, like 500,000 or 1.5m.'],
  ])('gets a validation error for a refund of "%s"', async (amountText, expectedMessage) => {
    await openProblemAsAdmin();
    await pressButton('Refund');

    await fillField('Amount to refund', amountText);
    await pressButton('Send refund');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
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
