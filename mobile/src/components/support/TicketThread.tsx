import type { Ticket, TicketMessage } from '@zaure/domain/support';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { listLoadedItems } from '../../api/pagination';
import {
  useTicketMessagesQuery,
  useTicketReplyMutation,
  type TicketViewer,
} from '../../api/tickets';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { ChatMessage } from '../../lib/chatMessages';
import { formatDateTime } from '../../lib/timeFormat';
import { showErrorToast } from '../../lib/toasts';
import { useIsOnline } from '../../stores/connectionStore';
import {
  setMessageDraft,
  useMessageDraft,
  useMessageDraftsStore,
} from '../../stores/messageDraftsStore';
import { AppText } from '../common/AppText';
import { OfflineHint } from '../common/OfflineHint';
import { QueryFallback } from '../common/QueryFallback';
import { BubbleList } from '../messages/BubbleList';
import { BubblesSkeleton } from '../messages/BubblesSkeleton';
import { Composer } from '../messages/Composer';
import { OlderMessagesStatus } from '../messages/OlderMessagesStatus';

interface TicketThreadProps {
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

function TicketMessages({ ticket, viewer }: TicketThreadProps): ReactElement {
  const messagesQuery = useTicketMessagesQuery(ticket.id, viewer);
  const { data, hasNextPage, isFetchingNextPage, isError } = messagesQuery;
  useRefetchOnFocus(messagesQuery);

  function loadOlderMessages(): void {
    if (hasNextPage && !isFetchingNextPage && !isError) void messagesQuery.fetchNextPage();
  }

  if (!data) return <QueryFallback query={messagesQuery} skeleton={<BubblesSkeleton />} />;
  const messages = listLoadedItems(data);
  return (
    <BubbleList
      messages={messages.map((message) => toChatMessage(message, viewer))}
      otherPartyName={viewer === 'user' ? 'Zaure support' : ticket.user.displayName}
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

/** Keeps any text that was typed while sentText was being sent. */
function removeSentText(ticketId: string, sentText: string): void {
  const draft = useMessageDraftsStore.getState().draftsByConversationId[ticketId] ?? '';
  setMessageDraft(ticketId, draft.replace(sentText, '').trimStart());
}

function TicketComposer({ ticket, viewer }: TicketThreadProps): ReactElement {
  const isOnline = useIsOnline();
  const draft = useMessageDraft(ticket.id);
  const replyMutation = useTicketReplyMutation(ticket.id, viewer);

  function sendDraft(body: string): void {
    replyMutation
      .mutateAsync({ body })
      .then(() => removeSentText(ticket.id, draft), showErrorToast);
  }

  return (
    <View className="gap-2">
      <OfflineHint action="send your reply" />
      <Composer
        value={draft}
        onChangeText={(text) => setMessageDraft(ticket.id, text)}
        onSend={sendDraft}
        isSending={replyMutation.isPending}
        isSendDisabled={!isOnline}
      />
    </View>
  );
}

/** A ticket's messages as a chat, with the field to reply. */
export function TicketThread(props: TicketThreadProps): ReactElement {
  return (
    <>
      <TicketMessages {...props} />
      <TicketComposer {...props} />
    </>
  );
}
