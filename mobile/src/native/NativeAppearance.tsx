import { NavigationBar } from 'expo-navigation-bar';
import { useEffect, type ReactElement } from 'react';
import { Appearance } from 'react-native';
import { usePreferencesStore } from '../stores/preferencesStore';

/** Applies the appearance preference to system dialogs, web views and Android's navigation bar. */
export function NativeAppearance(): ReactElement {
  const appearance = usePreferencesStore((preferences) => preferences.appearance);

  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return <NavigationBar style="auto" />;
}
