import { useNavigation } from '@react-navigation/native';
import { getLagosDate } from '@zaure/domain/calendarDates';
import type { Conversation } from '@zaure/domain/messages';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useChatMessages } from '../../hooks/useChatMessages';
import { useOtherParticipant } from '../../hooks/useOtherParticipant';
import type { ChatMessage } from '../../lib/chatMessages';
import { getToday } from '../../lib/clock';
import { formatRelativeDay, formatTimeOfDay } from '../../lib/timeFormat';
import { useMessageDraft } from '../../stores/messageDraftsStore';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { CountBadge } from '../common/CountBadge';
import { Icon } from '../common/Icon';
import { PhotoImage } from '../common/PhotoImage';
import { DELIVERY_DISPLAY } from './deliveryDisplay';

interface PreviewProps {
  message: ChatMessage | undefined;
  draft: string;
  isUnread: boolean;
}

function formatLastMessageTime(sentAt: string): string {
  return getLagosDate(sentAt) === getToday() ? formatTimeOfDay(sentAt) : formatRelativeDay(sentAt);
}

function Thumbnail({ conversation }: { conversation: Conversation }): ReactElement {
  const otherParticipant = useOtherParticipant(conversation);

  return (
    <View className="h-16 w-16">
      {conversation.listing ? (
        <>
          <PhotoImage
            photo={conversation.listing.coverPhoto}
            variant="thumbnail"
            className="h-14 w-14 rounded-card"
          />
          <View className="absolute bottom-0 right-0 rounded-full border-2 border-background">
            <Avatar user={otherParticipant} size={28} />
          </View>
        </>
      ) : (
        <Avatar user={otherParticipant} size={60} />
      )}
    </View>
  );
}

function Preview({ message, draft, isUnread }: PreviewProps): ReactElement {
  const needsAttention = isUnread || message?.status === 'failed';
  if (!message || (draft !== '' && !needsAttention)) {
    return (
      <AppText variant="small" color="textMuted" numberOfLines={1} className="flex-1">
        <AppText variant="small" weight="bold" color="warning">
          Draft:
        </AppText>{' '}
        {draft}
      </AppText>
    );
  }

  const delivery = message.status && DELIVERY_DISPLAY[message.status];
  return (
    <View className="flex-1 flex-row items-center gap-1">
      {delivery && (
        <View role="img" aria-label={delivery.label}>
          <Icon name={delivery.icon} size={16} color={delivery.color} />
        </View>
      )}
      <AppText
        variant="small"
        weight={isUnread ? 'bold' : 'medium'}
        color={isUnread ? 'text' : 'textMuted'}
        numberOfLines={1}
        className="flex-1">
        {message.body}
      </AppText>
    </View>
  );
}

export function ConversationRow({ conversation }: { conversation: Conversation }): ReactElement {
  const navigation = useNavigation();
  const { id: conversationId, listing, lastMessage, unreadCount } = conversation;
  const otherParticipant = useOtherParticipant(conversation);
  const draft = useMessageDraft(conversationId).trim();
  const messages = useChatMessages(conversationId, lastMessage ? [lastMessage] : []);
  const message = messages.find(({ status }) => status === 'failed') ?? messages[0];
  const isUnread = unreadCount > 0;

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Conversation', { conversationId })}
      className="flex-row items-center gap-3 py-3.5 active:opacity-60">
      <Thumbnail conversation={conversation} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <AppText weight={isUnread ? 'extrabold' : 'bold'} numberOfLines={1} className="flex-1">
            {otherParticipant.displayName}
          </AppText>
          {message && (
            <AppText variant="caption" color={isUnread ? 'brand' : 'textMuted'}>
              {formatLastMessageTime(message.sentAt)}
            </AppText>
          )}
        </View>
        <View className="flex-row items-center gap-2">
          <Preview message={message} draft={draft} isUnread={isUnread} />
          {isUnread && (
            <View role="img" aria-label={`${unreadCount} unread`}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </View>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {listing ? `${listing.title} · ${listing.location.name}` : 'Rental request'}
        </AppText>
      </View>
    </Pressable>
  );
}
