import { randomInt } from 'node:crypto';
import type { TestUser } from './accounts';
import { getSuccessBody } from './apiClient';
import { getControl, postControl } from './control';

/** By default, Tunde Bakare's GTBank account. */
export function requestPayoutAccount(owner: TestUser, overrides = {}) {
  const input = { bankCode: '058', accountNumber: '0123454821', password: owner.password };
  return owner.put('/payout-account', { ...input, ...overrides });
}

/** Saves a GTBank account of its own that ends in 4821, and returns the account number. */
export async function addPayoutAccount(owner: TestUser) {
  const accountNumber = `${randomInt(100_000, 1_000_000)}4821`;
  await getSuccessBody(requestPayoutAccount(owner, { accountNumber }));
  return accountNumber;
}

export async function listPayouts(owner: TestUser, query = {}) {
  const { items } = await getSuccessBody(owner.get('/payouts', query));
  return items;
}

export function setTransferOutcome(accountNumber: string, outcome) {
  return postControl(`/bank-accounts/${accountNumber}`, { outcome });
}

/** The money that the provider has paid into the account. */
export async function getReceivedKobo(accountNumber: string) {
  const { receivedKobo } = await getControl(`/bank-accounts/${accountNumber}`);
  return receivedKobo;
}
