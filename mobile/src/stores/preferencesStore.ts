import AsyncStorage from '@react-native-async-storage/async-storage';
import type { BookingRole } from '@zaure/domain/bookings';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { ColorScheme } from '../theme/colors';
import { subscribeToSignOut, useCurrentUser } from './sessionStore';

export type AppMode = 'tenant' | 'owner' | 'admin';

interface Preferences {
  mode: AppMode;
  appearance: ColorScheme | 'system';
  hasSeenIntroduction: boolean;
  /** The result of the latest location permission request. */
  wasLocationGranted: boolean;
}

export const usePreferencesStore = create(
  persist<Preferences>(
    () => ({
      mode: 'tenant',
      appearance: 'system',
      hasSeenIntroduction: false,
      wasLocationGranted: false,
    }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }
  )
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}

/** The stored mode, or tenant mode when the current user may not use it. */
export function useActiveMode(): AppMode {
  const user = useCurrentUser();
  const mode = usePreferencesStore((preferences) => preferences.mode);
  if (!user || (mode === 'admin' && !user.roles.includes('admin'))) return 'tenant';
  return mode;
}

/** The role whose bookings and inspections are listed. It is tenant in admin mode. */
export function useActiveRole(): BookingRole {
  return useActiveMode() === 'owner' ? 'owner' : 'tenant';
}

subscribeToSignOut(() => updatePreferences({ mode: 'tenant' }));
