import { clsx } from 'clsx';
import { Fragment, useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

interface SkeletonGroupProps {
  children: ReactNode;
  /** Replaces the default gutters and gap. */
  className?: string;
}

/** Pulses the SkeletonBlocks inside it, which are laid out in the shape of the content. */
export function SkeletonGroup({
  children,
  className = 'gap-4 px-6 pt-5',
}: SkeletonGroupProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 700 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ flexShrink: 1, overflow: 'hidden' }, pulseStyle]}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

/** A SkeletonGroup that repeats `children` itemCount times. */
export function SkeletonList({
  itemCount,
  children,
  className,
}: SkeletonGroupProps & { itemCount: number }): ReactElement {
  return (
    <SkeletonGroup className={className}>
      {Array.from({ length: itemCount }, (_, index) => (
        <Fragment key={index}>{children}</Fragment>
      ))}
    </SkeletonGroup>
  );
}

/** className sets the size and the corner radius. */
export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={clsx('bg-border', className)} />;
}

/** The shape of a ListRow with an avatar or an icon. */
export function SkeletonRow(): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <SkeletonBlock className="h-11 w-11 rounded-full" />
      <View className="flex-1 gap-2">
        <SkeletonBlock className="h-4 w-1/2 rounded-full" />
        <SkeletonBlock className="h-3 w-4/5 rounded-full" />
      </View>
    </View>
  );
}

export function RowListSkeleton(): ReactElement {
  return (
    <SkeletonList itemCount={7} className="gap-6 px-6 pt-5">
      <SkeletonRow />
    </SkeletonList>
  );
}

export function CardListSkeleton(): ReactElement {
  return (
    <SkeletonList itemCount={3}>
      <View className="gap-4 rounded-card border border-border p-4">
        <SkeletonRow />
        <SkeletonBlock className="h-3 rounded-full" />
        <SkeletonBlock className="h-11 rounded-full" />
      </View>
    </SkeletonList>
  );
}
