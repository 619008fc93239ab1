import { expect, test } from 'vitest';
import { signUpTenant } from '../../support/accounts';
import { signedOutClient } from '../../support/apiClient';
import { createConfirmedBooking, reloadBooking } from '../../support/bookings';
import { listPushes, runJobs, setClock } from '../../support/control';
import { createVerifiedListing } from '../../support/listings';
import {
  createTicket,
  listTicketMessages,
  reloadTicket,
  replyAsSupport,
  replyAsUser,
  requestTicket,
  resolveTicket,
} from '../../support/tickets';
import { listNotifications } from '../support/notifications';

test('returns the support email to a signed-out caller', async () => {
  const response = await signedOutClient.get('/support-contact');

  expect(response.body).toEqual({ supportEmail: 'support@zaure.example' });
});

test('opens a ticket with its first message', async () => {
  const user = await signUpTenant();

  const response = await requestTicket(user, { subject: ' Receipt ', body: 'Ẹ káàárọ̀ <b>' });

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    subject: 'Receipt',
    status: 'open',
    booking: null,
    lastMessage: { sender: 'user', body: 'Ẹ káàárọ̀ <b>' },
  });
});

test.each([
  ['subject', ' ', 'Enter a subject.'],
  ['subject', 'a'.repeat(101), 'Use at most 100 characters for a subject.'],
  ['body', '\n', 'Enter your message.'],
  ['body', 'a'.repeat(2001), 'Use at most 2000 characters for your message.'],
  ['bookingId', 'ZR-7K4M2Q', 'We could not find that booking.'],
])('names the cause of an invalid %s (case %#)', async (field, value, expectedMessage) => {
  const response = await requestTicket(await signUpTenant(), { [field]: value });

  expect(response.body.fieldErrors).toEqual({ [field]: expectedMessage });
});

test.each(['tenant', 'owner'])('allows the %s to refer to a booking', async (role) => {
  const booking = await createConfirmedBooking(await createVerifiedListing());

  const ticket = await createTicket({ bookingId: booking.id }, booking[role]);

  expect(ticket.booking).toMatchObject({ reference: booking.reference, startDate: '2027-03-01' });
});

test('freezes no payout for a ticket that only refers to a booking', async () => {
  const booking = await createConfirmedBooking(await createVerifiedListing());

  await createTicket({ bookingId: booking.id }, booking.tenant);

  expect(await reloadBooking(booking)).toMatchObject({ isPayoutFrozen: false });
});

test("refuses a reference to another user's booking", async () => {
  const booking = await createConfirmedBooking(await createVerifiedListing());

  const response = await requestTicket(await signUpTenant(), { bookingId: booking.id });

  expect(response.status).toBe(404);
});

test('opens one ticket for concurrent attempts', async () => {
  const user = await signUpTenant();

  const [firstTicket, secondTicket] = await Promise.all([
    createTicket({}, user),
    createTicket({}, user),
  ]);

  expect(secondTicket.id).toBe(firstTicket.id);
  expect(await listTicketMessages(firstTicket)).toHaveLength(1);
});

test('stores a retried reply once', async () => {
  const ticket = await createTicket();

  await replyAsUser(ticket, 'Hello?');
  await replyAsUser(ticket, 'Hello?');

  expect(await listTicketMessages(ticket)).toHaveLength(2);
});

test('stores the same reply again after two minutes', async () => {
  const ticket = await createTicket();
  await replyAsUser(ticket, 'Hello?');
  await setClock('2027-02-01T08:02:00Z');

  await replyAsUser(ticket, 'Hello?');

  expect(await listTicketMessages(ticket)).toHaveLength(3);
});

test('omits the author of a reply from support', async () => {
  const ticket = await createTicket();

  await replyAsSupport(ticket, 'Tap Receipt.');

  expect((await listTicketMessages(ticket))[1]).toEqual({
    id: expect.any(String),
    sender: 'support',
    body: 'Tap Receipt.',
    sentAt: '2027-02-01T08:00:00.000Z',
  });
});

test('sends a push that opens the ticket when support replies', async () => {
  const ticket = await createTicket();

  await replyAsSupport(ticket);
  await runJobs();

  expect(await listPushes(ticket.user)).toMatchObject([
    {
      title: 'Zaure support replied',
      body: 'About “Where is my receipt?”',
      data: { path: `tickets/${ticket.id}` },
    },
  ]);
});

test('marks a reply from support as unread', async () => {
  const ticket = await createTicket();

  await replyAsSupport(ticket);

  expect(await reloadTicket(ticket)).toMatchObject({ hasUnreadReply: true });
});

test('clears hasUnreadReply when the ticket is read', async () => {
  const ticket = await createTicket();
  await replyAsSupport(ticket);

  await ticket.user.post(`/tickets/${ticket.id}/read`);

  expect(await reloadTicket(ticket)).toMatchObject({ hasUnreadReply: false });
});

test('marks the notification read with its ticket', async () => {
  const ticket = await createTicket();
  await replyAsSupport(ticket);

  await ticket.user.post(`/tickets/${ticket.id}/read`);

  expect(await listNotifications(ticket.user)).toMatchObject([
    { readAt: '2027-02-01T08:00:00.000Z' },
  ]);
});

test('reopens a resolved ticket when its user replies', async () => {
  const ticket = await createTicket();
  await resolveTicket(ticket);

  const response = await replyAsUser(ticket);

  expect(response.body).toMatchObject({ status: 'open', isAnswered: false });
});

test("pages a user's tickets by their latest message", async () => {
  const olderTicket = await createTicket({ subject: 'Older' });
  await createTicket({ subject: 'Newer' }, olderTicket.user);
  await setClock('2027-02-01T08:05:00Z');
  await replyAsSupport(olderTicket);

  const { body: firstPage } = await olderTicket.user.get('/tickets', { limit: 1 });
  const { body: secondPage } = await olderTicket.user.get('/tickets', {
    cursor: firstPage.nextCursor,
  });

  expect(firstPage.items).toMatchObject([{ subject: 'Older' }]);
  expect(secondPage.items).toMatchObject([{ subject: 'Newer' }]);
});

test('pages messages newest first', async () => {
  const ticket = await createTicket({ body: 'First' });
  await replyAsUser(ticket, 'Second');
  const path = `/tickets/${ticket.id}/messages`;

  const { body: firstPage } = await ticket.user.get(path, { limit: 1 });
  const { body: secondPage } = await ticket.user.get(path, { cursor: firstPage.nextCursor });

  expect(firstPage.items).toMatchObject([{ body: 'Second' }]);
  expect(secondPage.items).toMatchObject([{ body: 'First' }]);
});

test('refuses the eleventh ticket in an hour', async () => {
  const user = await signUpTenant();
  for (let index = 0; index < 10; index += 1) await createTicket({ subject: `No. ${index}` }, user);

  const response = await requestTicket(user);

  expect(response.status).toBe(429);
  expect(response.body.message).toContain('10 tickets an hour');
});
