import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useConversationQuery } from '../../api/conversations';
import { ChatFallback } from '../../components/messages/ChatFallback';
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

  if (!conversation) return <ChatFallback title="Conversation" query={conversationQuery} />;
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
