import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { BrandGradient } from '../../common/BrandGradient';
import { ScreenStatusBar } from '../../common/ScreenStatusBar';

const BACKDROP_FADE_DISTANCE = 24;

interface HeroScrollViewProps {
  children: ReactNode;
  onRefresh(): Promise<unknown>;
}

/** Scrolls a hero that starts behind the status bar. A backdrop keeps the status bar readable. */
export function HeroScrollView({ children, onRefresh }: HeroScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: Math.min(Math.max(scrollOffset.get() / BACKDROP_FADE_DISTANCE, 0), 1),
  }));
  useScrollToTop(scrollViewRef);

  return (
    <>
      <ScreenStatusBar backdrop="gradient" />
      <ScrollView
        ref={scrollViewRef}
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={(event) => scrollOffset.set(event.nativeEvent.contentOffset.y)}
        contentContainerClassName="grow">
        {children}
      </ScrollView>
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <BrandGradient style={{ height: insets.top }} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
});
