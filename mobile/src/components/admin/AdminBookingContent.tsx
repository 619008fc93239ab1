import { useNavigation } from '@react-navigation/native';
import type { PublicUser } from '@zaure/domain/accounts';
import type { AdminBooking } from '@zaure/domain/admin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { BookingAmounts } from '../bookings/BookingAmounts';
import { BookingStatusBadge } from '../bookings/BookingStatusBadge';
import { BookingTimeline } from '../bookings/BookingTimeline';
import { StayCard } from '../bookings/StayCard';
import { listTimelineSteps } from '../bookings/timelineSteps';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { CopyButton } from '../common/CopyButton';
import { IconCard } from '../common/IconCard';
import { ListRow } from '../common/ListRow';
import { Menu } from '../common/Menu';
import { OwnerShareCard } from './OwnerShareCard';
import { TransferStartedNotice } from './TransferStartedNotice';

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
  const { problemTicketId, payment } = booking;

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
        <PartyRow user={booking.tenant} roleLabel="Tenant" />
        <PartyRow user={booking.owner} roleLabel="Owner" />
      </Menu>
      <BookingTimeline steps={listTimelineSteps(booking, 'support', now)} />
      <BookingAmounts booking={booking} viewerRole="tenant" />
      <OwnerShareCard booking={booking} />
      <TransferStartedNotice booking={booking} />
      {payment && (
        <IconCard
          icon="receipt-outline"
          tone="neutral"
          title="Payment reference"
          subtitle="Copy it to ask the provider"
          trailing={<CopyButton name="payment reference" text={payment.providerRef} />}
        />
      )}
    </>
  );
}
