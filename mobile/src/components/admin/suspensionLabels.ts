import type { SuspensionReason } from '@zaure/domain/admin';

export const SUSPENSION_REASON_LABELS: Record<SuspensionReason, string> = {
  fraud: 'Fraud or a fake listing',
  extra_fees: 'Asking for extra fees',
  abuse: 'Abuse or harassment',
  compromised: 'Account was hacked',
  other: 'Another breach of the terms',
};
