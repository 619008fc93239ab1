import { canRefundBooking, type AdminBooking } from '@zaure/domain/admin';
import { formatNaira } from '@zaure/domain/money';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReleasePayoutMutation } from '../../api/adminPayments';
import { useMutationSheet } from '../../hooks/useMutationSheet';
import { getCurrentTime } from '../../lib/clock';
import { showToast } from '../../lib/toasts';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { PillButton } from '../common/PillButton';
import { SupportRefundSheet } from './SupportRefundSheet';

/** Release and refund, each while the booking allows it. */
export function DisputeActions({ booking }: { booking: AdminBooking }): ReactElement | null {
  const releaseMutation = useReleasePayoutMutation(booking.id);
  const releaseSheet = useMutationSheet(releaseMutation);
  const [isRefundOpen, setIsRefundOpen] = useState(false);
  const canRefund = canRefundBooking(booking, getCurrentTime());

  function releasePayout(): void {
    releaseMutation.mutate(undefined, {
      onSuccess: () => {
        releaseSheet.close();
        showToast('success', 'The payout is released.');
      },
    });
  }

  if (!canRefund && !booking.isPayoutFrozen) return null;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {canRefund && (
          <PillButton
            isCompact
            variant="danger"
            label={booking.isPayoutFrozen ? 'Refund' : 'Cancel and refund'}
            onPress={() => setIsRefundOpen(true)}
            className="grow"
          />
        )}
        {booking.isPayoutFrozen && (
          <PillButton
            isCompact
            variant="tint"
            label="Release payout"
            onPress={releaseSheet.open}
            className="grow"
          />
        )}
      </View>
      <SupportRefundSheet
        booking={booking}
        isOpen={isRefundOpen}
        onClose={() => setIsRefundOpen(false)}
      />
      <ConfirmationSheet
        {...releaseSheet.props}
        title="Release the payout?"
        message={`${booking.owner.displayName} is paid as scheduled, or straight away if that time has passed. Once the transfer starts, the tenant cannot be refunded in the app.`}
        variant="primary"
        confirmLabel={`Release ${formatNaira(booking.ownerAmountKobo)}`}
        onConfirm={releasePayout}
      />
    </>
  );
}
