import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { startConnectionMonitor } from '../api/connection';
import { setServerUrl } from '../api/httpClient';
import { restoreQueryCache, startQueryCache } from '../api/queryClient';
import { startSocket } from '../api/socket';
import type { Device } from '../lib/device';
import { useMessageDraftsStore } from '../stores/messageDraftsStore';
import { restoreOutbox } from '../stores/outboxStore';
import { restorePhotoUploads } from '../stores/photoUploadsStore';
import { usePreferencesStore } from '../stores/preferencesStore';
import { restoreSession } from '../stores/sessionStore';
import { FONT_SOURCES } from '../theme/typography';

async function restoreStoredState(device: Device): Promise<void> {
  await restoreSession(device.tokenStorage);
  // An unreadable cache is discarded and must not keep the app from opening.
  await Promise.allSettled([
    usePreferencesStore.persist.rehydrate(),
    restoreQueryCache(),
    restoreOutbox(),
    restorePhotoUploads(device.fileStorage),
    useMessageDraftsStore.persist.rehydrate(),
  ]);
}

/** Loads fonts and stored state, then connects to the server. Returns true when screens can render. */
export function useAppStartup(device: Device, serverUrl: string): boolean {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...Ionicons.font });
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    setServerUrl(serverUrl);
    void restoreStoredState(device).then(() => setIsRestored(true));
  }, [device, serverUrl]);

  useEffect(() => {
    if (!isRestored) return;
    const stopFunctions = [
      startConnectionMonitor(serverUrl),
      startQueryCache(),
      startSocket(serverUrl),
    ];
    return () => stopFunctions.forEach((stopService) => stopService());
  }, [isRestored, serverUrl]);

  return isRestored && (areFontsLoaded || fontError !== null);
}
