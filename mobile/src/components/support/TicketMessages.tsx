import type { Ticket, TicketMessage } from '@zaure/domain/support';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { listLoadedItems } from '../../api/pagination';
import { useTicketMessagesQuery, type TicketViewer } from '../../api/tickets';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { ChatMessage } from '../../lib/chatMessages';
import { formatDateTime } from '../../lib/timeFormat';
import { AppText } from '../common/AppText';
import { QueryFallback } from '../common/QueryFallback';
import { BubbleList } from '../messages/BubbleList';
import { BubblesSkeleton } from '../messages/BubblesSkeleton';
import { OlderMessagesStatus } from '../messages/OlderMessagesStatus';
import { AutomaticMessageCard } from './AutomaticMessageCard';

interface TicketMessagesProps {
  ticket: Ticket;
  viewer: TicketViewer;
}

/** Automatic messages are on support's side. */
function toChatMessage(
  { id, sender, body, sentAt }: TicketMessage,
  viewer: TicketViewer
): ChatMessage {
  const isOwn = viewer === 'user' ? sender === 'user' : sender !== 'user';
  return { key: id, body, sentAt, isOwn };
}

function TicketHeading({ ticket }: { ticket: Ticket }): ReactElement {
  return (
    <View className="items-center px-4">
      <AppText role="heading" variant="subheading" className="text-center">
        {ticket.subject}
      </AppText>
      <AppText variant="caption" color="textMuted">
        Opened {formatDateTime(ticket.createdAt)}
      </AppText>
    </View>
  );
}

export function TicketMessages({ ticket, viewer }: TicketMessagesProps): ReactElement {
  const messagesQuery = useTicketMessagesQuery(ticket.id, viewer);
  const { data, hasNextPage, isFetchingNextPage, isError } = messagesQuery;
  useRefetchOnFocus(messagesQuery);

  function loadOlderMessages(): void {
    if (hasNextPage && !isFetchingNextPage && !isError) void messagesQuery.fetchNextPage();
  }

  if (!data) return <QueryFallback query={messagesQuery} skeleton={<BubblesSkeleton />} />;
  const messages = listLoadedItems(data);

  function renderSystemMessage({ key, body }: ChatMessage): ReactElement | undefined {
    const isSystemMessage = messages.some(({ id, sender }) => id === key && sender === 'system');
    return isSystemMessage ? <AutomaticMessageCard body={body} /> : undefined;
  }

  return (
    <BubbleList
      messages={messages.map((message) => toChatMessage(message, viewer))}
      otherPartyName={viewer === 'user' ? 'Zaure support' : ticket.user.displayName}
      renderCard={viewer === 'support' ? renderSystemMessage : undefined}
      onOldestReached={loadOlderMessages}
      header={
        <View className="pb-3">
          {hasNextPage ? (
            <OlderMessagesStatus query={messagesQuery} />
          ) : (
            <TicketHeading ticket={ticket} />
          )}
        </View>
      }
    />
  );
}
