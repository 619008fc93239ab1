import { MAX_PHOTO_SIDE_PX } from '@zaure/domain/listingDrafts';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

/** Converts any image that the phone decodes, HEIC included, to a JPEG of at most 2,000 px. */
export async function convertToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded photo holds about 50 MB of native memory, which the garbage collector frees late.
  const nativeObjects: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);

    if (Math.max(image.width, image.height) > MAX_PHOTO_SIDE_PX) {
      const longerSide = image.width > image.height ? 'width' : 'height';
      image = await context.resize({ [longerSide]: MAX_PHOTO_SIDE_PX }).renderAsync();
      nativeObjects.push(image);
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return result.uri;
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}
