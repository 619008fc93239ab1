import { useNavigation } from '@react-navigation/native';
import type { Ticket } from '@zaure/domain/support';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatElapsedTime } from '../../lib/timeFormat';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { TicketStatusBadge } from './TicketStatusBadge';

/** One of the signed-in user's own tickets. */
export function TicketCard({ ticket }: { ticket: Ticket }): ReactElement {
  const navigation = useNavigation();
  const { lastMessage, hasUnreadReply } = ticket;

  return (
    <Card
      onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
      className="gap-1 p-4">
      <AppText weight="bold" numberOfLines={2}>
        {ticket.subject}
      </AppText>
      <AppText
        variant="small"
        weight={hasUnreadReply ? 'bold' : 'medium'}
        color={hasUnreadReply ? 'text' : 'textMuted'}
        numberOfLines={2}>
        {lastMessage.sender === 'user' ? `You: ${lastMessage.body}` : lastMessage.body}
      </AppText>
      <View className="mt-1.5 flex-row items-center justify-between gap-2">
        {hasUnreadReply ? (
          <Badge tone="brand" icon="chatbubble" label="New reply" />
        ) : (
          <TicketStatusBadge ticket={ticket} />
        )}
        <AppText variant="caption" color="textMuted">
          {formatElapsedTime(lastMessage.sentAt)}
        </AppText>
      </View>
    </Card>
  );
}
