import { useNavigation } from '@react-navigation/native';
import type { PublicUser } from '@zaure/domain/accounts';
import type { AdminBooking, ShareStatus } from '@zaure/domain/admin';
import { formatNaira } from '@zaure/domain/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { BookingAmounts } from '../bookings/BookingAmounts';
import { formatStaySize } from '../bookings/bookingLabels';
import { BookingStatusBadge } from '../bookings/BookingStatusBadge';
import { BookingTimeline } from '../bookings/BookingTimeline';
import { StayCard } from '../bookings/StayCard';
import { listTimelineSteps } from '../bookings/timelineSteps';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Badge, type BadgeProps } from '../common/Badge';
import { CopyButton } from '../common/CopyButton';
import { IconCard } from '../common/IconCard';
import { ListRow } from '../common/ListRow';
import { Menu } from '../common/Menu';
import { TransferStartedNotice } from './TransferStartedNotice';

const SHARE_BADGES: Record<Exclude<ShareStatus, 'none'>, BadgeProps> = {
  frozen: { label: 'On hold', tone: 'danger', icon: 'pause' },
  scheduled: { label: 'Scheduled', tone: 'warning' },
  in_progress: { label: 'On its way', tone: 'brand' },
  paid: { label: 'Paid', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

function PartyRow({ user, roleLabel }: { user: PublicUser; roleLabel: string }): ReactElement {
  const navigation = useNavigation();

  return (
    <ListRow
      title={user.displayName}
      subtitle={roleLabel}
      leading={<Avatar user={user} />}
      onPress={() => navigation.navigate('AdminAccount', { userId: user.id })}
      className="py-3"
    />
  );
}

export function AdminBookingContent({ booking }: { booking: AdminBooking }): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime(60_000);
  const { shareStatus, problemTicketId, payment } = booking;

  return (
    <>
      <View className="-my-1 flex-row flex-wrap items-center">
        <AppText role="heading" variant="heading">
          {booking.reference}
        </AppText>
        <View className="mr-auto">
          <CopyButton name="reference" text={booking.reference} />
        </View>
        <BookingStatusBadge booking={booking} />
      </View>
      {problemTicketId && (
        <IconCard
          icon="alert-circle-outline"
          tone="warning"
          title="A problem was reported"
          subtitle="Open the ticket"
          onPress={() => navigation.navigate('AdminTicket', { ticketId: problemTicketId })}
        />
      )}
      <StayCard booking={booking} />
      <Menu>
        <PartyRow user={booking.tenant} roleLabel={`Tenant · ${formatStaySize(booking)}`} />
        <PartyRow user={booking.owner} roleLabel="Owner" />
      </Menu>
      <BookingTimeline steps={listTimelineSteps(booking, 'support', now)} />
      <BookingAmounts booking={booking} viewerRole="tenant" />
      {shareStatus !== 'none' && (
        <IconCard
          icon="wallet-outline"
          title={formatNaira(booking.ownerAmountKobo)}
          subtitle="Owner’s payout"
          trailing={<Badge {...SHARE_BADGES[shareStatus]} />}
        />
      )}
      <TransferStartedNotice booking={booking} />
      {payment && (
        <ListRow
          title="Payment reference"
          subtitle="For the payment provider’s records"
          trailing={<CopyButton name="payment reference" text={payment.providerRef} />}
        />
      )}
    </>
  );
}
