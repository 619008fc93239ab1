import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'library' | 'camera';

const SOURCES = {
  library: {
    requestPermission: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
    launchPicker: ImagePicker.launchImageLibraryAsync,
  },
  camera: {
    requestPermission: () => ImagePicker.requestCameraPermissionsAsync(),
    launchPicker: ImagePicker.launchCameraAsync,
  },
};

export async function requestPhotoAccess(source: PhotoSource): Promise<boolean> {
  const permission = await SOURCES[source].requestPermission();
  return permission.granted;
}

/** Returns local URIs in the order of selection, and none when the user cancels. */
export async function pickPhotos(source: PhotoSource, selectionLimit: number): Promise<string[]> {
  const { assets } = await SOURCES[source].launchPicker({
    mediaTypes: ['images'],
    allowsMultipleSelection: selectionLimit > 1,
    orderedSelection: true,
    selectionLimit,
  });
  return assets?.map((asset) => asset.uri) ?? [];
}
