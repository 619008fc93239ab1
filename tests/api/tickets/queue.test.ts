import { openSystemTicket } from '@zaure/server/modules/support/tickets.service';
import { beforeEach, expect, test } from 'vitest';
import { getAdmin } from '../../support/accounts';
import { getAsAdmin } from '../../support/admin';
import { setClock } from '../../support/control';
import {
  createTicket,
  listTicketMessages,
  replyAsSupport,
  replyAsUser,
  resolveTicket,
} from '../../support/tickets';
import { testServer } from '../support/testServer';

let olderTicket;
let newerTicket;

beforeEach(async () => {
  await testServer.context.database.deleteFrom('tickets').execute();
  olderTicket = await createTicket({ subject: 'Older' });
  await setClock('2027-02-01T08:05:00Z');
  newerTicket = await createTicket({ subject: 'Newer' });
  await setClock('2027-02-01T08:10:00Z');
});

/** Reads one ticket per page, so every assertion also covers the cursor. */
async function listQueuedSubjects(queue: string) {
  const subjects = [];
  let cursor;
  do {
    const page = await getAsAdmin('/tickets', { queue, cursor, limit: 1 });
    subjects.push(...page.items.map((ticket) => ticket.subject));
    cursor = page.nextCursor;
  } while (cursor);
  return subjects;
}

test('lists waiting tickets oldest first', async () => {
  expect(await listQueuedSubjects('waiting')).toEqual(['Older', 'Newer']);
});

test("keeps a waiting ticket's position after a follow-up message", async () => {
  await replyAsUser(olderTicket);

  expect(await listQueuedSubjects('waiting')).toEqual(['Older', 'Newer']);
});

test('moves a ticket to the answered queue when support replies', async () => {
  await replyAsSupport(olderTicket);

  expect(await listQueuedSubjects('waiting')).toEqual(['Newer']);
  expect(await listQueuedSubjects('answered')).toEqual(['Older']);
});

test('returns an answered ticket to the end of the waiting queue when its user replies', async () => {
  await replyAsSupport(olderTicket);

  await replyAsUser(olderTicket);

  expect(await listQueuedSubjects('waiting')).toEqual(['Newer', 'Older']);
});

test('lists the most recently resolved ticket first', async () => {
  await resolveTicket(newerTicket);
  await setClock('2027-02-01T08:11:00Z');

  await resolveTicket(olderTicket);

  expect(await listQueuedSubjects('resolved')).toEqual(['Older', 'Newer']);
});

test('adds one closing message when a ticket is resolved twice', async () => {
  await Promise.all([resolveTicket(olderTicket), resolveTicket(olderTicket)]);

  expect(await listTicketMessages(olderTicket)).toMatchObject([
    { sender: 'user' },
    { sender: 'support', body: expect.stringContaining('resolved') },
  ]);
});

test.each([
  ['answer', replyAsSupport],
  ['resolve', resolveTicket],
])("refuses to %s an admin's own ticket", async (_verb, sendAction) => {
  const ticket = await createTicket({}, await getAdmin());

  const response = await sendAction(ticket);

  expect(response.body.code).toBe('own_ticket');
});

test('adds a ticket from the system to the waiting queue', async () => {
  const { context } = testServer;
  const input = { userId: olderTicket.user.id, subject: 'Unpaid money', body: 'A payout failed.' };

  await context.database
    .transaction()
    .execute((transaction) => openSystemTicket(context, transaction, input));

  expect(await listQueuedSubjects('waiting')).toEqual(['Older', 'Newer', 'Unpaid money']);
});
