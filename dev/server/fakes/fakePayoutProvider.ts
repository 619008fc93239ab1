import type { ProviderStatus } from '@zaure/server/lib/paymentProvider';
import type { PayoutProvider } from '@zaure/server/lib/payoutProvider';
import { ACCOUNT_NAMES, BANKS } from './fakeBanks';
import { toProviderStatus, type FakeOutcome } from './fakeOutcomes';
import type { ProviderDatabase } from './providerDatabase';

/** Applies to later transfers to the account, and to those that are pending. */
export async function setTransferOutcome(
  database: ProviderDatabase,
  accountNumber: string,
  transferOutcome: FakeOutcome
): Promise<void> {
  await database
    .insertInto('bankAccounts')
    .values({ accountNumber, transferOutcome })
    .onConflict((conflict) => conflict.column('accountNumber').doUpdateSet({ transferOutcome }))
    .execute();
  await database
    .updateTable('transfers')
    .set({ status: toTransferStatus(transferOutcome) })
    .where('accountNumber', '=', accountNumber)
    .where('status', '=', 'pending')
    .execute();
}

export async function getReceivedKobo(
  database: ProviderDatabase,
  accountNumber: string
): Promise<number> {
  const transfers = await database
    .selectFrom('transfers')
    .select('amountKobo')
    .where('accountNumber', '=', accountNumber)
    .where('status', '=', 'succeeded')
    .execute();
  return transfers.reduce((totalKobo, transfer) => totalKobo + transfer.amountKobo, 0);
}

/** With the outcome `timeout` the money moves, as when only the response is lost. */
function toTransferStatus(outcome: FakeOutcome): ProviderStatus {
  return outcome === 'timeout' ? 'succeeded' : outcome;
}

export function createFakePayoutProvider(database: ProviderDatabase): PayoutProvider {
  return {
    listBanks: async () => BANKS,

    resolveAccountName: async ({ accountNumber }) => ACCOUNT_NAMES[accountNumber.slice(-1)],

    async createTransfer({ ref, amountKobo, destination: { accountNumber } }) {
      const account = await database
        .selectFrom('bankAccounts')
        .select('transferOutcome')
        .where('accountNumber', '=', accountNumber)
        .executeTakeFirst();
      const outcome = account?.transferOutcome ?? 'succeeded';

      // The update changes nothing, and makes a repeated ref return the existing row.
      const { status } = await database
        .insertInto('transfers')
        .values({ ref, accountNumber, amountKobo, status: toTransferStatus(outcome) })
        .onConflict((conflict) => conflict.column('ref').doUpdateSet({ ref }))
        .returning('status')
        .executeTakeFirstOrThrow();
      return toProviderStatus(outcome === 'timeout' ? outcome : status, ref);
    },

    async getTransferStatus(ref) {
      const transfer = await database
        .selectFrom('transfers')
        .select('status')
        .where('ref', '=', ref)
        .executeTakeFirst();
      return transfer?.status;
    },
  };
}
