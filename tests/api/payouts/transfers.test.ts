import { beforeEach, expect, test, vi } from 'vitest';
import { createConfirmedBooking } from '../../support/bookings';
import { listPushes, runJobs, runJobsAt, setClock } from '../../support/control';
import { createVerifiedListing } from '../../support/listings';
import {
  addPayoutAccount,
  getReceivedKobo,
  listPayouts,
  setTransferOutcome,
} from '../../support/payouts';
import { testServer } from '../support/testServer';

const DUE_TIME = '2027-03-02T13:00:00.000Z';

let owner;

beforeEach(async () => {
  ({ owner } = await createConfirmedBooking(await createVerifiedListing()));
});

/** Returns the number of the account to which the transfer was attempted. */
async function attemptTransfer(outcome) {
  const accountNumber = await addPayoutAccount(owner);
  await setTransferOutcome(accountNumber, outcome);
  await runJobsAt(DUE_TIME);
  return accountNumber;
}

async function requestRetry() {
  const [payout] = await listPayouts(owner);
  return owner.post(`/payouts/${payout.id}/retry`);
}

async function listPushTitles(kind) {
  const pushes = await listPushes(owner);
  return pushes.filter(({ data }) => data.kind === kind).map(({ title }) => title);
}

test.each([
  ['2027-03-02T12:59:59Z', 0],
  [DUE_TIME, 60_000_00],
])('by %s the owner has received %i kobo', async (now, expectedKobo) => {
  const accountNumber = await addPayoutAccount(owner);

  await runJobsAt(now);

  expect(await getReceivedKobo(accountNumber)).toBe(expectedKobo);
});

test.each([
  ['succeeded', { status: 'paid', paidAt: DUE_TIME, destination: { accountNumberSuffix: '4821' } }],
  ['failed', { status: 'failed', isTransferInProgress: false }],
  ['pending', { status: 'scheduled', isTransferInProgress: true }],
  ['timeout', { status: 'scheduled', isTransferInProgress: true }],
])('records the transfer outcome %s', async (outcome, expectedPayout) => {
  await attemptTransfer(outcome);

  expect(await listPayouts(owner)).toMatchObject([expectedPayout]);
});

test.each(['pending', 'timeout'])('pays once after the transfer outcome %s', async (outcome) => {
  const accountNumber = await attemptTransfer(outcome);

  await setTransferOutcome(accountNumber, 'succeeded');
  await runJobs();

  expect(await listPayouts(owner)).toMatchObject([{ status: 'paid' }]);
  expect(await getReceivedKobo(accountNumber)).toBe(60_000_00);
});

test('resumes a transfer that the provider never received', async () => {
  const createTransfer = vi.spyOn(testServer.fakes.payoutProvider, 'createTransfer');
  createTransfer.mockRejectedValue(new Error('Connection refused'));
  const accountNumber = await attemptTransfer('succeeded');
  createTransfer.mockRestore();

  await runJobs();

  expect(await getReceivedKobo(accountNumber)).toBe(60_000_00);
});

test('pays once when three workers run the task at the same time', async () => {
  const accountNumber = await addPayoutAccount(owner);
  await setClock(DUE_TIME);

  await Promise.all([runJobs(), runJobs(), runJobs()]);

  expect(await getReceivedKobo(accountNumber)).toBe(60_000_00);
  expect(await listPushTitles('payout_paid')).toEqual(['You were paid ₦60,000']);
});

test('notifies the owner that a transfer failed', async () => {
  await attemptTransfer('failed');

  expect(await listPushTitles('payout_failed')).toEqual(['Your ₦60,000 payout failed']);
});

test('pays a failed payout once after concurrent retries', async () => {
  const accountNumber = await attemptTransfer('failed');
  await setTransferOutcome(accountNumber, 'succeeded');

  await Promise.all([requestRetry(), requestRetry()]);
  await runJobs();

  expect(await getReceivedKobo(accountNumber)).toBe(60_000_00);
});

test('sends a retried payout to the current bank account', async () => {
  await attemptTransfer('failed');
  const newAccountNumber = await addPayoutAccount(owner);

  await requestRetry();
  await runJobsAt('2027-03-04T13:00:00Z');

  expect(await getReceivedKobo(newAccountNumber)).toBe(60_000_00);
});

test.each(['succeeded', 'timeout'])(
  'refuses a retry after the transfer outcome %s',
  async (outcome) => {
    await attemptTransfer(outcome);

    const response = await requestRetry();

    expect(response.body.code).toBe('payout_not_failed');
  }
);

test('prompts an owner with no bank account once', async () => {
  await runJobsAt(DUE_TIME);
  await runJobs();

  expect(await listPushTitles('payout_account_required')).toEqual(['₦60,000 is waiting for you']);
});

test('sends a waiting payout when the owner adds a bank account', async () => {
  await runJobsAt(DUE_TIME);

  const accountNumber = await addPayoutAccount(owner);
  await runJobs();

  expect(await getReceivedKobo(accountNumber)).toBe(60_000_00);
});

test.each([
  ['2027-03-04T11:59:59Z', 0],
  ['2027-03-04T12:00:00Z', 60_000_00],
])(
  'by %s an account changed on 2 March at 12:00 has received %i kobo',
  async (now, expectedKobo) => {
    await addPayoutAccount(owner);
    await setClock('2027-03-02T12:00:00Z');
    const newAccountNumber = await addPayoutAccount(owner);

    await runJobsAt(now);

    expect(await getReceivedKobo(newAccountNumber)).toBe(expectedKobo);
  }
);

test('reports the postponed due time after a change of bank account', async () => {
  await addPayoutAccount(owner);
  await setClock('2027-03-01T13:00:00.000Z');

  await addPayoutAccount(owner);

  expect(await listPayouts(owner)).toMatchObject([{ dueAt: '2027-03-03T13:00:00.000Z' }]);
});
