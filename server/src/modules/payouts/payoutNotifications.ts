import { formatNaira } from '@zaure/domain/money';
import { ACCOUNT_CHANGE_DELAY_HOURS } from '@zaure/domain/payouts';
import type { ServerContext } from '../../lib/context';
import type { Transaction } from '../../lib/database';
import type { BankAccount } from '../../lib/payoutProvider';
import { notifyUser } from '../notifications/delivery.service';
import type { PayoutAccountRow } from './payoutAccounts.repository';
import { toMaskedBankAccount } from './payouts.mapper';
import type { PayoutRow } from './payouts.repository';

const ACCOUNT_TARGET = { path: 'owner/bank-account', mode: 'owner' } as const;

function describeAccount(account: BankAccount): string {
  const { bankName, accountNumberSuffix } = toMaskedBankAccount(account);
  return `${bankName} account ending ${accountNumberSuffix}`;
}

export function notifyTransferOutcome(
  context: ServerContext,
  transaction: Transaction,
  payout: PayoutRow,
  destination: BankAccount
): Promise<void> {
  const target = { path: `owner/payouts/${payout.id}`, mode: 'owner' } as const;
  const amountText = formatNaira(payout.amountKobo);
  if (payout.status === 'paid') {
    return notifyUser(context, transaction, payout.ownerId, 'payout_paid', {
      ...target,
      title: `You were paid ${amountText}`,
      body: `We sent it to your ${describeAccount(destination)}.`,
    });
  }
  return notifyUser(context, transaction, payout.ownerId, 'payout_failed', {
    ...target,
    title: `Your ${amountText} payout failed`,
    body: `It did not reach your ${describeAccount(destination)}. Check the account, then retry.`,
  });
}

export function notifyAccountRequired(
  context: ServerContext,
  transaction: Transaction,
  payout: PayoutRow
): Promise<void> {
  return notifyUser(context, transaction, payout.ownerId, 'payout_account_required', {
    ...ACCOUNT_TARGET,
    title: `${formatNaira(payout.amountKobo)} is waiting for you`,
    body: 'Add your bank account and we will send it.',
  });
}

export function notifyAccountSaved(
  context: ServerContext,
  transaction: Transaction,
  account: PayoutAccountRow,
  isReplacement: boolean
): Promise<void> {
  const delayText = isReplacement ? ` after a ${ACCOUNT_CHANGE_DELAY_HOURS}-hour pause` : '';
  return notifyUser(context, transaction, account.ownerId, 'payout_account_changed', {
    ...ACCOUNT_TARGET,
    title: isReplacement ? 'Your bank account was changed' : 'Your bank account was added',
    body: `Payouts go to the ${describeAccount(account)}${delayText}. If this was not you, contact support now.`,
  });
}
