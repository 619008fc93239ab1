import {
  MAX_CANCELLATION_NOTE_LENGTH,
  type Booking,
  type BookingRole,
} from '@zaure/domain/bookings';
import { calculateCancellation, getRefundDeadline } from '@zaure/domain/cancellation';
import { formatNaira } from '@zaure/domain/money';
import { getFirstName } from '@zaure/domain/text';
import { useState, type ReactElement } from 'react';
import { useCancelBookingMutation } from '../../api/bookings';
import { useMutationSheet } from '../../hooks/useMutationSheet';
import { useOtherParticipant } from '../../hooks/useOtherParticipant';
import { getCurrentTime } from '../../lib/clock';
import { playSuccessHaptic } from '../../lib/haptics';
import { formatDateTime } from '../../lib/timeFormat';
import { Card } from '../common/Card';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { Divider } from '../common/Divider';
import { MenuRow } from '../common/Menu';
import { Notice } from '../common/Notice';
import { TextField } from '../common/TextField';
import { ValueRow } from '../common/ValueRow';

function getConsequence(booking: Booking, viewerRole: BookingRole, refundKobo: number): string {
  if (!booking.paidAt) {
    return 'The dates become free for others. Any money you already sent is refunded in full.';
  }
  if (viewerRole === 'owner') {
    return `${getFirstName(booking.tenant.displayName)} gets a full refund, and you are not paid for this stay.`;
  }
  if (refundKobo === booking.totalKobo) {
    return 'The refund goes back to the card or account you paid from. This cannot be undone.';
  }
  if (refundKobo > 0) {
    return 'Moderate cancellation refunds 50%, to the card or account you paid from. This cannot be undone.';
  }
  const deadline = getRefundDeadline(booking.cancellationPolicy, booking.startDate);
  return `The time for a refund ended on ${formatDateTime(deadline)}. This cannot be undone.`;
}

interface CancellationRowProps {
  booking: Booking;
  viewerRole: BookingRole;
}

/** The "Cancel booking" menu row with its sheet, which shows the exact refund first. */
export function CancellationRow({ booking, viewerRole }: CancellationRowProps): ReactElement {
  const cancelMutation = useCancelBookingMutation(booking.id);
  const otherParty = useOtherParticipant(booking);
  const sheet = useMutationSheet(cancelMutation);
  const [reason, setReason] = useState('');
  // quoteTime is fixed while the sheet is open, so a deadline that passes causes refund_changed.
  const [quoteTime, setQuoteTime] = useState(getCurrentTime);
  const { refundKobo } = calculateCancellation(booking, viewerRole, quoteTime);

  function openSheet(): void {
    setQuoteTime(getCurrentTime());
    sheet.open();
  }

  function cancelBooking(): void {
    cancelMutation.mutate(
      { reason: reason.trim() || undefined, expectedRefundKobo: refundKobo },
      {
        onSuccess: playSuccessHaptic,
        onError: () => setQuoteTime(getCurrentTime()),
      }
    );
  }

  return (
    <>
      <MenuRow
        isDestructive
        icon="close-circle-outline"
        title="Cancel booking"
        onPress={openSheet}
      />
      <ConfirmationSheet
        {...sheet.props}
        title="Cancel this booking?"
        message={getConsequence(booking, viewerRole, refundKobo)}
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep booking"
        onConfirm={cancelBooking}>
        {booking.isPayoutFrozen && refundKobo < booking.totalKobo && (
          <Notice
            tone="warning"
            message="We are still looking into your report. If you cancel now, we cannot refund you any more than this."
          />
        )}
        {booking.paidAt && (
          <>
            <Card className="gap-2 p-4">
              <ValueRow label="Paid" value={formatNaira(booking.totalKobo)} />
              {refundKobo < booking.totalKobo && (
                <ValueRow
                  label="Not refunded"
                  value={formatNaira(booking.totalKobo - refundKobo)}
                />
              )}
              <Divider />
              <ValueRow isTotal label="Refund" value={formatNaira(refundKobo)} />
            </Card>
            <TextField
              label={`Tell ${getFirstName(otherParty.displayName)} why (optional)`}
              returnKeyType="done"
              value={reason}
              maxLength={MAX_CANCELLATION_NOTE_LENGTH}
              onChangeText={setReason}
            />
          </>
        )}
      </ConfirmationSheet>
    </>
  );
}
