import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// On Android, selectionAsync and notificationAsync drive the vibration motor directly, which needs
// the VIBRATE permission and ignores the system's touch feedback setting.

const ANDROID_11_API_LEVEL = 30;

export function playSelectionHaptic(): void {
  if (Platform.OS === 'android') {
    void Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick);
  } else {
    void Haptics.selectionAsync();
  }
}

export function playSuccessHaptic(): void {
  if (Platform.OS === 'android') {
    const { Confirm, Long_Press } = Haptics.AndroidHaptics;
    const supportsConfirm = Platform.Version >= ANDROID_11_API_LEVEL;
    void Haptics.performAndroidHapticsAsync(supportsConfirm ? Confirm : Long_Press);
  } else {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }
}
