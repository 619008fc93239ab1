import { expect, test, vi } from 'vitest';
import { signUpOwner } from '../../support/accounts';
import { listEmails, runJobs } from '../../support/control';
import { requestPayoutAccount } from '../../support/payouts';
import { testServer } from '../support/testServer';

test('resolves the name of an account number typed with spaces', async () => {
  const owner = await signUpOwner();

  const response = await owner.post('/payout-account/resolve', {
    bankCode: '058',
    accountNumber: ' 012 345 4821',
  });

  expect(response.body).toEqual({ accountName: 'Tunde Bakare' });
});

test('refuses the 31st account lookup in an hour', async () => {
  const owner = await signUpOwner();
  const input = { bankCode: '058', accountNumber: '0123454821' };
  await Promise.all(Array.from({ length: 30 }, () => owner.post('/payout-account/resolve', input)));

  const response = await owner.post('/payout-account/resolve', input);

  expect(response.status).toBe(429);
});

test('shows a saved account without its full number', async () => {
  const owner = await signUpOwner();
  await requestPayoutAccount(owner, { accountName: 'A name that the client chose' });

  const response = await owner.get('/payout-account');

  expect(response.body.account).toEqual({
    bankName: 'GTBank',
    accountNumberSuffix: '4821',
    accountName: 'Tunde Bakare',
    payoutsResumeAt: null,
  });
});

test.each([
  [{ password: 'wrong password' }, { password: 'That password is not right.' }],
  [{ bankCode: '000' }, { bankCode: 'Choose your bank from the list.' }],
  [{ accountNumber: '12345' }, { accountNumber: 'Enter the 10 digits of the account number.' }],
  [{ accountNumber: '0123454820' }, { accountNumber: 'GTBank has no account with that number.' }],
])('saves no account for %o', async (overrides, expectedFieldErrors) => {
  const owner = await signUpOwner();

  const response = await requestPayoutAccount(owner, overrides);

  expect(response.body.fieldErrors).toEqual(expectedFieldErrors);
  expect((await owner.get('/payout-account')).body).toEqual({ account: null });
});

test.each([
  ['another account', '0987654321', '2027-02-03T08:00:00.000Z'],
  ['the same account', '0123454821', null],
])('saving %s (%s) delays payouts until %s', async (_name, accountNumber, expectedResumeTime) => {
  const owner = await signUpOwner();
  await requestPayoutAccount(owner, { accountNumber: '0123454821' });

  const response = await requestPayoutAccount(owner, { accountNumber });

  expect(response.body.account.payoutsResumeAt).toBe(expectedResumeTime);
});

test('notifies the owner of a changed account', async () => {
  const owner = await signUpOwner();
  await requestPayoutAccount(owner);

  await requestPayoutAccount(owner, { bankCode: '057', accountNumber: '0987654321' });

  const { body: notifications } = await owner.get('/notifications');
  expect(notifications.items[0].payload.body).toBe(
    'Payouts go to the Zenith Bank account ending 4321 after a 48-hour pause. If this was not you, contact support now.'
  );
});

test('emails the owner about a changed account', async () => {
  const owner = await signUpOwner();
  await requestPayoutAccount(owner);

  await requestPayoutAccount(owner, { accountNumber: '0987654321' });
  await runJobs();

  expect(await listEmails(owner.email)).toMatchObject([
    { subject: 'Your Zaure bank account was changed' },
  ]);
});

test('responds with 503 when the provider does not return its banks', async () => {
  const owner = await signUpOwner();
  vi.spyOn(testServer.fakes.payoutProvider, 'listBanks').mockRejectedValueOnce(
    new Error('Timeout')
  );

  const response = await owner.get('/banks');

  expect([response.status, response.body.code]).toEqual([503, 'payouts_unavailable']);
});
