import { useNavigation } from '@react-navigation/native';
import type { FailedTransfer, TransferKind } from '@zaure/domain/admin';
import { formatNaira } from '@zaure/domain/money';
import { formatBankAccount } from '@zaure/domain/payouts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRetryTransferMutation } from '../../api/adminPayments';
import { showErrorToast, showToast } from '../../lib/toasts';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SubmitButton } from '../common/SubmitButton';
import { WaitingTimeBadge } from '../common/WaitingTimeBadge';

interface FailedTransferCardProps {
  kind: TransferKind;
  transfer: FailedTransfer;
}

export function FailedTransferCard({ kind, transfer }: FailedTransferCardProps): ReactElement {
  const navigation = useNavigation();
  const retryMutation = useRetryTransferMutation(kind, transfer.id);
  const { recipient, booking, destination } = transfer;
  const subtitle = destination ? formatBankAccount(destination) : booking?.reference;

  function openRecord(): void {
    if (booking) navigation.navigate('AdminBooking', { bookingId: booking.id });
    else navigation.navigate('AdminAccount', { userId: recipient.id });
  }

  function retryTransfer(): void {
    retryMutation.mutate(undefined, {
      onSuccess: () => showToast('success', 'Sent again. It returns to this list if it fails.'),
      onError: showErrorToast,
    });
  }

  return (
    <Card className="gap-3 p-4">
      <ListRow
        title={recipient.displayName}
        subtitle={subtitle}
        leading={<Avatar user={recipient} />}
        onPress={openRecord}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="heading" color="brand">
          {formatNaira(transfer.amountKobo)}
        </AppText>
        <WaitingTimeBadge queuedAt={transfer.dueAt} />
      </View>
      <SubmitButton
        isCompact
        variant="tint"
        icon="refresh"
        label={`Retry ${kind}`}
        offlineAction="retry it"
        isLoading={retryMutation.isPending}
        onPress={retryTransfer}
      />
    </Card>
  );
}
