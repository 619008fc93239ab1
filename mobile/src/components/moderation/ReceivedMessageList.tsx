import type { ReactElement } from 'react';
import { View } from 'react-native';
import { listCachedMessages } from '../../api/messageCache';
import { formatDateTime } from '../../lib/timeFormat';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DisclosureIcon } from '../common/Icon';
import { Notice } from '../common/Notice';

interface ReceivedMessageListProps {
  conversationId: string;
  senderId: string;
  onSelect(messageId: string): void;
}

/** The messages from senderId that the open chat has loaded, newest first. */
export function ReceivedMessageList({
  conversationId,
  senderId,
  onSelect,
}: ReceivedMessageListProps): ReactElement {
  const messages = listCachedMessages(conversationId).filter(
    (message) => message.senderId === senderId
  );
  if (messages.length === 0) {
    return <Notice tone="neutral" message="There is no recent message from this person." />;
  }

  return (
    <View className="gap-2">
      <AppText color="textMuted" className="pb-2">
        Our team will see only the message that you choose. For an older one, scroll back to it in
        the chat first.
      </AppText>
      {messages.map(({ id, body, sentAt }) => (
        <Card
          key={id}
          onPress={() => onSelect(id)}
          className="flex-row items-center gap-3 px-4 py-3">
          <View className="flex-1 gap-1">
            <AppText numberOfLines={3}>{body}</AppText>
            <AppText variant="caption" color="textMuted">
              {formatDateTime(sentAt)}
            </AppText>
          </View>
          <DisclosureIcon />
        </Card>
      ))}
    </View>
  );
}
