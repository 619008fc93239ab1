import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAdminBookingQuery } from '../../api/adminPayments';
import { useTicketQuery } from '../../api/tickets';
import { DisputeActions } from '../../components/admin/DisputeActions';
import { TransferStartedNotice } from '../../components/admin/TransferStartedNotice';
import { Avatar } from '../../components/common/Avatar';
import { ListRow } from '../../components/common/ListRow';
import { ChatFallback } from '../../components/messages/ChatFallback';
import { ChatHeaderBar } from '../../components/messages/ChatHeaderBar';
import { ResolveButton } from '../../components/support/ResolveButton';
import { TicketBookingCard } from '../../components/support/TicketBookingCard';
import { TicketThread } from '../../components/support/TicketThread';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

function ProblemActions({ bookingId }: { bookingId: string }): ReactElement | null {
  const booking = useAdminBookingQuery(bookingId).data;
  if (!booking) return null;

  return (
    <>
      <TransferStartedNotice booking={booking} />
      <DisputeActions booking={booking} />
    </>
  );
}

export function AdminTicketScreen({
  route,
}: StaticScreenProps<{ ticketId: string }>): ReactElement {
  const navigation = useNavigation();
  const ticketQuery = useTicketQuery(route.params.ticketId, 'support');
  const ticket = ticketQuery.data;
  useRefetchOnFocus(ticketQuery);

  if (!ticket) return <ChatFallback title="Ticket" query={ticketQuery} />;

  const { user, booking } = ticket;
  return (
    <>
      <ChatHeaderBar>
        <ListRow
          title={user.displayName}
          maxTitleLines={1}
          subtitle="See account"
          leading={<Avatar user={user} />}
          trailing={false}
          onPress={() => navigation.navigate('AdminAccount', { userId: user.id })}
          className="flex-1"
        />
        <ResolveButton ticket={ticket} />
      </ChatHeaderBar>
      {booking && (
        <TicketBookingCard
          booking={booking}
          onPress={() => navigation.navigate('AdminBooking', { bookingId: booking.id })}>
          {ticket.problemKind && ticket.status === 'open' && (
            <ProblemActions bookingId={booking.id} />
          )}
        </TicketBookingCard>
      )}
      <TicketThread ticket={ticket} viewer="support" />
    </>
  );
}
