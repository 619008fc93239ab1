import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from './errors';
import { playSuccessHaptic } from './haptics';

export function showToast(type: 'success' | 'info' | 'error', message: string): void {
  if (type === 'success') playSuccessHaptic();
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast('error', getErrorMessage(error));
}
