import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { markTicketRead, useTicketQuery } from '../../api/tickets';
import { LogoMark } from '../../components/accounts/LogoMark';
import { AppText } from '../../components/common/AppText';
import { QueryFallback } from '../../components/common/QueryFallback';
import { BubblesSkeleton } from '../../components/messages/BubblesSkeleton';
import { ChatHeaderBar } from '../../components/messages/ChatHeaderBar';
import { TicketBookingCard } from '../../components/support/TicketBookingCard';
import { TicketComposer } from '../../components/support/TicketComposer';
import { TicketMessages } from '../../components/support/TicketMessages';
import { TicketStatusBadge } from '../../components/support/TicketStatusBadge';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

export function TicketScreen({ route }: StaticScreenProps<{ ticketId: string }>): ReactElement {
  const { ticketId } = route.params;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const ticketQuery = useTicketQuery(ticketId, 'user');
  const { data: ticket, dataUpdatedAt } = ticketQuery;
  const booking = ticket?.booking;
  const shouldMarkRead = isFocused && ticket?.hasUnreadReply;
  useRefetchOnFocus(ticketQuery);

  // dataUpdatedAt changes with every refetch, which repeats a request that failed.
  useEffect(() => {
    if (shouldMarkRead) void Promise.allSettled([markTicketRead(ticketId)]);
  }, [ticketId, shouldMarkRead, dataUpdatedAt]);

  const bookingCard = booking && (
    <TicketBookingCard
      booking={booking}
      onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
    />
  );

  return (
    <>
      <ChatHeaderBar pinnedContent={bookingCard}>
        <View className="h-11 w-11 items-center justify-center rounded-full bg-brandTint">
          <LogoMark size={26} />
        </View>
        <View className="flex-1">
          <AppText role="heading" weight="bold" numberOfLines={1}>
            Zaure support
          </AppText>
          <AppText variant="small" color="textMuted" numberOfLines={1}>
            Here at any hour
          </AppText>
        </View>
        {ticket && <TicketStatusBadge ticket={ticket} />}
      </ChatHeaderBar>
      {ticket ? (
        <>
          <TicketMessages ticket={ticket} viewer="user" />
          <TicketComposer ticketId={ticketId} viewer="user" />
        </>
      ) : (
        <QueryFallback query={ticketQuery} skeleton={<BubblesSkeleton />} />
      )}
    </>
  );
}
