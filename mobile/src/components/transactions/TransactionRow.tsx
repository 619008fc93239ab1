import { useNavigation } from '@react-navigation/native';
import { formatLagosTime } from '@zaure/domain/calendarDates';
import { formatCount } from '@zaure/domain/text';
import {
  formatSignedNaira,
  type TransactionEntry,
  type TransactionKind,
} from '@zaure/domain/transactions';
import type { ReactElement } from 'react';
import type { ColorName } from '../../theme/colors';
import { IconCircle, type IconCircleProps } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { AmountWithStatus } from './AmountWithStatus';
import { TransactionStatusBadge } from './StatusBadges';

const KIND_DISPLAY: Record<TransactionKind, IconCircleProps & { label: string }> = {
  payment: { label: 'Payment', icon: 'arrow-up', tone: 'brand' },
  refund: { label: 'Refund', icon: 'arrow-undo-outline', tone: 'success' },
  payout: { label: 'Payout', icon: 'arrow-down', tone: 'success' },
};

function getAmountColor({ status, amountKobo }: TransactionEntry): ColorName {
  if (status === 'failed') return 'textMuted';
  return amountKobo > 0 ? 'success' : 'text';
}

export function TransactionRow({ entry }: { entry: TransactionEntry }): ReactElement {
  const navigation = useNavigation();
  const { label, icon, tone } = KIND_DISPLAY[entry.kind];
  const { bookingId, bookingCount } = entry;

  function openEntry(): void {
    if (entry.kind === 'payout') navigation.navigate('Payout', { payoutId: entry.id });
    else if (entry.hasReceipt) navigation.navigate('Receipt', { bookingId });
    else navigation.navigate('Booking', { bookingId });
  }

  return (
    <ListRow
      title={bookingCount > 1 ? formatCount(bookingCount, 'booking') : entry.listingTitle}
      maxTitleLines={2}
      subtitle={`${label} · ${formatLagosTime(entry.occurredAt, 'D MMM')}`}
      leading={<IconCircle icon={icon} tone={entry.status === 'failed' ? 'neutral' : tone} />}
      trailing={
        <AmountWithStatus
          amountText={formatSignedNaira(entry.amountKobo)}
          color={getAmountColor(entry)}
          badge={<TransactionStatusBadge entry={entry} />}
        />
      }
      className="py-3"
      onPress={openEntry}
    />
  );
}
