import { screen, waitFor } from '@testing-library/react-native';
import { formatEmail } from '@zaure/mobile/src/lib/emailFormat';
import { createConfirmedBooking } from '../../support/bookings';
import { createVerifiedListing } from '../../support/listings';
import { createTicket, reloadTicket, replyAsSupport } from '../../support/tickets';
import { fillField, pressButton, renderApp, setNetworkConnected } from '../support/app';

describe('help', () => {
  test('navigates from sign-in to the support email', async () => {
    await renderApp({ path: 'sign-in' });

    await pressButton('Get help');

    expect(await screen.findByText(formatEmail('support@zaure.example'))).toBeOnTheScreen();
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
