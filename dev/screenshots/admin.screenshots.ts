import {
  fillField,
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
} from '../../tests/e2e/support/app';
import { getAdmin } from '../../tests/support/accounts';
import { getAsAdmin } from '../../tests/support/admin';
import { createTicket, replyAsSupport } from '../../tests/support/tickets';
import { captureLoadingAndError, captureScreen, scenario } from './capture';

async function openAdminTab(page, tabName: string) {
  await openApp(page, { user: await getAdmin(), mode: 'admin' });
  await openTab(page, tabName);
}

function lookUpRecords(page, text: string) {
  return fillField(page, 'Find a person or a booking', text);
}

scenario('ticket queue', async ({ page }) => {
  await openAdminTab(page, 'Tickets');
  await getButton(page, /extra fees/).waitFor();
  await captureScreen(page, 'admin-tickets');

  await pressButton(page, /extra fees/);
  await getButton(page, 'Release payout').waitFor();
  await captureScreen(page, 'admin-ticket');

  await pressButton(page, 'Release payout');
  await captureScreen(page, 'admin-ticket-release');

  await pressButton(page, 'Not now');
  await pressButton(page, 'Refund');
  await fillField(page, 'Amount to refund', '5m');
  await pressButton(page, 'Send refund');
  await captureScreen(page, 'admin-ticket-refund-invalid');

  await pressButton(page, 'Half');
  await captureScreen(page, 'admin-ticket-refund');

  await pressButton(page, /^Refund ₦/);
  await getVisibleText(page, 'are refunding').waitFor();
  await pressButton(page, 'Resolve');
  await captureScreen(page, 'admin-ticket-resolve');
});

scenario('ticket of the admin', async ({ page }) => {
  const admin = await getAdmin();
  const ticket = await createTicket({}, admin);
  await openApp(page, { user: admin, mode: 'admin', path: `admin/tickets/${ticket.id}` });
  await getVisibleText(page, 'I need it for my office.').waitFor();
  await captureScreen(page, 'admin-ticket-own');
});

scenario('ticket queue with no data', async ({ page }) => {
  await captureLoadingAndError(page, 'admin-tickets', /admin\/tickets/, () =>
    openAdminTab(page, 'Tickets')
  );
  for (const ticket of (await getAsAdmin('/tickets')).items) await replyAsSupport(ticket);
  await pressButton(page, 'Try again');
  await getVisibleText(page, 'Nobody is waiting').waitFor();
  await captureScreen(page, 'admin-tickets-empty');

  await page.getByRole('radio', { name: 'Answered' }).click();
  await getButton(page, /extra fees/).waitFor();
  await captureScreen(page, 'admin-tickets-answered');
});

scenario('failed transfers and the audit log', async ({ page }) => {
  await openAdminTab(page, 'Accounts');
  await getButton(page, /Failed refunds.*to retry/).waitFor();
  await captureScreen(page, 'admin-accounts');

  await captureLoadingAndError(page, 'admin-audit-log', /audit-entries/, () =>
    pressButton(page, /Audit log/)
  );
  await pressButton(page, 'Try again');
  await getButton(page, /Account suspended/).waitFor();
  await captureScreen(page, 'admin-audit-log');

  await pressButton(page, 'Go back');
  await pressButton(page, /Failed refunds/);
  await getButton(page, 'Retry refund').waitFor();
  await captureScreen(page, 'admin-failed-refunds');

  await pressButton(page, 'Go back');
  await pressButton(page, /Failed payouts/);
  await getButton(page, 'Retry payout').waitFor();
  await captureScreen(page, 'admin-failed-payouts');

  await pressButton(page, 'Retry payout');
  await getVisibleText(page, 'No failed payouts').waitFor();
  await captureScreen(page, 'admin-failed-payouts-empty');
});

scenario('account lookup', async ({ page }) => {
  await openAdminTab(page, 'Accounts');
  await lookUpRecords(page, 'tunde');
  await getButton(page, /Tunde Bakare/).waitFor();
  await captureScreen(page, 'admin-lookup');

  await pressButton(page, /Tunde Bakare/);
  await getButton(page, 'Listings').waitFor();
  await captureScreen(page, 'admin-account');

  await pressButton(page, 'Listings');
  await getButton(page, /near the lagoon/).waitFor();
  await captureScreen(page, 'admin-account-listings');

  await pressButton(page, 'Go back');
  await pressButton(page, 'Guests’ bookings');
  await getButton(page, /ZR-/).waitFor();
  await captureScreen(page, 'admin-account-bookings');

  await pressButton(page, 'Go back');
  await pressButton(page, 'Tickets');
  await getVisibleText(page, 'No tickets').waitFor();
  await captureScreen(page, 'admin-account-tickets-empty');

  await pressButton(page, 'Go back');
  await pressButton(page, 'Suspend account');
  await captureScreen(page, 'admin-account-suspend-reasons');

  await page.getByRole('radio', { name: /extra fees/ }).click();
  await captureScreen(page, 'admin-account-suspend');

  await pressButton(page, 'Suspend');
  await pressButton(page, 'Restore account');
  await captureScreen(page, 'admin-account-restore');
});

scenario('reset code', async ({ page }) => {
  await openAdminTab(page, 'Accounts');
  await lookUpRecords(page, '0803 555 014');
  await getVisibleText(page, 'No match').waitFor();
  await captureScreen(page, 'admin-lookup-empty');

  await lookUpRecords(page, '0803 555 0142');
  await captureLoadingAndError(page, 'admin-account', /admin\/users/, () =>
    pressButton(page, /Chidi Eze/)
  );
  await pressButton(page, 'Try again');
  await pressButton(page, 'Issue a reset code');
  await captureScreen(page, 'admin-reset-code-confirm');

  await pressButton(page, 'Issue code');
  await getButton(page, 'Done').waitFor();
  await captureScreen(page, 'admin-reset-code');
});

scenario('booking lookup', async ({ page }) => {
  const { items } = await getAsAdmin('/tickets');
  const { booking } = items.find((ticket) => ticket.problemKind);
  await openAdminTab(page, 'Accounts');
  await lookUpRecords(page, booking.reference.toLowerCase().replace('-', ' '));
  await getButton(page, /ZR-/).waitFor();
  await captureScreen(page, 'admin-lookup-booking');

  await captureLoadingAndError(page, 'admin-booking', /admin\/bookings/, () =>
    pressButton(page, /ZR-/)
  );
  await pressButton(page, 'Try again');
  await getButton(page, 'Release payout').waitFor();
  await captureScreen(page, 'admin-booking');

  await captureScreen(page, 'admin-booking-amounts', {
    scrollTarget: getVisibleText(page, 'Payment reference'),
  });
});
