import { expect, test } from 'vitest';
import { getAdmin } from '../../support/accounts';
import { createConfirmedBooking } from '../../support/bookings';
import { createVerifiedListing } from '../../support/listings';
import { createTicket, replyAsSupport, replyAsUser, reportProblem } from '../../support/tickets';
import { listNotifications } from '../support/notifications';

async function listAdminPayloads(ticket) {
  const notifications = await listNotifications(await getAdmin());
  return notifications
    .map(({ payload }) => payload)
    .filter(({ ticketId }) => ticketId === ticket.id);
}

test('notifies an admin of a new ticket', async () => {
  const ticket = await createTicket({ subject: 'Where is my receipt?' });

  expect(await listAdminPayloads(ticket)).toMatchObject([
    {
      title: 'A ticket needs an answer',
      body: 'Where is my receipt?',
      path: `admin/tickets/${ticket.id}`,
      mode: 'admin',
    },
  ]);
});

test('notifies an admin of a reported problem', async () => {
  const booking = await createConfirmedBooking(await createVerifiedListing());

  const ticket = await reportProblem(booking);

  expect(await listAdminPayloads(ticket)).toMatchObject([
    { title: 'A tenant has a problem with a stay' },
  ]);
});

test('adds no notification for a follow-up to a waiting ticket', async () => {
  const ticket = await createTicket();

  await replyAsUser(ticket);

  expect(await listAdminPayloads(ticket)).toHaveLength(1);
});

test('removes the notification when the ticket is answered', async () => {
  const ticket = await createTicket();

  await replyAsSupport(ticket);

  expect(await listAdminPayloads(ticket)).toEqual([]);
});

test('notifies an admin again when the user replies to an answer', async () => {
  const ticket = await createTicket();
  await replyAsSupport(ticket);

  await replyAsUser(ticket);

  expect(await listAdminPayloads(ticket)).toHaveLength(1);
});

test('does not notify an admin of their own ticket', async () => {
  const ticket = await createTicket({}, await getAdmin());

  expect(await listAdminPayloads(ticket)).toEqual([]);
});
