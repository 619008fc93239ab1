import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { playSelectionHaptic } from '../../lib/haptics';

const THUMB_ON_OFFSET = 20;

interface ToggleProps {
  label: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({ label, isOn, isDisabled = false, onChange }: ToggleProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_ON_OFFSET : 0, { duration: 200 }) }],
  }));

  function handlePress(): void {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={handlePress}
      className={clsx('h-11 justify-center active:opacity-70', isDisabled && 'opacity-50')}>
      <View
        className={clsx(
          'w-[50px] items-start rounded-full p-[3px]',
          isOn ? 'bg-brandSolid' : 'bg-inputBorder'
        )}>
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-white" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
