import { getUser } from '@zaure/server/modules/accounts/users.repository';
import { createErasureStatements } from '@zaure/server/modules/privacy/erasureStatements';
import { createExportQueries } from '@zaure/server/modules/privacy/exportQueries';
import { beforeAll, expect, test } from 'vitest';
import { createApartmentListing } from '../../support/bookings';
import { runJobs } from '../../support/control';
import { createVerifiedListing } from '../../support/listings';
import { eraseUser } from '../../support/privacy';
import { listStoredFiles } from '../support/images';
import { testServer } from '../support/testServer';
import { createFullAccount, PERSONAL_DATA_PATTERN } from './fullAccount';
import { listTableNames, listTablesMatching } from './tables';

let user;
let otherOwnersFiles;
let stateBeforeErasure;

beforeAll(async () => {
  const otherListing = await createVerifiedListing();
  const otherApartment = await createApartmentListing();
  otherOwnersFiles = await listStoredFiles();
  user = await createFullAccount(otherListing, otherApartment);
  stateBeforeErasure = {
    tableNames: await listTablesMatching(PERSONAL_DATA_PATTERN),
    files: await listStoredFiles(),
    dataExport: (await user.get('/me/data-export')).body,
  };

  await eraseUser(user);
  await runJobs();
});

async function listTablesMissingFrom(entriesByTable: object) {
  const toCamelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());
  return (await listTableNames()).filter((name) => !(toCamelCase(name) in entriesByTable));
}

test('erasure has an entry for every table', async () => {
  const row = await getUser(testServer.context.database, user.id);

  expect(await listTablesMissingFrom(createErasureStatements(row, new Date()))).toEqual([]);
});

test('the export has an entry for every table', async () => {
  expect(await listTablesMissingFrom(createExportQueries(user.id))).toEqual([]);
});

test('the table search finds the personal data before erasure', () => {
  expect(stateBeforeErasure.tableNames).toEqual([
    'bookings',
    'calendar_feeds',
    'listing_approvals',
    'listings',
    'messages',
    'notifications',
    'outgoing_emails',
    'payout_accounts',
    'payouts',
    'push_tokens',
    'rate_limits',
    'rental_requests',
    'rental_responses',
    'reports',
    'reviews',
    'saved_searches',
    'streets',
    'ticket_messages',
    'tickets',
    'users',
  ]);
});

test('no table has the personal data after erasure', async () => {
  expect(await listTablesMatching(PERSONAL_DATA_PATTERN)).toEqual([]);
});

test('only shared records refer to the user after erasure', async () => {
  expect(await listTablesMatching(user.id)).toEqual([
    'audit_entries',
    'bookings',
    'conversations',
    'inspections',
    'listings',
    'messages',
    'payouts',
    'reports',
    'reviews',
    'ticket_messages',
    'tickets',
    'users',
  ]);
});

test('photo storage has none of the user’s files after erasure', async () => {
  // Three variants of four listing photos, and the avatar.
  expect(stateBeforeErasure.files).toHaveLength(otherOwnersFiles.length + 13);
  expect(await listStoredFiles()).toEqual(otherOwnersFiles);
});

test('the export has the records of every feature', () => {
  expect(stateBeforeErasure.dataExport).toMatchObject({
    account: { displayName: 'Kosisochi Quartey', phone: '+2348037771234' },
    listings: [{ title: 'Xylo Court' }, { title: 'Xylo draft' }],
    photos: { length: 4 },
    calendarFeeds: [{ name: 'Xylo calendar' }],
    bookings: { length: 5 },
    payments: { length: 3 },
    refunds: [{ amountKobo: 63_000_00 }],
    payouts: [{ amountKobo: 60_000_00, status: 'paid' }, { status: 'scheduled' }],
    payoutAccounts: [{ accountNumber: '0123454821' }],
    reviews: [{ text: 'Xylo review' }],
    messages: expect.arrayContaining([expect.objectContaining({ body: 'Xylo question' })]),
    inspections: { length: 1 },
    rentalRequests: [{ note: 'Xylo' }],
    rentalResponses: [{ message: 'Xylo is free' }],
    wishlistItems: { length: 1 },
    savedSearches: [{ filters: { query: 'Xylo Road, Yaba' } }],
    tickets: [{ subject: 'Xylo subject' }, { problemKind: 'no_access' }],
    reports: [{ note: 'Xylo report' }],
    userBlocks: { length: 1 },
  });
});

test('the export has no credential', () => {
  expect(JSON.stringify(stateBeforeErasure.dataExport)).not.toMatch(/argon2|hash|token/i);
});
