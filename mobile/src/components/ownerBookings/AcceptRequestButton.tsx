import type { Booking } from '@zaure/domain/bookings';
import { formatDateRange } from '@zaure/domain/calendarDates';
import { formatNaira } from '@zaure/domain/money';
import { calculatePayoutDueTime } from '@zaure/domain/payouts';
import { getFirstName } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { useAcceptBookingMutation } from '../../api/bookings';
import { useMutationSheet } from '../../hooks/useMutationSheet';
import { getCurrentTime } from '../../lib/clock';
import { formatDateTime } from '../../lib/timeFormat';
import { showToast } from '../../lib/toasts';
import { Card } from '../common/Card';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { Divider } from '../common/Divider';
import { PillButton } from '../common/PillButton';
import { ValueRow } from '../common/ValueRow';

export interface RequestButtonProps {
  booking: Booking;
  isDisabled: boolean;
}

export function AcceptRequestButton({ booking, isDisabled }: RequestButtonProps): ReactElement {
  const acceptMutation = useAcceptBookingMutation(booking.id);
  const sheet = useMutationSheet(acceptMutation);
  const firstName = getFirstName(booking.tenant.displayName);
  const payoutDueTime = calculatePayoutDueTime(booking.startDate, getCurrentTime());

  function handleSuccess(): void {
    showToast('success', `Booking confirmed. ${firstName} has been told.`);
    sheet.close();
  }

  return (
    <>
      <PillButton
        isCompact
        label="Accept"
        className="flex-1"
        isDisabled={isDisabled}
        onPress={sheet.open}
      />
      <ConfirmationSheet
        {...sheet.props}
        variant="primary"
        title={`Accept ${firstName}’s request?`}
        message={`This confirms the booking and gives ${firstName} the full address.`}
        confirmLabel="Accept request"
        onConfirm={() => acceptMutation.mutate(undefined, { onSuccess: handleSuccess })}>
        <Card className="gap-2 p-4">
          <ValueRow label="Dates" value={formatDateRange(booking)} />
          <ValueRow label="Payout" value={formatDateTime(payoutDueTime)} />
          <Divider />
          <ValueRow isTotal label="You get" value={formatNaira(booking.ownerAmountKobo)} />
        </Card>
      </ConfirmationSheet>
    </>
  );
}
