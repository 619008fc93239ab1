import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useConversationQuery } from '../../api/conversations';
import { AppText } from '../../components/common/AppText';
import { QueryFallback } from '../../components/common/QueryFallback';
import { BubblesSkeleton } from '../../components/messages/BubblesSkeleton';
import { ChatHeaderBar } from '../../components/messages/ChatHeaderBar';
import { ConversationComposer } from '../../components/messages/ConversationComposer';
import { ConversationHeader } from '../../components/messages/ConversationHeader';
import { ConversationHistory } from '../../components/messages/ConversationHistory';
import { RestrictionFooter } from '../../components/moderation/RestrictionFooter';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

export function ConversationScreen({
  route,
}: StaticScreenProps<{ conversationId: string }>): ReactElement {
  const conversationQuery = useConversationQuery(route.params.conversationId);
  const conversation = conversationQuery.data;
  useRefetchOnFocus(conversationQuery);

  if (!conversation) {
    return (
      <>
        <ChatHeaderBar>
          <AppText role="heading" weight="bold">
            Conversation
          </AppText>
        </ChatHeaderBar>
        <QueryFallback query={conversationQuery} skeleton={<BubblesSkeleton />} />
      </>
    );
  }
  return (
    <>
      <ConversationHeader conversation={conversation} />
      <ConversationHistory conversation={conversation} />
      {conversation.restriction ? (
        <RestrictionFooter conversation={conversation} restriction={conversation.restriction} />
      ) : (
        <ConversationComposer conversationId={conversation.id} />
      )}
    </>
  );
}
