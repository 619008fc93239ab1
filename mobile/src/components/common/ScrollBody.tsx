import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { ScreenFooter } from './ScreenFooter';

// Keeps a focused field's error message above the keyboard.
const FIELD_BOTTOM_OFFSET = 56;

interface ScrollBodyProps {
  children: ReactNode;
  /** Pinned to the bottom, and above the keyboard when it is open. */
  footer?: ReactNode;
  onRefresh?(): Promise<unknown>;
  scrollRef?: RefObject<KeyboardAwareScrollViewRef | null>;
  /** Replaces the default gutters and gap. */
  className?: string;
}

/** The scrolling part of a screen, under its header. Keeps the focused field visible. */
export function ScrollBody({
  children,
  footer,
  onRefresh,
  scrollRef,
  className = 'gap-4 px-6 pt-5',
}: ScrollBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding(Boolean(footer));
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const defaultScrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollRef ?? defaultScrollRef);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef ?? defaultScrollRef}
        bottomOffset={FIELD_BOTTOM_OFFSET + (footer ? footerHeight - insets.bottom : 0)}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={{ flexGrow: 1 }}>
        <View style={{ flexGrow: 1, paddingBottom }} className={className}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      )}
    </>
  );
}
