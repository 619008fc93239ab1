import {
  createStaticNavigation,
  DefaultTheme,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useMemo, type ReactElement } from 'react';
import { subscribeToSignOut } from '../stores/sessionStore';
import { usePalette } from '../theme/PaletteProvider';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation(): ReactElement {
  const { background } = usePalette();
  const navigationRef = useNavigationContainerRef();
  const theme = useMemo<Theme>(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background]
  );

  // No screen of the previous user stays mounted after sign-out.
  useEffect(
    () => subscribeToSignOut(() => navigationRef.reset({ routes: [{ name: 'Tabs' }] })),
    [navigationRef]
  );

  return (
    <Navigation
      ref={navigationRef}
      theme={theme}
      linking={{
        enabled: true,
        prefixes: [createURL('/'), 'zaure://'],
        config: { initialRouteName: 'Tabs' },
      }}
      onReady={hideSplashScreen}
    />
  );
}
