import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

export type PhotoSource = 'library' | 'camera';

const ANDROID_10_API_LEVEL = 29;

async function requestLibraryAccess(): Promise<boolean> {
  const permission = await ImagePicker.requestMediaLibraryPermissionsAsync();
  return permission.granted;
}

async function requestCameraAccess(): Promise<boolean> {
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  if (!permission.granted) return false;

  // Before Android 10, launchCameraAsync also rejects without the storage permission.
  const needsStorage = Platform.OS === 'android' && Platform.Version < ANDROID_10_API_LEVEL;
  return needsStorage ? requestLibraryAccess() : true;
}

export function requestPhotoAccess(source: PhotoSource): Promise<boolean> {
  return source === 'camera' ? requestCameraAccess() : requestLibraryAccess();
}

/** Returns local URIs in the order of selection, and none when the user cancels. */
export async function pickPhotos(source: PhotoSource, selectionLimit: number): Promise<string[]> {
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const { assets } = await launchPicker({
    mediaTypes: ['images'],
    allowsMultipleSelection: selectionLimit > 1,
    orderedSelection: true,
    selectionLimit,
  });
  return assets?.map((asset) => asset.uri) ?? [];
}
