import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import type { FileStorage } from '../lib/fileStorage';

export const nativeFileStorage: FileStorage = {
  async saveFile(sourceUri) {
    const source = new File(sourceUri);
    const fileName = randomUUID() + source.extension;
    await source.copy(new File(Paths.document, fileName));
    return fileName;
  },
  getFileUri: async (fileName) => new File(Paths.document, fileName).uri,
  async deleteFile(fileName) {
    const file = new File(Paths.document, fileName);
    if (file.exists) file.delete();
  },
};
