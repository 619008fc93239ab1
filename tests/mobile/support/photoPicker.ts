import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { readFileSync } from 'node:fs';
import { pressButton } from './app';

export const resizeImage = jest.fn();

/** Every image decodes at 3,024 × 4,032 px and is saved as its own unchanged file. */
function createManipulatorContext(uri: string) {
  const image = { width: 3024, height: 4032, saveAsync: async () => ({ uri }), release: jest.fn() };
  return {
    resize: resizeImage.mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
}

/** Copies a sample image into the preset's in-memory cache directory, as the picker does. */
function createPickerAsset(fileName: string) {
  const file = new File(Paths.cache, fileName);
  file.write(readFileSync(`dev/seed/images/${fileName}`));
  return { uri: file.uri };
}

/** Picks files of dev/seed/images from the photo library, on the editor's photo step. */
export async function pickPhotos(fileNames: string[], { isAccessGranted = true } = {}) {
  const assets = fileNames.map(createPickerAsset);
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: isAccessGranted });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  ImageManipulator.manipulate.mockImplementation(createManipulatorContext);

  await pressButton('Add photos');
  await pressButton('Choose from your photos');
}
