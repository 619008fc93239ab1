import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';
import type { FileStorage } from '../lib/fileStorage';
import { getSession, subscribeToSignOut } from './sessionStore';

/** A listing photo that the server does not have yet. */
export interface PhotoUpload {
  /** Sent as clientId, so that a retry cannot add the photo twice. */
  id: string;
  listingId: string;
  /** The photo's name in FileStorage. */
  fileName: string;
  fileUri: string;
  /** A failed upload can be retried. An invalid one has a file that cannot be used as a photo. */
  status: 'pending' | 'failed' | 'invalid';
}

// `uploads` is in the order of selection, across all listings.
const usePhotoUploadsStore = create(
  persist<{ uploads: PhotoUpload[] }>(() => ({ uploads: [] }), {
    name: 'photoUploads',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  })
);

// A separate store, so that a progress event writes nothing to AsyncStorage.
const useProgressStore = create<{ uploadId?: string; progress: number }>(() => ({ progress: 0 }));

function updateUploads(getNextUploads: (uploads: PhotoUpload[]) => PhotoUpload[]): void {
  usePhotoUploadsStore.setState(({ uploads }) => ({ uploads: getNextUploads(uploads) }));
}

/** Call it after restoreSession. Uploads that outlived their session are deleted. */
export async function restorePhotoUploads(fileStorage: FileStorage): Promise<void> {
  await usePhotoUploadsStore.persist.rehydrate();
  const uploads: PhotoUpload[] = [];
  for (const upload of usePhotoUploadsStore.getState().uploads) {
    if (!getSession()) await fileStorage.deleteFile(upload.fileName);
    else uploads.push({ ...upload, fileUri: await fileStorage.getFileUri(upload.fileName) });
  }
  usePhotoUploadsStore.setState({ uploads });
}

export function usePhotoUploads(listingId: string): PhotoUpload[] {
  return usePhotoUploadsStore(
    useShallow(({ uploads }) => uploads.filter((upload) => upload.listingId === listingId))
  );
}

export function countUploads(uploads: PhotoUpload[], status: PhotoUpload['status']): number {
  return uploads.filter((upload) => upload.status === status).length;
}

export function useNextPendingUpload(): PhotoUpload | undefined {
  return usePhotoUploadsStore(({ uploads }) => uploads.find(({ status }) => status === 'pending'));
}

/** The sent fraction, from 0 to 1. */
export function useUploadProgress(uploadId: string): number {
  return useProgressStore((state) => (state.uploadId === uploadId ? state.progress : 0));
}

export function setUploadProgress(uploadId: string, progress: number): void {
  useProgressStore.setState({ uploadId, progress });
}

/** Rejects at the first of photoUris that fileStorage cannot save. */
export async function enqueueUploads(
  fileStorage: FileStorage,
  listingId: string,
  photoUris: string[]
): Promise<void> {
  for (const photoUri of photoUris) {
    const fileName = await fileStorage.saveFile(photoUri);
    const fileUri = await fileStorage.getFileUri(fileName);
    updateUploads((uploads) => [
      ...uploads,
      { id: randomUUID(), listingId, fileName, fileUri, status: 'pending' },
    ]);
  }
}

export function setUploadStatus(uploadId: string, status: PhotoUpload['status']): void {
  updateUploads((uploads) =>
    uploads.map((upload) => (upload.id === uploadId ? { ...upload, status } : upload))
  );
}

export function retryFailedUploads(): void {
  for (const { id, status } of usePhotoUploadsStore.getState().uploads) {
    if (status === 'failed') setUploadStatus(id, 'pending');
  }
}

/** usePhotoUploadQueue then aborts their requests and deletes their files. */
export function removeUploads(shouldRemove: (upload: PhotoUpload) => boolean): void {
  updateUploads((uploads) => uploads.filter((upload) => !shouldRemove(upload)));
}

/** Returns the function that unsubscribes. */
export function subscribeToUploadRemoval(listener: (upload: PhotoUpload) => void): () => void {
  return usePhotoUploadsStore.subscribe((state, previousState) => {
    for (const upload of previousState.uploads) {
      if (!state.uploads.some(({ id }) => id === upload.id)) listener(upload);
    }
  });
}

subscribeToSignOut(() => usePhotoUploadsStore.setState({ uploads: [] }));
