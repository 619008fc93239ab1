import { STAR_COUNTS } from '@zaure/domain/reviews';
import { formatCount } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { playSelectionHaptic } from '../../lib/haptics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** Indexed by star count. */
const RATING_LABELS = ['Tap a star', 'Terrible', 'Poor', 'Okay', 'Good', 'Excellent'];

interface StarPickerProps {
  /** Zero until the user has chosen. */
  value: number;
  error?: string;
  onChange(starCount: number): void;
}

function LargeStar({ isFilled }: { isFilled: boolean }): ReactElement {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isFilled ? 1 : 0.88, { duration: 200 }) }],
  }));

  return (
    <Animated.View style={scaleStyle}>
      <Icon
        name={isFilled ? 'star' : 'star-outline'}
        size={44}
        color={isFilled ? 'star' : 'inputBorder'}
      />
    </Animated.View>
  );
}

export function StarPicker({ value, error, onChange }: StarPickerProps): ReactElement {
  function selectStarCount(starCount: number): void {
    playSelectionHaptic();
    onChange(starCount);
  }

  return (
    <View className="items-center gap-1">
      <View role="radiogroup" aria-label="Your rating" className="flex-row">
        {STAR_COUNTS.map((starCount) => (
          <Pressable
            key={starCount}
            role="radio"
            aria-label={formatCount(starCount, 'star')}
            aria-checked={starCount === value}
            onPress={() => selectStarCount(starCount)}
            className="p-1 active:opacity-60">
            <LargeStar isFilled={starCount <= value} />
          </Pressable>
        ))}
      </View>
      <AppText
        role={error ? 'alert' : undefined}
        weight="bold"
        color={error ? 'danger' : 'textMuted'}>
        {error ?? RATING_LABELS[value]}
      </AppText>
    </View>
  );
}
