import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { getAdmin, signUpTenant } from '../../support/accounts';
import { getAsAdmin, postAsAdmin } from '../../support/admin';
import { getSuccessBody } from '../../support/apiClient';
import { createConfirmedBooking } from '../../support/bookings';
import { createVerifiedListing } from '../../support/listings';
import { addPayoutAccount } from '../../support/payouts';
import { createTicket } from '../../support/tickets';
import { testServer } from '../support/testServer';

let booking;

beforeAll(async () => {
  await signUpTenant({ displayName: 'Yétúndé Aládé', identifier: 'yetunde@example.com' });
  await signUpTenant({ displayName: 'Chidinma Okafor' });
  await signUpTenant({ displayName: 'Chidi Eze', identifier: '08035550199' });
  booking = await createConfirmedBooking(await createVerifiedListing());
  await testServer.context.database
    .updateTable('bookings')
    .set({ reference: 'ZR-7K4M2Q' })
    .execute();
});

function lookUpRecords(query: string) {
  return getSuccessBody(postAsAdmin('/lookup', { query }));
}

test.each([' Yetunde@Example.com ', 'yetunde alade', 'ALÁDÉ', 'Alade, Yetunde', 'yetun'])(
  'finds an account by the email or name "%s"',
  async (query) => {
    const { accounts } = await lookUpRecords(query);

    expect(accounts).toMatchObject([{ email: 'yetunde@example.com' }]);
  }
);

test.each(['0803 555 0199', '+234 (0) 803-555-0199', '2348035550199', '8035550199'])(
  'finds an account by the phone number "%s"',
  async (query) => {
    const { accounts } = await lookUpRecords(query);

    expect(accounts).toMatchObject([{ displayName: 'Chidi Eze' }]);
  }
);

test('lists the closest name first', async () => {
  const { accounts } = await lookUpRecords('Chidi');

  expect(accounts.map((account) => account.displayName)).toEqual(['Chidi Eze', 'Chidinma Okafor']);
});

test.each([
  'ZR-7K4M2Q',
  'zr7k4m2q',
  'ZR 7K4 M2Q',
  '7k4m2q',
  '#ZR–7K4M2Q',
  'Ref: ZR-7K4M2Q, thanks',
])('finds a booking by the reference "%s"', async (query) => {
  const result = await lookUpRecords(query);

  expect(result.booking.id).toBe(booking.id);
});

test.each(['nobody@example.com', 'ZR-222222', '%', "' OR 1=1 --", '\\'])(
  'finds nothing for "%s"',
  async (query) => {
    expect(await lookUpRecords(query)).toEqual({ accounts: [], booking: null });
  }
);

test('names the limit of an oversized query', async () => {
  const response = await postAsAdmin('/lookup', { query: 'a'.repeat(255) });

  expect(response.status).toBe(400);
  expect(response.body.message).toContain('254 characters');
});

test('responds with 404 for an unknown account', async () => {
  const admin = await getAdmin();

  const response = await admin.get(`/admin/users/${randomUUID()}`);

  expect(response.status).toBe(404);
});

test("masks an owner's bank account", async () => {
  await addPayoutAccount(booking.owner);

  const account = await getAsAdmin(`/users/${booking.owner.id}`);

  expect(account.payoutAccount).toEqual({
    bankName: 'GTBank',
    accountNumberSuffix: '4821',
    accountName: expect.any(String),
  });
});

test("lists the bookings of an owner's guests", async () => {
  const query = { role: 'owner', segment: 'confirmed' };

  const page = await getAsAdmin(`/users/${booking.owner.id}/bookings`, query);

  expect(page.items).toMatchObject([{ id: booking.id }]);
});

test("lists an account's listings", async () => {
  const page = await getAsAdmin(`/users/${booking.owner.id}/listings`);

  expect(page.items).toMatchObject([{ id: booking.listingId }]);
});

test("lists an account's tickets", async () => {
  const ticket = await createTicket();

  const page = await getAsAdmin(`/users/${ticket.user.id}/tickets`);

  expect(page.items).toMatchObject([{ id: ticket.id }]);
});
