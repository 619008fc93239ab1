// The test file mocks expo-image-picker and expo-image-manipulator, which need a phone.
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { pathToFileURL } from 'node:url';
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

/** Picks files of dev/seed/images from the photo library, on the editor's photo step. */
export async function pickPhotos(fileNames: string[], { isAccessGranted = true } = {}) {
  const assets = fileNames.map((name) => ({ uri: pathToFileURL(`dev/seed/images/${name}`).href }));
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: isAccessGranted });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  ImageManipulator.manipulate.mockImplementation(createManipulatorContext);

  await pressButton('Add photos');
  await pressButton('Choose from your photos');
}
