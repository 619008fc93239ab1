import { useNavigation } from '@react-navigation/native';
import { isFreezingPayout, type Ticket } from '@zaure/domain/support';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatElapsedTime } from '../../lib/timeFormat';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { DisclosureIcon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { WaitingTimeBadge } from '../common/WaitingTimeBadge';
import { TicketStatusBadge } from './TicketStatusBadge';

/** A ticket as an admin sees it in a list. */
export function TicketQueueCard({ ticket }: { ticket: Ticket }): ReactElement {
  const navigation = useNavigation();
  const { user, booking, lastMessage } = ticket;

  return (
    <Card
      onPress={() => navigation.navigate('AdminTicket', { ticketId: ticket.id })}
      className="gap-3 p-4">
      <ListRow
        title={ticket.subject}
        maxTitleLines={2}
        leading={<Avatar user={user} />}
        trailing={<DisclosureIcon />}>
        <View className="flex-row flex-wrap gap-x-2">
          <AppText variant="small" color="textMuted" numberOfLines={1} className="max-w-full">
            {user.displayName}
          </AppText>
          {booking && (
            <AppText variant="small" weight="bold" color="textMuted">
              {booking.reference}
            </AppText>
          )}
        </View>
      </ListRow>
      <AppText variant="small" numberOfLines={2}>
        {lastMessage.sender === 'support' ? `Support: ${lastMessage.body}` : lastMessage.body}
      </AppText>
      <View className="flex-row flex-wrap items-center gap-2">
        {ticket.isAnswered ? (
          <TicketStatusBadge ticket={ticket} />
        ) : (
          <WaitingTimeBadge queuedAt={ticket.queuedAt} />
        )}
        {isFreezingPayout(ticket) && <Badge tone="danger" icon="pause" label="Payout on hold" />}
        {ticket.isAnswered && (
          <AppText variant="caption" color="textMuted" className="ml-auto">
            {formatElapsedTime(ticket.queuedAt)}
          </AppText>
        )}
      </View>
    </Card>
  );
}
