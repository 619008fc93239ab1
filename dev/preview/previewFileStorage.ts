import type { FileStorage } from '@zaure/mobile/src/lib/fileStorage';

const CACHE_NAME = 'files';

export const previewFileStorage: FileStorage = {
  async saveFile(sourceUri) {
    const fileName = crypto.randomUUID();
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${fileName}`, await fetch(sourceUri));
    return fileName;
  },
  async getFileUri(fileName) {
    const response = (await caches.match(`/${fileName}`)) ?? new Response();
    return URL.createObjectURL(await response.blob());
  },
  async deleteFile(fileName) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(`/${fileName}`);
  },
};
