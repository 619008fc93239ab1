import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferencesStore } from '../stores/preferencesStore';
import { PALETTES, type ColorScheme } from '../theme/colors';

/** Resolves the appearance preference, and colours the native window behind the screens to match. */
export function usePreferredColorScheme(): ColorScheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = usePreferencesStore((preferences) => preferences.appearance);
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[colorScheme].background);
  }, [colorScheme]);

  return colorScheme;
}
