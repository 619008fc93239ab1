import '../global.css';
import './theme/cssInterop';
import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { queryClient } from './api/queryClient';
import { ConnectionBanner } from './components/common/ConnectionBanner';
import { ToastHost } from './components/common/ToastHost';
import { useAppStartup } from './hooks/useAppStartup';
import { usePreferredColorScheme } from './hooks/usePreferredColorScheme';
import { DeviceContext, type Device } from './lib/device';
import { AppNavigation } from './navigation/AppNavigation';
import { PaletteProvider } from './theme/PaletteProvider';

void preventAutoHideAsync();

interface AppProps {
  device: Device;
  serverUrl: string;
}

export function App({ device, serverUrl }: AppProps): ReactElement | null {
  const isReady = useAppStartup(device, serverUrl);
  const colorScheme = usePreferredColorScheme();
  if (!isReady) return null;

  return (
    <DeviceContext value={device}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <device.SafeAreaProvider>
            <KeyboardProvider>
              <PaletteProvider colorScheme={colorScheme}>
                <ConnectionBanner>
                  <AppNavigation />
                  <ToastHost />
                </ConnectionBanner>
              </PaletteProvider>
            </KeyboardProvider>
          </device.SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </DeviceContext>
  );
}
