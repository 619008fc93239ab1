import type { Coordinates } from '@zaure/domain/locations';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { showToast } from './toasts';

/** Opens the phone's own maps app. */
export function openMapsApp({ latitude, longitude }: Coordinates): void {
  const point = `${latitude},${longitude}`;
  const url = Platform.select({
    ios: `maps://?daddr=${point}`,
    default: `geo:${point}?q=${point}`,
  });
  openURL(url).catch(() =>
    showToast('error', 'This phone has no maps app. Copy the address instead.')
  );
}
