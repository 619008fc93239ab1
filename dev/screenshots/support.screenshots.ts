import {
  fillField,
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  restartApp,
} from '../../tests/e2e/support/app';
import { signInSeedUser, signUpTenant } from '../../tests/support/accounts';
import { createTicket } from '../../tests/support/tickets';
import { captureLoadingAndError, captureScreen, scenario } from './capture';

async function findBooking(user, segment: string, status: string) {
  const { body } = await user.get('/bookings', { segment });
  return body.items.find((booking) => booking.status === status);
}

scenario('help and tickets', async ({ page, context }) => {
  await openApp(page, { user: await signInSeedUser('amaka') });
  await openTab(page, 'Profile');
  await pressButton(page, /Help and support/);
  await getButton(page, /third guest/).waitFor();
  await captureScreen(page, 'help');

  await pressButton(page, 'See all tickets');
  await getButton(page, /Receipt for my office/).waitFor();
  await captureScreen(page, 'tickets');

  await pressButton(page, /When will my refund arrive/);
  await getVisibleText(page, 'It is on my statement').waitFor();
  await captureScreen(page, 'ticket-resolved');

  await context.setOffline(true);
  await fillField(page, 'Message', 'One more question');
  await getVisibleText(page, 'You’re offline').waitFor();
  await captureScreen(page, 'ticket-offline');
});

scenario('new ticket', async ({ page }) => {
  await openApp(page, { user: await signInSeedUser('amaka'), path: 'help/cancelling' });
  await captureScreen(page, 'help-article');

  await pressButton(page, /Message support/);
  await pressButton(page, 'Send message');
  await captureScreen(page, 'ticket-form-invalid');

  await fillField(page, 'Subject', 'Late check-in');
  await fillField(page, 'Your message', 'My flight lands at 11 pm. Can I still check in?');
  await pressButton(page, /Choose a booking/);
  await page.getByRole('radio', { name: /Beach chalets/ }).waitFor();
  await captureScreen(page, 'ticket-form-bookings');

  await page
    .getByRole('radio', { name: /near the lagoon/ })
    .first()
    .click();
  await captureScreen(page, 'ticket-form');

  // The request gets no response.
  await page.route('**/api/v1/tickets', () => undefined);
  await pressButton(page, 'Send message');
  await captureScreen(page, 'ticket-form-submitting');
});

scenario('help while signed out', async ({ page }) => {
  await openApp(page, { path: 'sign-in' });
  await pressButton(page, 'Get help');
  await getButton(page, 'Copy email').waitFor();
  await captureScreen(page, 'help-sign-in');

  await restartApp(page, 'help');
  await captureScreen(page, 'help-signed-out');

  await restartApp(page, 'tickets');
  await captureScreen(page, 'tickets-signed-out');
});

scenario('problem report', async ({ page }) => {
  const user = await signInSeedUser('amaka');
  const booking = await findBooking(user, 'upcoming', 'confirmed');
  await openApp(page, { user, path: `bookings/${booking.id}` });
  await pressButton(page, 'Report a problem');
  await pressButton(page, 'Send report');
  await captureScreen(page, 'problem-form-invalid');

  await page.getByRole('radio', { name: /extra fees/ }).click();
  await fillField(page, 'What happened?', 'A man called to ask for a ₦20,000 agency fee.');
  await captureScreen(page, 'problem-form');

  await pressButton(page, 'Send report');
  await getVisibleText(page, 'We have your report').waitFor();
  await captureScreen(page, 'problem-ticket');

  await pressButton(page, 'Go back');
  await getVisibleText(page, 'We are looking into your report').evaluate((element) =>
    element.scrollIntoView({ block: 'center' })
  );
  await captureScreen(page, 'problem-booking');
});

scenario('problem report after the payout', async ({ page }) => {
  const user = await signInSeedUser('amaka');
  const booking = await findBooking(user, 'past', 'completed');
  await openApp(page, { user, path: `bookings/${booking.id}` });
  await pressButton(page, 'Report a problem');
  await page.getByRole('radio', { name: /not as described/ }).click();
  await fillField(page, 'What happened?', 'There was no hot water.');
  await captureScreen(page, 'problem-form-late');

  await pressButton(page, 'Send report');
  await getVisibleText(page, 'We have your report').waitFor();
  await captureScreen(page, 'problem-ticket-late');
});

scenario('tickets with no data', async ({ page }) => {
  const user = await signUpTenant();
  await captureLoadingAndError(page, 'tickets', /tickets/, () =>
    openApp(page, { user, path: 'tickets' })
  );
  await pressButton(page, 'Try again');
  await getVisibleText(page, 'No tickets yet').waitFor();
  await captureScreen(page, 'tickets-empty');

  const ticket = await createTicket({}, user);
  await captureLoadingAndError(page, 'ticket', /tickets/, () =>
    restartApp(page, `tickets/${ticket.id}`)
  );
});
