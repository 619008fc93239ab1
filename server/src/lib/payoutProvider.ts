import type { Bank, BankAccountInput } from '@zaure/domain/payouts';
import type { ProviderStatus } from './paymentProvider';

export interface BankAccount extends BankAccountInput {
  bankName: string;
  accountName: string;
}

export interface TransferRequest {
  /** Chosen by the server, and unique to one attempt. */
  ref: string;
  amountKobo: number;
  destination: BankAccount;
}

/** A call rejects when its outcome is unknown. docs/payment-providers.md has the full contract. */
export interface PayoutProvider {
  listBanks(): Promise<Bank[]>;
  /** Returns undefined when the bank has no such account. */
  resolveAccountName(account: BankAccountInput): Promise<string | undefined>;
  /** Idempotent on request.ref. The status failed is final: that ref never moves money. */
  createTransfer(request: TransferRequest): Promise<ProviderStatus>;
  /** Returns undefined when no transfer has that ref. */
  getTransferStatus(ref: string): Promise<ProviderStatus | undefined>;
}
