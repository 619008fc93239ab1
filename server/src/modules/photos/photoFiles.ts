import type { PhotoStorage } from '../../lib/photoStorage';

const PHOTO_VARIANTS = ['full', 'card', 'thumbnail'] as const;
type PhotoVariant = (typeof PHOTO_VARIANTS)[number];
export type PhotoFiles = Record<PhotoVariant, Buffer>;

export function getPhotoKey(photoId: string, variant: PhotoVariant): string {
  return variant === 'full' ? `${photoId}.jpg` : `${photoId}-${variant}.webp`;
}

export async function savePhotoFiles(
  storage: PhotoStorage,
  photoId: string,
  files: PhotoFiles
): Promise<void> {
  for (const variant of PHOTO_VARIANTS) {
    await storage.saveFile(getPhotoKey(photoId, variant), files[variant]);
  }
}

export async function copyPhotoFiles(
  storage: PhotoStorage,
  sourcePhotoId: string,
  targetPhotoId: string
): Promise<void> {
  for (const variant of PHOTO_VARIANTS) {
    const content = await storage.readFile(getPhotoKey(sourcePhotoId, variant));
    await storage.saveFile(getPhotoKey(targetPhotoId, variant), content);
  }
}

/** Call it only when no committed row refers to the photos. */
export async function deletePhotoFiles(
  storage: PhotoStorage,
  photos: { id: string }[]
): Promise<void> {
  const keys = photos.flatMap(({ id }) =>
    PHOTO_VARIANTS.map((variant) => getPhotoKey(id, variant))
  );
  await Promise.all(keys.map((key) => storage.deleteFile(key)));
}
