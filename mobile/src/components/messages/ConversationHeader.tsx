import type { Conversation } from '@zaure/domain/messages';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useOtherParticipant } from '../../hooks/useOtherParticipant';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { ConversationInspectionBar } from '../inspections/ConversationInspectionBar';
import { ChatHeaderBar } from './ChatHeaderBar';
import { ConversationMenu } from './ConversationMenu';
import { SubjectCard } from './SubjectCard';

export function ConversationHeader({ conversation }: { conversation: Conversation }): ReactElement {
  const otherParticipant = useOtherParticipant(conversation);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // On a small phone, the cards and the keyboard together leave no room for messages.
  const pinnedContent = !isKeyboardVisible && (
    <>
      <SubjectCard conversation={conversation} />
      <ConversationInspectionBar conversation={conversation} />
    </>
  );

  return (
    <ChatHeaderBar pinnedContent={pinnedContent}>
      <Avatar user={otherParticipant} />
      <View className="flex-1">
        <AppText role="heading" weight="bold" numberOfLines={1}>
          {otherParticipant.displayName}
        </AppText>
        <AppText variant="small" color="textMuted">
          {otherParticipant.id === conversation.owner.id ? 'Owner' : 'Tenant'}
        </AppText>
      </View>
      <ConversationMenu conversation={conversation} />
    </ChatHeaderBar>
  );
}
