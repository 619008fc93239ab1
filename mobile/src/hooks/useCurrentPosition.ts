import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { Coordinates } from '@zaure/domain/locations';
import {
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { useState } from 'react';
import { getCurrentPosition } from '../lib/position';
import { showToast } from '../lib/toasts';

const PERMISSION_QUERY_KEY = ['locationPermission'];

interface CurrentPosition {
  /** False when the permission is denied, and until its status is known. */
  canRequestPosition: boolean;
  isLocating: boolean;
  /** Prompts for the permission. On a denial or a failure it shows a toast and returns undefined. */
  requestPosition(): Promise<Coordinates | undefined>;
}

export function useCurrentPosition(): CurrentPosition {
  const queryClient = useQueryClient();
  const [isLocating, setIsLocating] = useState(false);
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

  const canRequestPosition =
    permission !== undefined && permission.status !== PermissionStatus.DENIED;
  return { canRequestPosition, isLocating, requestPosition };
}
