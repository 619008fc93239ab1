import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ChatMessage } from '../../lib/chatMessages';
import { formatTimeOfDay } from '../../lib/timeFormat';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { DELIVERY_DISPLAY } from './deliveryDisplay';

interface BubbleProps extends Omit<ChatMessage, 'key' | 'id'> {
  /** Read out by screen readers, which cannot tell the sender from the alignment. */
  senderName: string;
  hasCaption: boolean;
  /** Shown instead of `body`. */
  card?: ReactElement;
}

function Caption({ sentAt, status }: Pick<ChatMessage, 'sentAt' | 'status'>): ReactElement {
  const delivery = status && DELIVERY_DISPLAY[status];

  return (
    <View className="flex-row items-center gap-1 pt-1">
      <AppText variant="caption" color="textMuted" className="px-1">
        {formatTimeOfDay(sentAt)}
      </AppText>
      {delivery && (
        <>
          <Icon name={delivery.icon} size={15} color={delivery.color} />
          <AppText variant="caption" color={delivery.color}>
            {delivery.label}
          </AppText>
        </>
      )}
    </View>
  );
}

/** Every prop but `card` is a primitive, so a new message re-renders only the bubbles it changes. */
export const Bubble = memo(function Bubble({
  body,
  sentAt,
  isOwn,
  status,
  senderName,
  hasCaption,
  card,
}: BubbleProps): ReactElement {
  return (
    <View
      // VoiceOver cannot reach the buttons inside an accessible view.
      accessible={!card}
      className={clsx(isOwn ? 'items-end' : 'items-start', hasCaption ? 'pb-3' : 'pb-1')}>
      {card ?? (
        <View
          className={clsx(
            'max-w-[80%] rounded-[18px] px-3.5 py-2.5',
            isOwn ? 'rounded-br-md bg-brandSolid' : 'rounded-bl-md bg-surfaceSubtle'
          )}>
          <AppText
            selectable
            aria-label={`${senderName}: ${body}`}
            color={isOwn ? 'white' : 'text'}>
            {body}
          </AppText>
        </View>
      )}
      {hasCaption && <Caption sentAt={sentAt} status={status} />}
    </View>
  );
});
