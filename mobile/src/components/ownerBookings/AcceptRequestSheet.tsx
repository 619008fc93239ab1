import type { Booking } from '@zaure/domain/bookings';
import { formatDateRange } from '@zaure/domain/calendarDates';
import { formatNaira } from '@zaure/domain/money';
import { calculatePayoutDueTime } from '@zaure/domain/payouts';
import { getFirstName } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { useAcceptBookingMutation } from '../../api/bookings';
import { getCurrentTime } from '../../lib/clock';
import { formatDateTime } from '../../lib/timeFormat';
import { showToast } from '../../lib/toasts';
import { Card } from '../common/Card';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { Divider } from '../common/Divider';
import { ValueRow } from '../common/ValueRow';

export interface RequestSheetProps {
  booking: Booking;
  isOpen: boolean;
  onClose(): void;
}

export function AcceptRequestSheet({ booking, isOpen, onClose }: RequestSheetProps): ReactElement {
  const acceptMutation = useAcceptBookingMutation(booking.id);
  const firstName = getFirstName(booking.tenant.displayName);
  const payoutDueTime = calculatePayoutDueTime(booking.startDate, getCurrentTime());

  function handleSuccess(): void {
    showToast('success', `Booking confirmed. ${firstName} has been told.`);
    onClose();
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      variant="primary"
      title={`Accept ${firstName}’s request?`}
      message={`This confirms the booking and gives ${firstName} the full address.`}
      confirmLabel="Accept request"
      mutation={acceptMutation}
      onConfirm={() => acceptMutation.mutate(undefined, { onSuccess: handleSuccess })}>
      <Card className="gap-2 p-4">
        <ValueRow label="Dates" value={formatDateRange(booking)} />
        <ValueRow label="Payout" value={formatDateTime(payoutDueTime)} />
        <Divider />
        <ValueRow isTotal label="You get" value={formatNaira(booking.ownerAmountKobo)} />
      </Card>
    </ConfirmationSheet>
  );
}
