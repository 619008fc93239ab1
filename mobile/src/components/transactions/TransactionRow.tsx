import { useNavigation } from '@react-navigation/native';
import { formatLagosTime } from '@zaure/domain/calendarDates';
import { formatCount } from '@zaure/domain/text';
import {
  formatSignedNaira,
  type TransactionEntry,
  type TransactionKind,
} from '@zaure/domain/transactions';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { AppText } from '../common/AppText';
import { IconCircle, type IconCircleProps } from '../common/IconCircle';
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

  // The lines are separate rows, so a large amount takes width from the title only.
  return (
    <Pressable
      role="button"
      onPress={openEntry}
      className="flex-row items-center gap-3 py-3 active:opacity-60">
      <IconCircle icon={icon} tone={entry.status === 'failed' ? 'neutral' : tone} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-3">
          <AppText weight="bold" numberOfLines={1} className="flex-1">
            {bookingCount > 1 ? formatCount(bookingCount, 'booking') : entry.listingTitle}
          </AppText>
          <AppText weight="bold" color={getAmountColor(entry)}>
            {formatSignedNaira(entry.amountKobo)}
          </AppText>
        </View>
        <View className="flex-row items-center gap-2">
          <AppText variant="small" color="textMuted" className="flex-1">
            {label} · {formatLagosTime(entry.occurredAt, 'D MMM')}
          </AppText>
          <TransactionStatusBadge entry={entry} />
        </View>
      </View>
    </Pressable>
  );
}
