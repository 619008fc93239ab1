import type { Payout } from '@zaure/domain/payouts';
import type { TransactionEntry, TransactionStatus } from '@zaure/domain/transactions';
import type { ReactElement } from 'react';
import { Badge, type BadgeProps } from '../common/Badge';

const IN_PROGRESS_BADGE: BadgeProps = { label: 'On its way', tone: 'brand' };

const STATUS_BADGES: Record<TransactionStatus, BadgeProps> = {
  pending: { label: 'Pending', tone: 'warning' },
  scheduled: { label: 'Scheduled', tone: 'warning' },
  succeeded: { label: 'Paid', tone: 'success' },
  paid: { label: 'Paid', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  refunded: { label: 'Refunded', tone: 'neutral' },
};

// Support retries a failed refund, so to the tenant it is only late.
const REFUND_BADGES: Record<TransactionStatus, BadgeProps> = {
  ...STATUS_BADGES,
  pending: IN_PROGRESS_BADGE,
  succeeded: { label: 'Sent', tone: 'success' },
  failed: { label: 'Delayed', tone: 'warning' },
};

export function TransactionStatusBadge({ entry }: { entry: TransactionEntry }): ReactElement {
  const badges = entry.kind === 'refund' ? REFUND_BADGES : STATUS_BADGES;
  return <Badge {...badges[entry.status]} />;
}

export function PayoutStatusBadge({ payout }: { payout: Payout }): ReactElement {
  const badge = payout.isTransferInProgress ? IN_PROGRESS_BADGE : STATUS_BADGES[payout.status];
  return <Badge {...badge} />;
}
