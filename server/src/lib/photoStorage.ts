import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const MEDIA_PATH = '/media';

/** A key is a file name that starts with a random UUID. Its content never changes. */
export interface PhotoStorage {
  saveFile(key: string, content: Buffer): Promise<void>;
  readFile(key: string): Promise<Buffer>;
  deleteFile(key: string): Promise<void>;
  getUrl(key: string): string;
}

/** Spreads the files over 256 subdirectories. */
function getRelativePath(key: string): string {
  return `${key.slice(0, 2)}/${key}`;
}

export function createPhotoStorage(photoDirectory: string, publicUrl: string): PhotoStorage {
  const getFilePath = (key: string): string => path.join(photoDirectory, getRelativePath(key));

  return {
    async saveFile(key, content) {
      const filePath = getFilePath(key);
      const temporaryPath = `${filePath}.partial`;
      await mkdir(path.dirname(filePath), { recursive: true });
      // The rename is atomic, so no process serves a partly written file.
      await writeFile(temporaryPath, content);
      await rename(temporaryPath, filePath);
    },
    readFile: (key) => readFile(getFilePath(key)),
    deleteFile: (key) => rm(getFilePath(key), { force: true }),
    getUrl: (key) => `${publicUrl}${MEDIA_PATH}/${getRelativePath(key)}`,
  };
}
