import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../stores/connectionStore';
import { useActiveColorScheme } from '../../theme/PaletteProvider';

interface ScreenStatusBarProps {
  /** What the screen draws behind the status bar. */
  backdrop: 'background' | 'gradient' | 'photo';
}

export function ScreenStatusBar({ backdrop }: ScreenStatusBarProps): ReactElement | null {
  const isOnline = useIsOnline();
  const colorScheme = useActiveColorScheme();
  if (!useIsFocused()) return null;

  const isBackdropLight =
    backdrop === 'gradient' || (backdrop === 'background' && colorScheme === 'light');
  // Offline, the dark ConnectionBanner is behind the status bar.
  return <StatusBar style={isOnline && isBackdropLight ? 'dark' : 'light'} />;
}
