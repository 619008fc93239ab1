import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { Coordinates } from '@zaure/domain/locations';
import {
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from 'expo-location';
import { useState } from 'react';
import { getCurrentPosition } from '../lib/position';
import { showToast } from '../lib/toasts';
import { updatePreferences, usePreferencesStore } from '../stores/preferencesStore';

const PERMISSION_QUERY_KEY = ['locationPermission'];

interface CurrentPosition {
  /** False when the permission is denied, and until its status is known. */
  canRequestPosition: boolean;
  isLocating: boolean;
  /** Prompts for the permission. On a denial or a failure it shows a toast and returns undefined. */
  requestPosition(): Promise<Coordinates | undefined>;
}

function isDenied(permission: LocationPermissionResponse, wasGranted: boolean): boolean {
  // Android reports an "Only this time" grant as denied once it has expired.
  const hasExpired = wasGranted && permission.canAskAgain;
  return permission.status === PermissionStatus.DENIED && !hasExpired;
}

export function useCurrentPosition(): CurrentPosition {
  const queryClient = useQueryClient();
  const [isLocating, setIsLocating] = useState(false);
  const wasGranted = usePreferencesStore((preferences) => preferences.wasLocationGranted);
  // Refetching on each return to the foreground detects a change in the system settings.
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: getForegroundPermissionsAsync,
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });

  async function requestPosition(): Promise<Coordinates | undefined> {
    setIsLocating(true);
    try {
      const requestedPermission = await requestForegroundPermissionsAsync();
      updatePreferences({ wasLocationGranted: requestedPermission.granted });
      queryClient.setQueryData(PERMISSION_QUERY_KEY, requestedPermission);
      if (requestedPermission.granted) return await getCurrentPosition();
      showToast('info', 'Location is off for Zaure. You can allow it in your phone’s settings.');
    } catch {
      showToast('error', 'We could not find where you are. Check that location is on.');
    } finally {
      setIsLocating(false);
    }
    return undefined;
  }

  const canRequestPosition = permission !== undefined && !isDenied(permission, wasGranted);
  return { canRequestPosition, isLocating, requestPosition };
}
