import { addUserRole } from '@zaure/server/modules/accounts/users.repository';
import { beforeEach, expect, test } from 'vitest';
import { getAdmin } from '../../support/accounts';
import { getAsAdmin, refundBooking, releasePayout } from '../../support/admin';
import {
  completeBooking,
  createConfirmedBooking,
  createPendingBooking,
  reloadBooking,
  requestCancellation,
} from '../../support/bookings';
import { runJobs, setClock } from '../../support/control';
import { createVerifiedListing } from '../../support/listings';
import { getRefundedKobo } from '../../support/payments';
import { addPayoutAccount, getReceivedKobo } from '../../support/payouts';
import {
  listTicketMessages,
  reloadTicket,
  reportProblem,
  requestProblemReport,
  resolveTicket,
} from '../../support/tickets';
import { testServer } from '../support/testServer';

let listing;
let booking;
let accountNumber;

beforeEach(async () => {
  listing = await createVerifiedListing();
  booking = await createConfirmedBooking(listing);
  accountNumber = await addPayoutAccount(listing.owner);
});

test('opens a waiting ticket for a frozen payout', async () => {
  const ticket = await reportProblem(booking, { kind: 'extra_fees' });

  expect(ticket).toMatchObject({
    subject: 'I was asked for extra fees',
    isAnswered: false,
    booking: { isPayoutFrozen: true },
  });
});

test('replies automatically that the payout is frozen', async () => {
  const ticket = await reportProblem(booking);

  expect((await listTicketMessages(ticket))[1].body).toContain('payout is on hold');
});

test('does not pay the owner while the problem is undecided', async () => {
  await reportProblem(booking);

  await completeBooking(booking);

  expect(await getReceivedKobo(accountNumber)).toBe(0);
});

test('replies automatically when the transfer has already started', async () => {
  await completeBooking(booking);

  const ticket = await reportProblem(booking);

  expect(ticket.booking.isPayoutFrozen).toBe(false);
  expect((await listTicketMessages(ticket))[1].body).toContain('had already started');
});

test('links the ticket from the booking for the tenant only', async () => {
  const ticket = await reportProblem(booking);

  const { body: ownerView } = await booking.owner.get(`/bookings/${booking.id}`);

  expect((await reloadBooking(booking)).problemTicketId).toBe(ticket.id);
  expect(ownerView.problemTicketId).toBeNull();
});

test('stores concurrent attempts as one report', async () => {
  const [ticket] = await Promise.all([reportProblem(booking), reportProblem(booking)]);

  expect(await listTicketMessages(ticket)).toMatchObject([
    { sender: 'user' },
    { sender: 'system' },
  ]);
});

test('refuses a report from the owner', async () => {
  const response = await requestProblemReport(booking.owner, booking);

  expect(response.status).toBe(403);
});

test('refuses a report on an unpaid booking', async () => {
  const unpaidBooking = await createPendingBooking(listing, { startDate: '2027-04-01' });

  const response = await requestProblemReport(unpaidBooking.tenant, unpaidBooking);

  expect(response.body.code).toBe('not_reportable');
});

test('refuses to resolve the ticket while its payout is frozen', async () => {
  const ticket = await reportProblem(booking);

  const response = await resolveTicket(ticket);

  expect(response.status).toBe(409);
  expect(response.body.code).toBe('payout_frozen');
});

test('pays the owner after a release', async () => {
  await reportProblem(booking);
  await completeBooking(booking);

  await releasePayout(booking);
  await runJobs();

  expect(await getReceivedKobo(accountNumber)).toBe(60_000_00);
});

test.each([
  { refundKobo: 63_000_00, expectedPayoutKobo: 0 },
  { refundKobo: 21_000_00, expectedPayoutKobo: 40_000_00 },
  { refundKobo: 0, expectedPayoutKobo: 60_000_00 },
])(
  'pays the owner $expectedPayoutKobo kobo after a refund of $refundKobo',
  async ({ refundKobo, expectedPayoutKobo }) => {
    await reportProblem(booking);
    await completeBooking(booking);

    await refundBooking(booking, refundKobo);
    await runJobs();

    expect(await getRefundedKobo(booking.payment)).toBe(refundKobo);
    expect(await getReceivedKobo(accountNumber)).toBe(expectedPayoutKobo);
  }
);

test('adds a message about the refund to the ticket', async () => {
  const ticket = await reportProblem(booking);

  await refundBooking(booking, 21_000_00);

  expect((await reloadTicket(ticket)).lastMessage.body).toContain('refunding ₦21,000');
});

test('refunds once for concurrent requests', async () => {
  await Promise.all([refundBooking(booking, 21_000_00), refundBooking(booking, 21_000_00)]);
  await runJobs();

  expect(await getRefundedKobo(booking.payment)).toBe(21_000_00);
});

test.each([63_000_01, -1, 1.5, 'all'])('refuses a refund of %s kobo', async (refundKobo) => {
  const response = await refundBooking(booking, refundKobo);

  expect(response.status).toBe(400);
  expect(response.body.fieldErrors).toHaveProperty('refundKobo');
});

test("refuses a refund of an admin's own booking", async () => {
  const stay = { startDate: '2027-04-01' };
  const ownBooking = await createConfirmedBooking(listing, stay, await getAdmin());

  const response = await refundBooking(ownBooking, 63_000_00);

  expect(response.body.code).toBe('own_booking');
});

test("refuses a release of an admin's own payout", async () => {
  await reportProblem(booking);
  await addUserRole(testServer.context.database, listing.owner.id, 'admin');

  const response = await listing.owner.post(`/admin/bookings/${booking.id}/release`);

  expect(response.body.code).toBe('own_booking');
});

test('refuses a cancellation with no refund while the problem is undecided', async () => {
  await reportProblem(booking);
  await setClock('2027-03-01T08:00:00Z');

  const response = await requestCancellation(booking.tenant, booking);

  expect(response).toMatchObject({ status: 409, body: { code: 'problem_reported' } });
});

test('keeps the remaining share frozen after a cancellation with a half refund', async () => {
  const moderateListing = await createVerifiedListing({ cancellationPolicy: 'moderate' });
  const moderateBooking = await createConfirmedBooking(moderateListing);
  await reportProblem(moderateBooking);

  const response = await requestCancellation(moderateBooking.tenant, moderateBooking);

  expect(response.body).toMatchObject({ status: 'cancelled', isPayoutFrozen: true });
});

test('freezes the payout again for a report after the resolution', async () => {
  const ticket = await reportProblem(booking);
  await releasePayout(booking);
  await resolveTicket(ticket);

  const reopenedTicket = await reportProblem(booking, { body: 'Now there is no water.' });

  expect(reopenedTicket).toMatchObject({
    id: ticket.id,
    status: 'open',
    booking: { isPayoutFrozen: true },
  });
});

test('leaves the ticket open when a report races its resolution', { repeats: 3 }, async () => {
  const ticket = await reportProblem(booking);
  await releasePayout(booking);

  await Promise.all([reportProblem(booking, { body: 'Locked again.' }), resolveTicket(ticket)]);

  expect(await reloadTicket(ticket)).toMatchObject({
    status: 'open',
    booking: { isPayoutFrozen: true },
  });
});

test.each([
  ['scheduled', reloadBooking],
  ['frozen', reportProblem],
  ['paid', completeBooking],
])("shows admins that the owner's share is %s", async (expectedStatus, advanceBooking) => {
  await advanceBooking(booking);

  const adminBooking = await getAsAdmin(`/bookings/${booking.id}`);

  expect(adminBooking.shareStatus).toBe(expectedStatus);
});
