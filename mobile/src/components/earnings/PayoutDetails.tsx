import { useNavigation } from '@react-navigation/native';
import { formatNaira } from '@zaure/domain/money';
import type { Payout } from '@zaure/domain/payouts';
import { formatCount } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { invalidatePayouts, useRetryPayoutMutation } from '../../api/payouts';
import { playSuccessHaptic } from '../../lib/haptics';
import { formatDateTime } from '../../lib/timeFormat';
import { showErrorToast } from '../../lib/toasts';
import { BookingStatusBadge } from '../bookings/BookingStatusBadge';
import { Menu, MenuRow } from '../common/Menu';
import { Notice } from '../common/Notice';
import { ScrollBody } from '../common/ScrollBody';
import { Section } from '../common/Section';
import { SubmitButton } from '../common/SubmitButton';
import { BookingSummaryRow } from '../ownerBookings/BookingSummaryRow';
import { AmountHeadline } from '../transactions/AmountHeadline';
import { AmountWithStatus } from '../transactions/AmountWithStatus';
import { PayoutStatusBadge } from '../transactions/StatusBadges';
import { BankAccountCard } from './BankAccountCard';
import { PayoutAccountCard } from './PayoutAccountCard';

function formatPayoutTime({ status, paidAt, dueAt, isTransferInProgress }: Payout): string {
  if (paidAt) return `Sent ${formatDateTime(paidAt)}`;
  if (isTransferInProgress) return 'We are sending it to your bank';
  return `${status === 'failed' ? 'Was due' : 'Due'} ${formatDateTime(dueAt)}`;
}

export function PayoutDetails({ payout }: { payout: Payout }): ReactElement {
  const navigation = useNavigation();
  const retryMutation = useRetryPayoutMutation(payout.id);
  const hasFailed = payout.status === 'failed';
  // The next transfer of any other payout goes to the owner's current account.
  const isDestinationFinal = payout.status === 'paid' || payout.isTransferInProgress;

  function retryPayout(): void {
    retryMutation.mutate(undefined, { onSuccess: playSuccessHaptic, onError: showErrorToast });
  }

  const retryButton = (
    <SubmitButton
      label="Send again"
      offlineAction="send it again"
      isLoading={retryMutation.isPending}
      onPress={retryPayout}
    />
  );

  return (
    <ScrollBody onRefresh={invalidatePayouts} footer={hasFailed && retryButton}>
      <AmountHeadline amountKobo={payout.amountKobo} caption={formatPayoutTime(payout)}>
        <PayoutStatusBadge payout={payout} />
      </AmountHeadline>
      {hasFailed && (
        <Notice
          tone="danger"
          message="The bank did not accept this transfer. Your money is safe. Check your account, then send it again."
        />
      )}
      {isDestinationFinal && payout.destination ? (
        <BankAccountCard account={payout.destination} />
      ) : (
        <PayoutAccountCard />
      )}
      <Section title={formatCount(payout.bookings.length, 'booking')}>
        {payout.bookings.map((booking) => (
          <BookingSummaryRow
            key={booking.id}
            booking={booking}
            listingTitle={booking.listingTitle}
            isAvatarShown={false}
            trailing={
              <AmountWithStatus
                amountText={formatNaira(booking.ownerAmountKobo)}
                badge={<BookingStatusBadge booking={booking} />}
              />
            }
            onOpenBooking={(bookingId) => navigation.navigate('Booking', { bookingId })}
          />
        ))}
      </Section>
      <Menu>
        <MenuRow
          icon="help-buoy-outline"
          title="Ask about this payout"
          onPress={() => navigation.navigate('TicketForm', { bookingId: payout.bookings[0]?.id })}
        />
      </Menu>
    </ScrollBody>
  );
}
