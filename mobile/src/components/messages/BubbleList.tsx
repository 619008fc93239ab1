import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { isFirstOfDay, isLastOfGroup, type ChatMessage } from '../../lib/chatMessages';
import { formatRelativeDay } from '../../lib/timeFormat';
import { AppText } from '../common/AppText';
import { CircleButton } from '../common/CircleButton';
import { Bubble } from './Bubble';

/** Within this distance of the newest message, the list scrolls to each one that arrives. */
const AUTOSCROLL_DISTANCE = 160;
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: AUTOSCROLL_DISTANCE };

interface BubbleListProps {
  /** Newest first. */
  messages: ChatMessage[];
  otherPartyName: string;
  /** Shown above the oldest message. */
  header?: ReactElement;
  /** Shown under a message whose status is 'failed'. */
  failureActions?: ReactElement;
  /** Returns the card that replaces the text of `message`, if it has one. */
  renderCard?(message: ChatMessage): ReactElement | undefined;
  onOldestReached?(): void;
}

/** Inverted, so the newest message stays in view when the keyboard or the composer takes room. */
export function BubbleList({
  messages,
  otherPartyName,
  header,
  failureActions,
  renderCard,
  onOldestReached,
}: BubbleListProps): ReactElement {
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const isAnimated = !useReducedMotion();
  const newestOwnKey = messages[0]?.isOwn ? messages[0].key : undefined;

  useEffect(() => {
    if (newestOwnKey) listRef.current?.scrollToOffset({ offset: 0, animated: isAnimated });
  }, [newestOwnKey, isAnimated]);

  function renderBubble({ item, index }: ListRenderItemInfo<ChatMessage>): ReactElement {
    return (
      <View>
        {isFirstOfDay(item, messages[index + 1]) && (
          <AppText
            role="heading"
            variant="caption"
            color="textMuted"
            className="pb-3 pt-1 text-center">
            {formatRelativeDay(item.sentAt)}
          </AppText>
        )}
        <Bubble
          body={item.body}
          sentAt={item.sentAt}
          isOwn={item.isOwn}
          status={item.status}
          senderName={item.isOwn ? 'You' : otherPartyName}
          card={renderCard?.(item)}
          hasCaption={isLastOfGroup(item, messages[index - 1])}
        />
        {item.status === 'failed' && failureActions}
      </View>
    );
  }

  return (
    <View className="flex-1">
      <FlatList
        ref={listRef}
        inverted
        aria-label="Messages"
        data={messages}
        renderItem={renderBubble}
        ListFooterComponent={header}
        onEndReached={onOldestReached}
        initialNumToRender={16}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onScroll={(event) =>
          setIsScrolledUp(event.nativeEvent.contentOffset.y > AUTOSCROLL_DISTANCE)
        }
        // Android clips by default, which can blank the transformed rows of an inverted list.
        removeClippedSubviews={false}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledUp && (
        <View className="absolute bottom-3 right-[18px]">
          <CircleButton
            variant="floating"
            icon="arrow-down"
            label="Go to the latest message"
            onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: isAnimated })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The end of an inverted list is the top of the screen, where a short conversation starts.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: 16, paddingBottom: 12 },
});
