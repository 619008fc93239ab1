import type { Coordinates } from '@zaure/domain/locations';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type LocationObject,
} from 'expo-location';

const POSITION_TIMEOUT_MS = 15_000;
const RECENT_POSITION_OPTIONS = { maxAge: 60_000, requiredAccuracy: 50 };

function toCoordinates({ coords }: LocationObject): Coordinates {
  return { latitude: coords.latitude, longitude: coords.longitude };
}

// getCurrentPositionAsync has no timeout option, and stays pending while there is no signal.
function measurePosition(): Promise<LocationObject> {
  return new Promise((resolve, reject) => {
    const timeoutError = new Error(`No position within ${POSITION_TIMEOUT_MS} ms`);
    const timer = setTimeout(reject, POSITION_TIMEOUT_MS, timeoutError);
    void getCurrentPositionAsync({ accuracy: Accuracy.High })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Requires the location permission. Rejects when location services are off or time out. */
export async function getCurrentPosition(): Promise<Coordinates> {
  const recentPosition = await getLastKnownPositionAsync(RECENT_POSITION_OPTIONS);
  return toCoordinates(recentPosition ?? (await measurePosition()));
}

/** The position that the phone already has. Never prompts, waits for a signal or rejects. */
export async function findLastKnownPosition(): Promise<Coordinates | undefined> {
  try {
    const permission = await getForegroundPermissionsAsync();
    const position = permission.granted ? await getLastKnownPositionAsync() : null;
    return position ? toCoordinates(position) : undefined;
  } catch {
    return undefined;
  }
}
