import type { InfiniteData } from '@tanstack/react-query';
import type { Conversation, Message } from '@zaure/domain/messages';
import type { Page } from '@zaure/domain/pagination';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMessagesQuery } from '../../api/messages';
import { listLoadedItems } from '../../api/pagination';
import { useChatMessages } from '../../hooks/useChatMessages';
import { useConversationInspection } from '../../hooks/useConversationInspection';
import { useOtherParticipant } from '../../hooks/useOtherParticipant';
import { useReadReceipts } from '../../hooks/useReadReceipts';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useViewerRole } from '../../hooks/useViewerRole';
import type { ChatMessage } from '../../lib/chatMessages';
import { Notice } from '../common/Notice';
import { InspectionCard } from '../inspections/InspectionCard';
import { BubbleList } from './BubbleList';
import { BubblesSkeleton } from './BubblesSkeleton';
import { FailureActions } from './FailureActions';
import { OlderMessagesStatus } from './OlderMessagesStatus';
import { SuggestedQuestions } from './SuggestedQuestions';

const SAFETY_NOTES = {
  tenant: 'Stay safe: pay only in Zaure, and never pay for an inspection.',
  owner: 'Stay safe: take payment only in Zaure, and never charge for an inspection.',
};

/** Without history, the message from the inbox still lets the user read and reply offline. */
function listStoredMessages(
  history: InfiniteData<Page<Message>> | undefined,
  lastMessage: Message | null
): Message[] {
  if (history) return listLoadedItems(history);
  return lastMessage ? [lastMessage] : [];
}

export function ConversationHistory({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { id: conversationId, lastMessage } = conversation;
  const otherParticipant = useOtherParticipant(conversation);
  const viewerRole = useViewerRole(conversation);
  const inspection = useConversationInspection(conversation);
  const messagesQuery = useMessagesQuery(conversationId);
  const history = messagesQuery.data;
  const storedMessages = useMemo(
    () => listStoredMessages(history, lastMessage),
    [history, lastMessage]
  );
  const messages = useChatMessages(conversationId, storedMessages);
  const hasOlderMessages = history ? messagesQuery.hasNextPage : lastMessage !== null;
  const hasQueuedMessages = messages.length > storedMessages.length;

  useRefetchOnFocus(messagesQuery);
  useReadReceipts(messagesQuery);

  function renderInspectionCard(message: ChatMessage): ReactElement | undefined {
    if (!inspection || inspection.messageId !== message.id) return undefined;
    return <InspectionCard variant="inline" inspection={inspection} />;
  }

  function loadOlderMessages(): void {
    if (messagesQuery.hasNextPage && !messagesQuery.isFetchingNextPage && !messagesQuery.isError) {
      void messagesQuery.fetchNextPage();
    }
  }

  if (messagesQuery.isLoading && hasOlderMessages && !hasQueuedMessages) return <BubblesSkeleton />;
  return (
    <BubbleList
      messages={messages}
      otherPartyName={otherParticipant.displayName}
      renderCard={renderInspectionCard}
      onOldestReached={loadOlderMessages}
      failureActions={<FailureActions conversationId={conversationId} />}
      header={
        <View className="pb-3">
          {hasOlderMessages ? (
            <OlderMessagesStatus query={messagesQuery} />
          ) : (
            <Notice icon="shield-checkmark-outline" message={SAFETY_NOTES[viewerRole]} />
          )}
          {messages.length === 0 && <SuggestedQuestions conversation={conversation} />}
        </View>
      }
    />
  );
}
