import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut, ZoomIn } from 'react-native-reanimated';
import { setTargetMode, useModeTransitionStore } from '../../stores/modeTransitionStore';
import { updatePreferences, type AppMode } from '../../stores/preferencesStore';
import { AppText } from '../common/AppText';
import { BrandGradient } from '../common/BrandGradient';
import { GradientIcon, type IconName } from '../common/Icon';
import { Skyline } from '../common/Skyline';

const FADE_DURATION_MS = 250;
const DISPLAY_DURATION_MS = 800;

const MODE_DISPLAY: Record<AppMode, { icon: IconName; title: string; message: string }> = {
  tenant: { icon: 'search', title: 'Tenant mode', message: 'Find your next place' },
  owner: { icon: 'home', title: 'Owner mode', message: 'Your listings, bookings and earnings' },
  admin: { icon: 'shield-checkmark', title: 'Admin mode', message: 'Keep Zaure safe for everyone' },
};

/** Covers the app while the tabs of one mode are replaced by those of another. */
export function ModeTransition(): ReactElement | null {
  const navigation = useNavigation();
  const targetMode = useModeTransitionStore((state) => state.targetMode);

  useEffect(() => {
    if (!targetMode) return;
    AccessibilityInfo.announceForAccessibility(MODE_DISPLAY[targetMode].title);
    const applyMode = (): void => {
      updatePreferences({ mode: targetMode });
      // Every mode has a Profile tab, which would otherwise stay selected.
      navigation.reset({ routes: [{ name: 'Tabs' }] });
    };
    const timers = [
      setTimeout(applyMode, FADE_DURATION_MS),
      setTimeout(() => setTargetMode(undefined), DISPLAY_DURATION_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [navigation, targetMode]);

  if (!targetMode) return null;
  const { icon, title, message } = MODE_DISPLAY[targetMode];

  return (
    <Animated.View
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      style={StyleSheet.absoluteFill}>
      <BrandGradient direction="diagonal" className="flex-1 items-center justify-center gap-2 px-6">
        <Skyline />
        <Animated.View entering={ZoomIn}>
          <View className="mb-4 h-28 w-28 items-center justify-center rounded-hero bg-white">
            <GradientIcon name={icon} size={56} />
          </View>
        </Animated.View>
        <AppText variant="display" color="navy" className="text-center">
          {title}
        </AppText>
        <AppText weight="bold" color="navy" className="text-center">
          {message}
        </AppText>
      </BrandGradient>
    </Animated.View>
  );
}
