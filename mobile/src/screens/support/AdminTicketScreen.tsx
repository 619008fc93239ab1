import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAdminBookingQuery } from '../../api/adminPayments';
import { useTicketQuery } from '../../api/tickets';
import { DisputeActions } from '../../components/admin/DisputeActions';
import { TransferStartedNotice } from '../../components/admin/TransferStartedNotice';
import { Avatar } from '../../components/common/Avatar';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { ScreenFooter } from '../../components/common/ScreenFooter';
import { ChatFallback } from '../../components/messages/ChatFallback';
import { ChatHeaderBar } from '../../components/messages/ChatHeaderBar';
import { ResolveButton } from '../../components/support/ResolveButton';
import { TicketBookingCard } from '../../components/support/TicketBookingCard';
import { TicketComposer } from '../../components/support/TicketComposer';
import { TicketMessages } from '../../components/support/TicketMessages';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useCurrentUser } from '../../stores/sessionStore';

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
  const admin = useCurrentUser();
  const ticketQuery = useTicketQuery(route.params.ticketId, 'support');
  const ticket = ticketQuery.data;
  useRefetchOnFocus(ticketQuery);

  if (!ticket) return <ChatFallback title="Ticket" query={ticketQuery} />;

  const { user, booking } = ticket;
  const isOwnTicket = user.id === admin?.id;
  const isOpenProblem = ticket.problemKind !== null && ticket.status === 'open';

  const bookingCard = booking && (
    <TicketBookingCard
      booking={booking}
      onPress={() => navigation.navigate('AdminBooking', { bookingId: booking.id })}>
      {isOpenProblem && !isOwnTicket && <ProblemActions bookingId={booking.id} />}
    </TicketBookingCard>
  );

  return (
    <>
      <ChatHeaderBar pinnedContent={bookingCard}>
        <ListRow
          title={user.displayName}
          maxTitleLines={1}
          subtitle="See account"
          leading={<Avatar user={user} />}
          trailing={false}
          onPress={() => navigation.navigate('AdminAccount', { userId: user.id })}
          className="flex-1"
        />
        {!isOwnTicket && <ResolveButton ticket={ticket} />}
      </ChatHeaderBar>
      <TicketMessages ticket={ticket} viewer="support" />
      {isOwnTicket ? (
        <ScreenFooter>
          <Notice message="This is your ticket, so another admin must answer it." />
        </ScreenFooter>
      ) : (
        <TicketComposer ticketId={ticket.id} viewer="support" />
      )}
    </>
  );
}
