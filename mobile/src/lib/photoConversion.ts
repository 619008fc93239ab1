import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_SIDE_PIXELS = 2_000;
const JPEG_QUALITY = 0.8;

/** Converts any image that the phone decodes, HEIC included, to a JPEG of at most 2,000 px. */
export async function convertToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded photo holds about 50 MB of native memory, which the garbage collector frees late.
  const nativeObjects: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);

    if (Math.max(image.width, image.height) > MAX_SIDE_PIXELS) {
      const longerSide = image.width > image.height ? 'width' : 'height';
      image = await context.resize({ [longerSide]: MAX_SIDE_PIXELS }).renderAsync();
      nativeObjects.push(image);
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return result.uri;
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}
