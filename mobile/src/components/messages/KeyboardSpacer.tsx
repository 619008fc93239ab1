import type { ReactElement } from 'react';
import { useKeyboardHandler, type NativeEvent } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * The last view of a screen: as tall as the keyboard or, while that is closed, the bottom inset.
 * KeyboardAvoidingView would need the screen's distance from the top of the window, which
 * ConnectionBanner changes.
 */
export function KeyboardSpacer(): ReactElement {
  const bottomInset = useSafeAreaInsets().bottom;
  const keyboardHeight = useSharedValue(0);

  function trackHeight(event: NativeEvent): void {
    'worklet';
    keyboardHeight.set(event.height);
  }

  useKeyboardHandler({ onMove: trackHeight, onInteractive: trackHeight, onEnd: trackHeight }, []);

  // On iOS and on edge-to-edge Android, keyboardHeight already includes bottomInset.
  const heightStyle = useAnimatedStyle(() => ({
    height: Math.max(keyboardHeight.get(), bottomInset),
  }));

  return <Animated.View testID="keyboard-spacer" style={heightStyle} />;
}
