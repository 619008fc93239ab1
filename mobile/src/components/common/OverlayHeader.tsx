import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface OverlayHeaderProps {
  isSolid: boolean;
  /** Fades in behind the controls while isSolid is true. */
  background: ReactNode;
  children: ReactNode;
}

/** A row of controls that floats over the top of a scroll view. */
export function OverlayHeader({ isSolid, background, children }: OverlayHeaderProps): ReactElement {
  const paddingTop = useSafeAreaInsets().top;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSolid ? 1 : 0, { duration: 200 }),
  }));

  return (
    <View style={{ paddingTop }} className="absolute inset-x-0 top-0 z-10">
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>{background}</Animated.View>
      <View className="h-14 flex-row items-center gap-2 px-4">{children}</View>
    </View>
  );
}
