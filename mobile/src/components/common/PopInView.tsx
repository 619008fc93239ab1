import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

// The animation starts once the screen has opened, or the sheet above it has closed.
const DELAY_MS = 200;

/** Scales its children up from zero when it mounts. */
export function PopInView({ children }: { children: ReactNode }): ReactElement {
  const scale = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(
      withDelay(DELAY_MS, withTiming(1, { duration: 300, easing: Easing.out(Easing.back(3)) }))
    );
  }, [scale]);

  return <Animated.View style={scaleStyle}>{children}</Animated.View>;
}
